import { onSchedule } from 'firebase-functions/scheduler';
import { refreshOrders } from '../../../contracts/orderSync';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { reconcileOrders, refreshUserOrders } from './reconcileOrders';

export function createOrderFunctions(getServices: GetServices): FunctionGroup {
  return {
    // The first call imports every earlier order, and can continue after the app's timeout.
    refreshOrders: createCallable(getServices, refreshOrders, refreshUserOrders, {
      timeoutSeconds: 540,
    }),
    reconcileOrders: onSchedule({ schedule: 'every 10 minutes', timeoutSeconds: 540 }, () =>
      reconcileOrders(getServices()),
    ),
  };
}
