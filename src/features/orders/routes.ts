import type { ScreenMap } from '../../core/navigation';
import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';

export type OrderRoutes = {
  Orders: undefined;
  Order: { orderId: string };
};

export const orderScreens: ScreenMap<OrderRoutes> = {
  Orders: OrdersScreen,
  Order: OrderScreen,
};
