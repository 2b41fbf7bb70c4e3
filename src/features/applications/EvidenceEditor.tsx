import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MAX_EVIDENCE_COUNT } from '../../../contracts/applications';
import { getUserMessage } from '../../../contracts/errors';
import { OPEN_SETTINGS_ACTION } from '../../core/openSettingsAction';
import { isPermissionError } from '../../core/services/deviceServices';
import { useServices } from '../../core/services/ServicesContext';
import { TouchableCard } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { AttachmentCard } from './AttachmentCard';
import type { EvidenceStore } from './evidenceStore';

type Source = 'camera' | 'library' | 'document';

const SOURCES: { source: Source; icon: IconName; label: string }[] = [
  { source: 'camera', icon: 'camera-outline', label: 'Camera' },
  { source: 'library', icon: 'image-multiple-outline', label: 'Photos' },
  { source: 'document', icon: 'folder-outline', label: 'Files' },
];

export function EvidenceEditor({ evidenceStore }: { evidenceStore: EvidenceStore }): ReactElement {
  const { photoPicker, documentPicker } = useServices();
  const attachments = useStore(evidenceStore, state => state.attachments);
  const isFull = attachments.length >= MAX_EVIDENCE_COUNT;
  const selection = useMutation({
    mutationFn: async (source: Source) => {
      const file = await (source === 'document'
        ? documentPicker.pickDocument()
        : photoPicker.pickPhoto({ source, isCropEnabled: false }));
      if (file) {
        evidenceStore.getState().addFile(file);
      }
    },
  });

  return (
    <Column gap="sm">
      {attachments.map(attachment => (
        <AttachmentCard
          key={attachment.key}
          evidenceStore={evidenceStore}
          attachment={attachment}
        />
      ))}
      {!isFull && (
        <Row gap="sm">
          {SOURCES.map(({ source, icon, label }) => (
            <TouchableCard
              key={source}
              tone="advice"
              aria-label={`Add from ${label}`}
              disabled={selection.isPending}
              onPress={() => selection.mutate(source)}
              style={styles.source}
            >
              <Icon name={icon} size={28} color="gold" />
              <Text variant="captionStrong">{label}</Text>
            </TouchableCard>
          ))}
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        {isFull
          ? `That’s the limit of ${MAX_EVIDENCE_COUNT} files. Remove one to add another.`
          : `Up to ${MAX_EVIDENCE_COUNT} photos or PDFs, 10 MB each. Only you and our review team can see them.`}
      </Text>
      {selection.error && (
        <Notice
          tone="danger"
          message={getUserMessage(selection.error)}
          actions={isPermissionError(selection.error) ? [OPEN_SETTINGS_ACTION] : undefined}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  source: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
  },
});
