import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../../contracts/format';
import { sumQuantities } from '../../../contracts/lines';
import type { Order } from '../../../contracts/orders';
import { useAccount } from '../../core/session/sessionHooks';
import { EmptyState } from '../../ui/EmptyState';
import { CheckoutFrame } from './CheckoutFrame';
import { getLineStore, SOURCE_NAMES, type CheckoutSource } from './checkoutSource';
import { ConfirmingState } from './checkoutStates';
import { useOpenConfirmation } from './useOpenConfirmation';

interface EarlierOrderProps {
  order: Order;
  source: CheckoutSource;
  onContinue: () => void;
}

/** Shown in place of a new checkout when the previous one turns out to have been paid. */
export function EarlierOrder({ order, source, onContinue }: EarlierOrderProps): ReactElement {
  const navigation = useNavigation();
  const { lines } = getLineStore(useAccount(), source).getState();
  const remainingPacks = formatCount(sumQuantities([...lines.values()]), 'pack');
  useOpenConfirmation(lines.size === 0 ? order.id : null);
  return (
    <CheckoutFrame>
      {lines.size === 0 ? (
        <ConfirmingState />
      ) : (
        <EmptyState
          icon="check-decagram-outline"
          title="Your last order went through"
          message={`Order #${order.number} is paid, so you won’t be charged for it again. That leaves ${remainingPacks} in ${SOURCE_NAMES[source]}.`}
          action={{ label: `Check out ${remainingPacks}`, onPress: onContinue }}
          secondaryAction={{
            label: `View order #${order.number}`,
            onPress: () => navigation.navigate('Order', { orderId: order.id }),
          }}
        />
      )}
    </CheckoutFrame>
  );
}
