import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Attachment, EvidenceStore, Transfer } from './evidenceStore';
import { FileRow } from './FileRow';

const INTERRUPTED_TRANSFER: Transfer = { errorMessage: 'This upload didn’t finish.' };

interface AttachmentCardProps {
  evidenceStore: EvidenceStore;
  attachment: Attachment;
}

function describeTransfer(transfer: Transfer | null): string {
  if (transfer === null) {
    return 'Uploaded';
  }
  return 'fraction' in transfer
    ? `Uploading ${Math.round(transfer.fraction * 100)}%`
    : 'Not uploaded';
}

export function AttachmentCard({ evidenceStore, attachment }: AttachmentCardProps): ReactElement {
  const { key, name, pendingUri } = attachment;
  const { uploadAttachment, removeAttachment } = evidenceStore.getState();
  const transfer = useStore(evidenceStore, ({ transfers }) =>
    pendingUri === null ? null : (transfers[key] ?? INTERRUPTED_TRANSFER),
  );
  return (
    <Card>
      <Column gap="sm">
        <FileRow
          file={attachment}
          statusText={describeTransfer(transfer)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              color="textSecondary"
              accessibilityLabel={`Remove ${name}`}
              onPress={() => removeAttachment(key)}
            />
          }
        />
        {transfer && 'fraction' in transfer && (
          <ProgressBar fraction={transfer.fraction} accessibilityLabel={`Uploading ${name}`} />
        )}
        {transfer && 'errorMessage' in transfer && (
          <Row gap="md">
            <Column isFlexible>
              <Text role="alert" variant="caption" color="danger">
                {transfer.errorMessage}
              </Text>
            </Column>
            <Button
              label="Retry"
              accessibilityLabel={`Retry ${name}`}
              variant="secondary"
              isCompact
              onPress={() => uploadAttachment(attachment)}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}
