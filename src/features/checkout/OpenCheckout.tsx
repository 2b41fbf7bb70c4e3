import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../core/services/ServicesContext';
import { useIsOnline } from '../../core/session/sessionHooks';
import { Column } from '../../ui/Stack';
import { colors } from '../../ui/tokens';
import { CheckoutFrame } from './CheckoutFrame';
import {
  CheckoutOfflineState,
  ConfirmingState,
  ExpiredState,
  FailureState,
  PageSkeleton,
  UnconfirmedState,
} from './checkoutStates';
import { LeaveCheckoutSheet } from './LeaveCheckoutSheet';
import { confirmPendingCheckout, type PendingCheckout } from './pendingCheckout';
import { useCheckoutMutation } from './useCheckoutMutation';
import { useCheckoutPage } from './useCheckoutPage';
import { useOnResume } from './useOnResume';
import { useOpenConfirmation } from './useOpenConfirmation';

interface OpenCheckoutProps extends PendingCheckout {
  url: string;
  onRestart: () => void;
}

/** The store's page in the app's frame. Only the server decides that a checkout is completed. */
export function OpenCheckout({ url, onRestart, ...pending }: OpenCheckoutProps): ReactElement {
  const { CheckoutView } = useServices();
  const isOnline = useIsOnline();
  const page = useCheckoutPage(url);
  const confirmation = useCheckoutMutation(scope => confirmPendingCheckout(scope, pending));
  const { data: state, mutate: confirm } = confirmation;

  const orderId = state?.status === 'completed' ? state.order.id : null;
  const seemsPaid = page.step === 'complete' || orderId !== null;
  const isExpired = !seemsPaid && (page.step === 'expired' || state?.status === 'expired');
  // A page that failed to load may have been the answer to a successful payment.
  const needsConfirmation = page.step === 'complete' || page.status === 'failed';

  useOpenConfirmation(orderId);
  useEffect(() => {
    if (needsConfirmation) {
      confirm();
    }
  }, [needsConfirmation, confirm]);
  useOnResume(() => {
    if (isExpired) {
      return;
    }
    confirm();
    if (page.status === 'failed') {
      page.reload();
    }
  });

  function renderOverlay(): ReactElement | null {
    if (seemsPaid) {
      const isUnconfirmed = orderId === null && (confirmation.isError || confirmation.isSuccess);
      return isUnconfirmed ? <UnconfirmedState onRetry={confirm} /> : <ConfirmingState />;
    }
    if (!isOnline) {
      return <CheckoutOfflineState />;
    }
    if (page.status === 'failed') {
      return <FailureState message="The store’s page isn’t answering." onRetry={page.reload} />;
    }
    return page.status === 'loading' ? <PageSkeleton /> : null;
  }

  if (isExpired) {
    return (
      <CheckoutFrame>
        <ExpiredState onRestart={onRestart} />
      </CheckoutFrame>
    );
  }
  const overlay = renderOverlay();
  return (
    <CheckoutFrame step={page.step}>
      <Column isFlexible>
        {/* The page stays mounted under an overlay, so that typed text survives being offline. */}
        <Column isFlexible aria-hidden={overlay !== null}>
          <CheckoutView key={page.viewKey} {...page.viewProps} />
        </Column>
        {overlay && <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>}
      </Column>
      <LeaveCheckoutSheet
        source={pending.source}
        isEnabled={page.step !== null && !seemsPaid}
        onOpen={confirm}
      />
    </CheckoutFrame>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.surface },
});
