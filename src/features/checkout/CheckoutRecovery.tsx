import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { showToast } from '../../ui/toast';
import { recoverCheckout } from './pendingCheckout';
import { useCheckoutMutation } from './useCheckoutMutation';
import { useOnResume } from './useOnResume';

/**
 * Confirms a checkout that may have been paid without the app seeing it: at launch, when the
 * Checkout screen closes, and on each resume. A failure is retried on the next of these.
 */
export function CheckoutRecovery(): null {
  const navigation = useContext(NavigationContainerRefContext);
  // An open Checkout screen confirms its own checkout.
  const [isCheckoutOpen, setIsCheckoutOpen] = useState(false);
  const { mutate: recover } = useCheckoutMutation(recoverCheckout, state => {
    if (state?.status === 'completed') {
      const { id: orderId, number } = state.order;
      showToast(`Your payment for order #${number} went through.`, {
        label: 'View',
        onPress: () => navigation?.navigate('OrderConfirmation', { orderId }),
      });
    }
  });

  useEffect(
    () =>
      navigation?.addListener('state', ({ data: { state } }) =>
        setIsCheckoutOpen(state?.routes.some(route => route.name === 'Checkout') ?? false),
      ),
    [navigation],
  );
  useEffect(() => {
    if (!isCheckoutOpen) {
      recover();
    }
  }, [isCheckoutOpen, recover]);
  useOnResume(() => {
    if (!isCheckoutOpen) {
      recover();
    }
  });
  return null;
}
