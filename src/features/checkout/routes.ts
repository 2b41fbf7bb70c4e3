import type { ScreenMap } from '../../core/navigation';
import { CheckoutScreen } from './CheckoutScreen';
import type { CheckoutSource } from './checkoutSource';
import { OrderConfirmationScreen } from './OrderConfirmationScreen';

export type CheckoutRoutes = {
  Checkout: { source: CheckoutSource };
  OrderConfirmation: { orderId: string };
};

export const checkoutScreens: ScreenMap<CheckoutRoutes> = {
  Checkout: CheckoutScreen,
  OrderConfirmation: OrderConfirmationScreen,
};
