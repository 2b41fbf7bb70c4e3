import type { ReactElement } from 'react';
import type { Order } from '../../../contracts/orders';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { formatAddress, formatArrival, formatShippingCost } from './shippingText';

interface DetailProps {
  icon: IconName;
  title: string;
  description: string | null;
}

function Detail({ icon, title, description }: DetailProps): ReactElement {
  return (
    <Row accessible gap="md">
      <IconTile icon={icon} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

/** The confirmed address, method and cost, and the arrival date while the order is on its way. */
export function ShippingCard({ order }: { order: Order }): ReactElement {
  const { shipping, status } = order;
  const isArriving = status !== 'delivered' && status !== 'cancelled';
  return (
    <Card tone="tinted">
      <Column gap="md">
        <Detail
          icon="map-marker-outline"
          title={shipping.address.recipient}
          description={formatAddress(shipping.address)}
        />
        <Detail
          icon="truck-outline"
          title={`${shipping.methodName} · ${formatShippingCost(order)}`}
          description={isArriving ? `Arrives ${formatArrival(shipping)}` : null}
        />
      </Column>
    </Card>
  );
}
