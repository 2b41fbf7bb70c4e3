import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { getUserMessage } from '../../../contracts/errors';
import { CATALOG_QUERY_KEY } from '../../core/catalog/catalogQuery';
import { LockedState } from '../../core/components/LockedState';
import type { ScreenProps } from '../../core/navigation';
import { PRICES_QUERY_KEY } from '../../core/prices/pricesQuery';
import { useAccess, useAccount, useIsOnline } from '../../core/session/sessionHooks';
import { EmptyState } from '../../ui/EmptyState';
import { ChangeReview } from './ChangeReview';
import { CheckoutFrame } from './CheckoutFrame';
import { acceptChanges } from './checkoutLines';
import { SOURCE_NAMES, type CheckoutSource } from './checkoutSource';
import { CheckoutOfflineState, ExpiredState, FailureState, PageSkeleton } from './checkoutStates';
import { EarlierOrder } from './EarlierOrder';
import { OpenCheckout } from './OpenCheckout';
import { startCheckout, type StartResult } from './pendingCheckout';
import { useCheckoutMutation } from './useCheckoutMutation';
import { useOnResume } from './useOnResume';

interface CheckoutParams {
  source: CheckoutSource;
}

interface StartedCheckoutProps extends CheckoutParams {
  result: StartResult;
  onRestart: () => void;
}

function StartedCheckout({ source, result, onRestart }: StartedCheckoutProps): ReactElement {
  const navigation = useNavigation();
  const scope = useAccount();
  switch (result.status) {
    case 'open':
      return (
        <OpenCheckout
          checkoutId={result.checkoutId}
          url={result.url}
          source={source}
          onRestart={onRestart}
        />
      );
    case 'changed':
      return (
        <ChangeReview
          source={source}
          changes={result.changes}
          onAccept={() => {
            acceptChanges(scope, source, result.changes);
            onRestart();
          }}
        />
      );
    case 'completed':
      return <EarlierOrder order={result.order} source={source} onContinue={onRestart} />;
    case 'expired':
      return (
        <CheckoutFrame>
          <ExpiredState onRestart={onRestart} />
        </CheckoutFrame>
      );
    case 'empty':
      return (
        <CheckoutFrame>
          <EmptyState
            icon="shopping-outline"
            title="Nothing to check out"
            message={`There are no items left in ${SOURCE_NAMES[source]}.`}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </CheckoutFrame>
      );
  }
}

function ProCheckout({ source }: CheckoutParams): ReactElement {
  const { queryClient } = useAccount();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const {
    data: result,
    error,
    isIdle,
    mutate: start,
  } = useCheckoutMutation(
    scope => startCheckout(scope, source),
    ({ status }) => {
      // The list behind this screen must show the changes, also when the user declines them.
      if (status === 'changed') {
        void queryClient.invalidateQueries({ queryKey: PRICES_QUERY_KEY });
        void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
      }
    },
  );

  // Approval can arrive while the application's screens cover this one.
  useEffect(() => {
    if (isFocused && isIdle) {
      start();
    }
  }, [isFocused, isIdle, start]);
  useOnResume(() => {
    if (error) {
      start();
    }
  });

  if (result) {
    return <StartedCheckout source={source} result={result} onRestart={start} />;
  }
  if (error) {
    return (
      <CheckoutFrame>
        {isOnline ? (
          <FailureState message={getUserMessage(error)} onRetry={start} />
        ) : (
          <CheckoutOfflineState />
        )}
      </CheckoutFrame>
    );
  }
  return (
    <CheckoutFrame step={null}>
      <PageSkeleton />
    </CheckoutFrame>
  );
}

export function CheckoutScreen({ route }: ScreenProps<CheckoutParams>): ReactElement {
  const { source } = route.params;
  if (useAccess() === 'pro') {
    return <ProCheckout source={source} />;
  }
  return (
    <CheckoutFrame>
      <LockedState
        requirement="proAccess"
        icon="shield-check-outline"
        title="Checkout is for approved pros"
        message={`Once you’re approved, you can order at your pro prices. Your items stay in ${SOURCE_NAMES[source]}.`}
        destination={source === 'bag' ? 'Bag' : 'QuickOrder'}
      />
    </CheckoutFrame>
  );
}
