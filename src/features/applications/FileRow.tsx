import type { ReactElement, ReactNode } from 'react';
import type { EvidenceFile } from '../../../contracts/applications';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const BYTES_PER_KB = 1024;

function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KB);
  return kilobyteCount < 1000
    ? `${kilobyteCount} KB`
    : `${(kilobyteCount / BYTES_PER_KB).toFixed(1)} MB`;
}

interface FileRowProps {
  file: EvidenceFile;
  /** Shown after the size. */
  statusText?: string;
  trailing: ReactNode;
}

export function FileRow({ file, statusText, trailing }: FileRowProps): ReactElement {
  return (
    <Row gap="md">
      <IconTile icon={file.mediaType === 'application/pdf' ? 'file-pdf-box' : 'image-outline'} />
      <Column isFlexible>
        <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="caption" color="textSecondary" isNumeric>
          {[formatFileSize(file.byteCount), statusText].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
