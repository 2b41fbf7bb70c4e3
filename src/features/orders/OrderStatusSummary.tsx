import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Order } from '../../../contracts/orders';
import { formatDateTime } from '../../core/dates';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Timeline, type TimelineStep } from '../../ui/Timeline';
import { showToast } from '../../ui/toast';
import { getOrderHeadline, listOrderSteps, STATUS_TAGS } from './orderProgress';

function TrackingLink({ url }: { url: string }): ReactElement {
  return (
    <Button
      label="Track"
      accessibilityLabel="Track parcel"
      icon="open-in-new"
      variant="link"
      isCompact
      onPress={() =>
        Linking.openURL(url).catch(() => showToast('We couldn’t open the tracking page.'))
      }
    />
  );
}

export function OrderStatusSummary({ order }: { order: Order }): ReactElement {
  const { address, methodName, trackingUrl } = order.shipping;
  const destination = [address.recipient, address.city, address.region].filter(Boolean).join(', ');
  const steps = listOrderSteps(order).map(({ status, state, occurredAt }): TimelineStep => ({
    title: STATUS_TAGS[status].label,
    state,
    description: occurredAt === undefined ? undefined : formatDateTime(occurredAt),
    action: status === 'shipped' && trackingUrl ? <TrackingLink url={trackingUrl} /> : null,
  }));
  return (
    <Column gap="md">
      <Column gap="xs">
        <Tag {...STATUS_TAGS[order.status]} />
        <Text role="heading" aria-live="polite" variant="title">
          {getOrderHeadline(order)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {methodName} shipping to {destination}
        </Text>
      </Column>
      <Timeline steps={steps} />
    </Column>
  );
}
