import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AccountScreen } from '../features/account/AccountScreen';
import { CatalogScreen } from '../features/catalog/CatalogScreen';
import { ClientsScreen } from '../features/clients/ClientsScreen';
import { usePendingEditCount } from '../features/clients/usePendingEditCount';
import { ColorMatchScreen } from '../features/colorMatch/ColorMatchScreen';
import { QuickOrderScreen } from '../features/quickOrder/QuickOrderScreen';
import { ReorderCard } from '../features/templates/ReorderCard';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function CatalogTab(): ReactElement {
  return <CatalogScreen reorderCard={<ReorderCard />} />;
}

function AccountTab(): ReactElement {
  return <AccountScreen pendingEditCount={usePendingEditCount()} />;
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Catalog" component={CatalogTab} />
      <Tab.Screen name="QuickOrder" component={QuickOrderScreen} />
      <Tab.Screen name="ColorMatch" component={ColorMatchScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Account" component={AccountTab} />
    </Tab.Navigator>
  );
}
