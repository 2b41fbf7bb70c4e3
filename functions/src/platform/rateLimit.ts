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

/** Counts one request, or rejects with `rate_limited` when the window already holds `maxCount`. */
export async function consumeRateLimit(
  { firestore, hashKey }: ServerServices,
  { action, subject, maxCount, windowMs }: RateLimit,
): Promise<void> {
  const reference = firestore.doc(`rateLimits/${computeKeyedHash(hashKey, action, subject)}`);
  await firestore.runTransaction(async transaction => {
    const window = (await transaction.get(reference)).data() as RateLimitWindow | undefined;
    if (!window || window.expiresAt.toMillis() <= Date.now()) {
      transaction.set(reference, { count: 1, expiresAt: new Date(Date.now() + windowMs) });
    } else if (window.count < maxCount) {
      transaction.update(reference, { count: window.count + 1 });
    } else {
      throw commonErrors.create('rate_limited', `${action} exceeded maxCount=${maxCount}`);
    }
  });
}
