import type { ScreenMap } from '../../core/navigation';

export type CheckoutRoutes = {
  Checkout: { source: 'bag' | 'draft' };
  OrderConfirmation: { orderId: string };
};

export const checkoutScreens: Partial<ScreenMap<CheckoutRoutes>> = {};
