import { markNotificationsRead } from '../../../contracts/notifications';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { markAllRead } from './markAllRead';

export function createNotificationFunctions(getServices: GetServices): FunctionGroup {
  return {
    markNotificationsRead: createCallable(getServices, markNotificationsRead, markAllRead),
  };
}
