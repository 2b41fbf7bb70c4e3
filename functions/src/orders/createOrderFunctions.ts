import { onSchedule } from 'firebase-functions/scheduler';
import { markNotificationsRead } from '../../../contracts/notifications';
import { refreshOrders } from '../../../contracts/orderSync';
import { markAllRead } from '../notifications/markAllRead';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { reconcileOrders, refreshUserOrders } from './reconcileOrders';

export function createOrderFunctions(getServices: GetServices): FunctionGroup {
  return {
    markNotificationsRead: createCallable(getServices, markNotificationsRead, markAllRead),
    refreshOrders: createCallable(getServices, refreshOrders, refreshUserOrders, {
      timeoutSeconds: 540,
    }),
    reconcileOrders: onSchedule({ schedule: 'every 10 minutes', timeoutSeconds: 540 }, () =>
      reconcileOrders(getServices()),
    ),
  };
}
