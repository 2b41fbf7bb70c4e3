import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import type { Salon } from '../../../contracts/salons';
import type { User } from '../../../contracts/users';
import { notifyUser } from '../notifications/notifyUser';
import type { ServerServices } from '../services/ServerServices';

/** Never the email address: a notification outlives the account of the person that it names. */
export function getMemberName(user: User): string {
  return user.displayName || 'A colleague';
}

/** Logs a failure instead of rejecting, because the change to the team is already committed. */
export async function notifySalonUpdate(
  services: ServerServices,
  userId: string,
  content: { title: string; body: string },
): Promise<void> {
  await notifyUser(services, {
    ...content,
    id: `salon-${randomUUID()}`,
    userId,
    kind: 'salon_update',
    orderId: null,
    createdAt: Date.now(),
  }).catch((error: unknown) => logger.warn(`Salon notification for user ${userId} failed`, error));
}

export function notifyMemberLeft(
  services: ServerServices,
  salon: Salon,
  member: User,
): Promise<void> {
  return notifySalonUpdate(services, salon.ownerUserId, {
    title: `${getMemberName(member)} left your team`,
    body: `Your clients stay with ${salon.name}.`,
  });
}

export function notifyNewOwner(
  services: ServerServices,
  salon: Salon,
  ownerUserId: string,
): Promise<void> {
  return notifySalonUpdate(services, ownerUserId, {
    title: `You now own ${salon.name}`,
    body: 'You can rename it, invite people and manage the team.',
  });
}
