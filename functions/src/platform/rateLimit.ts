import type { Timestamp } from 'firebase-admin/firestore';
import { commonErrors } from '../../../contracts/errors';
import type { ServerServices } from '../services/ServerServices';
import { computeKeyedHash } from './hash';

export interface RateLimit {
  action: string;
  /** A user ID, email address or IP address. Only its keyed hash is stored. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitWindow {
  count: number;
  expiresAt: Timestamp;
}

/** Counts one request. Returns false, and counts nothing, when the window holds `maxCount`. */
export function tryConsumeRateLimit(
  { firestore, hashKey }: ServerServices,
  { action, subject, maxCount, windowMs }: RateLimit,
): Promise<boolean> {
  const reference = firestore.doc(`rateLimits/${computeKeyedHash(hashKey, action, subject)}`);
  return firestore.runTransaction(async transaction => {
    const window = (await transaction.get(reference)).data() as RateLimitWindow | undefined;
    if (!window || window.expiresAt.toMillis() <= Date.now()) {
      transaction.set(reference, { count: 1, expiresAt: new Date(Date.now() + windowMs) });
      return true;
    }
    if (window.count >= maxCount) {
      return false;
    }
    transaction.update(reference, { count: window.count + 1 });
    return true;
  });
}

/** Counts one request, or rejects with `rate_limited`, whose text asks for a wait of minutes. */
export async function consumeRateLimit(services: ServerServices, limit: RateLimit): Promise<void> {
  if (!(await tryConsumeRateLimit(services, limit))) {
    const message = `${limit.action} exceeded maxCount=${limit.maxCount}`;
    throw commonErrors.create('rate_limited', message);
  }
}
