import type { ScreenMap } from '../../core/navigation';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationRoutes = {
  Notifications: undefined;
};

export const notificationScreens: ScreenMap<NotificationRoutes> = {
  Notifications: NotificationsScreen,
};
