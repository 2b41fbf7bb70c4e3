import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../ui/EmptyState';
import { colors } from '../ui/tokens';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon="refresh"
        title="Something went wrong"
        message="Your bag and your saved work are still on this phone."
        action={{ label: 'Reopen Weftline', onPress: resetErrorBoundary }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
});
