import type { ScreenMap } from '../../core/navigation';

export type OrderRoutes = {
  Orders: undefined;
  Order: { orderId: string };
};

export const orderScreens: Partial<ScreenMap<OrderRoutes>> = {};
