import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/ListGroup';
import { Text } from '../../ui/Text';

export function ReviewerNote({ note }: { note: string | null | undefined }): ReactElement | null {
  if (!note) {
    return null;
  }
  return (
    <Card tone="advice">
      <SectionLabel label="From our team" />
      <Text selectable>{note}</Text>
    </Card>
  );
}
