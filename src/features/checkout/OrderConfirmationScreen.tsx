import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatMoney } from '../../../contracts/format';
import type { Order } from '../../../contracts/orders';
import { LoadErrorState } from '../../core/components/LoadErrorState';
import type { ScreenProps } from '../../core/navigation';
import { PushOffer } from '../../core/notifications/PushOffer';
import { OrderLineRow } from '../../core/orders/OrderLineRow';
import { OrderTotals } from '../../core/orders/OrderTotals';
import { ShippingCard } from '../../core/orders/ShippingCard';
import { useOrder } from '../../core/orders/useOrder';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function ConfirmationHeader({ order }: { order: Order }): ReactElement {
  const total = formatMoney(order.total, order.currency);
  return (
    <Column gap="lg" style={styles.header}>
      {order.status === 'cancelled' ? (
        <Intro icon="close-circle-outline" title="This order was cancelled" />
      ) : (
        <Intro
          icon="check-bold"
          title="Order confirmed"
          message={`Thank you. You paid ${total}, and we’ll tell you when it ships.`}
        />
      )}
      <ShippingCard order={order} />
      <PushOffer />
      <Text role="heading" variant="overline" color="gold">
        {formatCount(order.lines.length, 'item')}
      </Text>
    </Column>
  );
}

export function OrderConfirmationScreen({ route }: ScreenProps<{ orderId: string }>): ReactElement {
  const { orderId } = route.params;
  const navigation = useNavigation();
  const { data: order, error, retry } = useOrder(orderId);
  const openCatalog = (): void => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true });

  return (
    <Screen
      title={order ? `Order #${order.number}` : 'Order confirmed'}
      isModal
      onBack={openCatalog}
      footer={
        <Row gap="sm">
          <Button
            label="View order"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('Order', { orderId })}
          />
          <Button label="Back to catalog" isFlexible onPress={openCatalog} />
        </Row>
      }
    >
      {order && (
        <FlashList
          data={order.lines}
          renderItem={({ item }) => <OrderLineRow line={item} currency={order.currency} />}
          tabIndex={0}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<ConfirmationHeader order={order} />}
          ListFooterComponent={<OrderTotals order={order} />}
          ListFooterComponentStyle={styles.footer}
        />
      )}
      {order === undefined && !error && <ListSkeleton />}
      {(order === null || error) && (
        <LoadErrorState title="The order’s details didn’t load" error={error} onRetry={retry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.md },
});
