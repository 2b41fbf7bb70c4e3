import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { OfflineState } from '../../core/components/LoadErrorState';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';

export function PageSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={26} />
      <SkeletonBlock height={84} radius={radii.card} />
      <SkeletonBlock height={66} radius={radii.card} />
      <SkeletonBlock height={66} radius={radii.card} />
      <SkeletonBlock height={66} radius={radii.card} />
    </Skeleton>
  );
}

export function CheckoutOfflineState(): ReactElement {
  return (
    <OfflineState message="Your items are saved. Checkout continues as soon as you’re back online." />
  );
}

interface FailureStateProps {
  message: string;
  onRetry: () => void;
}

export function FailureState({ message, onRetry }: FailureStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title="Checkout didn’t load"
      message={`${message} Your items are saved.`}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function ExpiredState({ onRestart }: { onRestart: () => void }): ReactElement {
  return (
    <EmptyState
      icon="clock-outline"
      title="This checkout has expired"
      message="You weren’t charged, and your items are saved. Start again for current prices and stock."
      action={{ label: 'Start again', onPress: onRestart }}
    />
  );
}

export function ConfirmingState(): ReactElement {
  return (
    <Column isFlexible gap="lg" aria-live="polite" style={styles.confirming}>
      <ActivityIndicator aria-hidden size="large" color={colors.gold} />
      <Column gap="sm">
        <Text role="heading" variant="subtitle" isCentered>
          Confirming your order
        </Text>
        <Text color="textSecondary" isCentered>
          We’re checking your payment with the store.
        </Text>
      </Column>
    </Column>
  );
}

export function UnconfirmedState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="receipt-text-clock-outline"
      title="Your order isn’t confirmed yet"
      message="We couldn’t get the store’s confirmation. Don’t pay again: you can close this, and we’ll check each time you open the app."
      action={{ label: 'Check again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  confirming: { justifyContent: 'center', padding: spacing.xxl },
});
