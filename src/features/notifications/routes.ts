import type { ScreenMap } from '../../core/navigation';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens: Partial<ScreenMap<NotificationRoutes>> = {};
