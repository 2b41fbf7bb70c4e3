import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { colors, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { ClientSummary } from '../clientSummary';
import { ClientSwatch } from '../ClientSwatch';
import { getDueStatus, isDueSoon } from '../moveUp';
import { PendingMark } from '../PendingMark';

interface ClientRowProps {
  summary: ClientSummary;
  onSelect: (clientId: string) => void;
}

export function ClientRow({ summary, onSelect }: ClientRowProps): ReactElement {
  const { profile, shadeLabel, moveUpDate } = summary;
  const today = new Date();
  return (
    <Touchable onPress={() => onSelect(profile.client.id)} style={styles.row}>
      <ClientSwatch summary={summary} />
      <Column isFlexible>
        <Row gap="sm">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {profile.client.name}
          </Text>
          {isDueSoon(moveUpDate, today) && <Tag {...getDueStatus(moveUpDate, today)} />}
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {shadeLabel ?? 'No shade yet'}
        </Text>
        {profile.conflicts.length > 0 && (
          <Text variant="captionMedium" color="warning">
            Changed by teammate
          </Text>
        )}
        {profile.pendingEntryIds.length > 0 && <PendingMark />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
});
