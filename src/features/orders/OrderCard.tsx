import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount, formatMoney } from '../../../contracts/format';
import { sumQuantities } from '../../../contracts/lines';
import type { Order } from '../../../contracts/orders';
import { formatDate } from '../../core/dates';
import { TouchableCard } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ThumbnailStrip } from '../../ui/ThumbnailStrip';
import { getOrderHeadline, STATUS_TAGS } from './orderProgress';

export function OrderCard({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  return (
    <TouchableCard onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Column gap="md">
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="bodyStrong">Order #{order.number}</Text>
            <Text variant="caption" color="textSecondary">
              {getOrderHeadline(order)}
            </Text>
          </Column>
          <Tag {...STATUS_TAGS[order.status]} />
        </Row>
        <Row gap="md">
          <ThumbnailStrip urls={order.lines.map(line => line.imageUrl)} />
          <Column isFlexible>
            <Text variant="captionMedium">{formatCount(sumQuantities(order.lines), 'pack')}</Text>
            <Text variant="caption" color="textSecondary">
              Placed {formatDate(order.createdAt)}
            </Text>
          </Column>
          <Text variant="bodyStrong" isNumeric>
            {formatMoney(order.total, order.currency)}
          </Text>
        </Row>
      </Column>
    </TouchableCard>
  );
}
