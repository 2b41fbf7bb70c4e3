import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountScreens, type AccountRoutes } from '../features/account/routes';
import { applicationScreens, type ApplicationRoutes } from '../features/applications/routes';
import { authScreens, type AuthRoutes } from '../features/auth/routes';
import { bagScreens, type BagRoutes } from '../features/bag/routes';
import { catalogScreens, type CatalogRoutes } from '../features/catalog/routes';
import { checkoutScreens, type CheckoutRoutes } from '../features/checkout/routes';
import { clientScreens, type ClientRoutes } from '../features/clients/routes';
import { colorMatchScreens, type ColorMatchRoutes } from '../features/colorMatch/routes';
import { notificationScreens, type NotificationRoutes } from '../features/notifications/routes';
import { orderScreens, type OrderRoutes } from '../features/orders/routes';
import { quickOrderScreens, type QuickOrderRoutes } from '../features/quickOrder/routes';
import { salonScreens, type SalonRoutes } from '../features/salon/routes';
import { templateScreens, type TemplateRoutes } from '../features/templates/routes';

export type TabRoutes = {
  Catalog: undefined;
  QuickOrder: undefined;
  ColorMatch: undefined;
  Clients: undefined;
  Account: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  ApplicationRoutes &
  AuthRoutes &
  BagRoutes &
  CatalogRoutes &
  CheckoutRoutes &
  ClientRoutes &
  ColorMatchRoutes &
  NotificationRoutes &
  OrderRoutes &
  QuickOrderRoutes &
  SalonRoutes &
  TemplateRoutes;

export const featureScreens = {
  ...accountScreens,
  ...applicationScreens,
  ...authScreens,
  ...bagScreens,
  ...catalogScreens,
  ...checkoutScreens,
  ...clientScreens,
  ...colorMatchScreens,
  ...notificationScreens,
  ...orderScreens,
  ...quickOrderScreens,
  ...salonScreens,
  ...templateScreens,
};

// Types `useNavigation()` everywhere, so that a feature can open another without importing it.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
