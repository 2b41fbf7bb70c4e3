import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { AppServices } from '../core/services/AppServices';
import { ServicesContext } from '../core/services/ServicesContext';
import type { AccountScope } from '../core/session/AccountScope';
import { AccountContext, SessionContext } from '../core/session/sessionHooks';
import { CheckoutRecovery } from '../features/checkout/CheckoutRecovery';
import { ClientsProvider } from '../features/clients/ClientsProvider';
import { PushListener } from '../features/notifications/PushListener';
import { RootNavigator } from '../navigation/RootNavigator';
import { createSessionStore } from '../stores/sessionStore';
import { ToastHost } from '../ui/toast';
import { colors } from '../ui/tokens';
import { RecoveryScreen } from './RecoveryScreen';

function AccountRoot({ scope }: { scope: AccountScope }): ReactElement {
  useEffect(() => scope.userStore.listen(), [scope]);
  return (
    <AccountContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <ClientsProvider>
          <RootNavigator>
            <CheckoutRecovery />
            <PushListener />
          </RootNavigator>
        </ClientsProvider>
        <ToastHost />
      </QueryClientProvider>
    </AccountContext>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));
  const scope = useStore(sessionStore, state => state.scope);

  useEffect(() => sessionStore.getState().start(), [sessionStore]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={RecoveryScreen}>
          <ServicesContext value={services}>
            <SessionContext value={sessionStore}>
              {/* The key remounts every screen, so that nothing of the previous account remains. */}
              {scope && <AccountRoot key={scope.userId} scope={scope} />}
            </SessionContext>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.black },
});
