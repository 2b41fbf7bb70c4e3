import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { useSession } from '../core/session/sessionHooks';
import type { SignInDestination } from '../stores/sessionStore';
import { colors } from '../ui/tokens';
import { featureScreens, type RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.surface, primary: colors.gold },
};

const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: ['weftline://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Order: 'orders/:orderId', Product: 'products/:productId' },
  },
};

/** The link that launched the app must not open again for each later account. */
const LINKING_AFTER_LAUNCH: LinkingOptions<RootRoutes> = { ...LINKING, getInitialURL: () => null };

function getInitialState(destination: SignInDestination | null): InitialState | undefined {
  switch (destination) {
    case null:
      return undefined;
    case 'Application':
    case 'Bag':
      return { routes: [{ name: 'Tabs' }, { name: destination }] };
    default:
      return { routes: [{ name: 'Tabs', params: { screen: destination } }] };
  }
}

/** `children` are mounted once navigation is ready, and can call `useNavigation`. */
export function RootNavigator({ children }: PropsWithChildren): ReactElement {
  const hasSwitchedAccount = useSession(state => state.hasSwitchedAccount);
  const isOnboarding = useSession(state => state.isOnboarding);
  const destination = useSession(state => state.signInDestination);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={THEME}
      linking={hasSwitchedAccount ? LINKING_AFTER_LAUNCH : LINKING}
      initialState={hasSwitchedAccount ? getInitialState(destination) : undefined}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isOnboarding ? 'Onboarding' : 'Tabs'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(featureScreens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootRoutes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
