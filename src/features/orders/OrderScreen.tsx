import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Order } from '../../../contracts/orders';
import { LoadErrorState } from '../../core/components/LoadErrorState';
import { LockedState } from '../../core/components/LockedState';
import type { ScreenProps } from '../../core/navigation';
import { useOrder } from '../../core/orders/useOrder';
import { useAccess } from '../../core/session/sessionHooks';
import { listOrderLines } from '../../core/templates/listOrderLines';
import { ReorderButton } from '../../core/templates/ReorderButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Row } from '../../ui/Stack';
import { radii } from '../../ui/tokens';
import { OrderDetails } from './OrderDetails';
import type { OrderRoutes } from './routes';

function OrderSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width={72} height={24} />
      <SkeletonBlock width="70%" height={32} />
      <SkeletonBlock height={240} radius={radii.card} />
      <SkeletonBlock height={52} />
      <SkeletonBlock height={52} />
    </Skeleton>
  );
}

function OrderActions({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const lines = listOrderLines(order);
  return (
    <Row gap="sm">
      <Button
        label="Save as template"
        variant="secondary"
        isFlexible
        onPress={() => navigation.navigate('SaveTemplate', { lines, sourceOrderId: order.id })}
      />
      <ReorderButton label="Order again" lines={lines} isFlexible />
    </Row>
  );
}

function LiveOrder({ orderId }: { orderId: string }): ReactElement {
  const navigation = useNavigation();
  const isGuest = useAccess() === 'guest';
  const { data: order, error, retry } = useOrder(orderId);

  function renderContent(): ReactElement {
    if (isGuest) {
      return (
        <LockedState
          requirement="signIn"
          icon="package-variant-closed"
          title="Sign in to see this order"
          message="Use the email address that placed it, then look under Orders in your account."
        />
      );
    }
    if (error) {
      return <LoadErrorState title="This order didn’t load" error={error} onRetry={retry} />;
    }
    if (order === null) {
      return (
        <EmptyState
          icon="package-variant-closed-remove"
          title="We can’t find this order"
          message="It may belong to another account, or the link may be incomplete."
          action={{ label: 'See your orders', onPress: () => navigation.navigate('Orders') }}
        />
      );
    }
    return order ? <OrderDetails order={order} /> : <OrderSkeleton />;
  }

  return (
    <Screen
      title={order ? `Order #${order.number}` : 'Order'}
      footer={order && <OrderActions order={order} />}
    >
      {renderContent()}
    </Screen>
  );
}

export function OrderScreen({ route }: ScreenProps<OrderRoutes['Order']>): ReactElement {
  // A push or a link can change `orderId` while the screen is open. The key drops the previous order.
  return <LiveOrder key={route.params.orderId} orderId={route.params.orderId} />;
}
