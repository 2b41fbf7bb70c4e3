import type { ReactElement } from 'react';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function PendingMark(): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="cloud-upload-outline" size={15} color="warning" />
      <Text variant="captionMedium" color="warning">
        Waiting to sync
      </Text>
    </Row>
  );
}
