import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../contracts/orders';
import { OrderLineRow } from '../../core/orders/OrderLineRow';
import { OrderTotals } from '../../core/orders/OrderTotals';
import { ShippingCard } from '../../core/orders/ShippingCard';
import { useIsOnline } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';
import { usePullToRefresh } from '../../ui/usePullToRefresh';
import { OrderStatusSummary } from './OrderStatusSummary';
import { useOrderRefresh } from './useOrderRefresh';

/** Keeps the totals and the address of a long order within a short scroll. */
const COLLAPSED_LINE_COUNT = 8;

export function OrderDetails({ order }: { order: Order }): ReactElement {
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(useOrderRefresh());
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = isExpanded ? order.lines : order.lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <FlashList
      data={lines}
      renderItem={({ item }) => <OrderLineRow line={item} currency={order.currency} />}
      ListHeaderComponent={
        <Column gap="md" style={styles.section}>
          {!isOnline && (
            <Notice icon="wifi-off" message="You’re offline, so this status may be out of date." />
          )}
          <OrderStatusSummary order={order} />
        </Column>
      }
      ListFooterComponent={
        <Column gap="md" style={styles.section}>
          {lines.length < order.lines.length && (
            <Button
              label={`Show all ${order.lines.length} items`}
              variant="link"
              onPress={() => setIsExpanded(true)}
            />
          )}
          <OrderTotals order={order} />
          <ShippingCard order={order} />
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  section: { paddingVertical: spacing.sm },
});
