import { createHash } from 'node:crypto';
import { DAY_MS } from '../../../contracts/durations';
import type { NewNotification } from '../../../contracts/notifications';
import type { Order, OrderStatus } from '../../../contracts/orders';
import { notifyUser, recordNotification } from '../notifications/notifyUser';
import type { ServerServices } from '../services/ServerServices';
import { describeOrderStatus } from './describeOrderStatus';

const MAX_PUSH_AGE_MS = DAY_MS;
/** Older statuses are recorded as read, so importing past orders does not fill the badge. */
const MAX_UNREAD_AGE_MS = 7 * DAY_MS;

/** `orderId` is hashed because it can already have the maximum length of `idSchema`. */
function getNotificationId(orderId: string, status: OrderStatus): string {
  return `${createHash('sha256').update(orderId).digest('hex')}-${status}`;
}

/**
 * Ensures one notification for each status in the order's history. Only the current status is
 * pushed, and only while it is recent, so a late sync does not announce outdated statuses.
 */
export async function notifyOrderStatuses(services: ServerServices, order: Order): Promise<void> {
  for (const { status, occurredAt } of order.statusHistory) {
    const notification: NewNotification = {
      id: getNotificationId(order.id, status),
      userId: order.userId,
      kind: status,
      orderId: order.id,
      createdAt: occurredAt,
      ...describeOrderStatus(order, status),
    };
    const ageMs = Date.now() - occurredAt;
    if (status === order.status && ageMs < MAX_PUSH_AGE_MS) {
      await notifyUser(services, notification);
    } else {
      await recordNotification(services.firestore, {
        ...notification,
        read: ageMs > MAX_UNREAD_AGE_MS,
      });
    }
  }
}
