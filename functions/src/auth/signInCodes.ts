import { randomInt } from 'node:crypto';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import {
  authErrors,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_WRONG_ENTRY_COUNT,
} from '../../../contracts/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../contracts/durations';
import { computeKeyedHash } from '../platform/hash';
import { consumeRateLimit, type RateLimit } from '../platform/rateLimit';
import type { ServerServices } from '../services/ServerServices';

interface StoredCode {
  codeHash: string;
  expiresAt: Timestamp;
  wrongEntryCount: number;
}

export function getCodeReference(
  services: Pick<ServerServices, 'firestore' | 'hashKey'>,
  email: string,
): DocumentReference {
  return services.firestore.doc(`signInCodes/${computeKeyedHash(services.hashKey, email)}`);
}

function getRateLimits(ipAddress: string, email: string): RateLimit[] {
  return [
    // A salon or a classroom shares one IP address.
    { action: 'codesByCaller', subject: ipAddress, maxCount: 60, windowMs: HOUR_MS },
    { action: 'codesByAddress', subject: email, maxCount: 5, windowMs: 10 * MINUTE_MS },
    { action: 'dailyCodesByAddress', subject: email, maxCount: 20, windowMs: DAY_MS },
  ];
}

/** Replaces any earlier code. Never looks up the account, so it cannot reveal whether one exists. */
export async function sendSignInCode(
  services: ServerServices,
  ipAddress: string,
  email: string,
): Promise<void> {
  for (const limit of getRateLimits(ipAddress, email)) {
    await consumeRateLimit(services, limit);
  }
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getCodeReference(services, email).set({
    codeHash: computeKeyedHash(services.hashKey, email, code),
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    wrongEntryCount: 0,
  });
  await services.mailer.send({
    to: email,
    subject: `${code} is your Weftline code`,
    heading: 'Your sign-in code',
    code,
    paragraphs: [
      `Enter this code in the Weftline app. It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for it, you can ignore this email.',
    ],
  });
}

/** Deletes the stored code when `code` matches it. Otherwise rejects with one of `authErrors`. */
export async function redeemSignInCode(
  services: ServerServices,
  email: string,
  code: string,
): Promise<void> {
  const reference = getCodeReference(services, email);
  // The transaction returns its error code, because throwing would roll back the counter.
  const errorCode = await services.firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data() as StoredCode | undefined;
    if (!stored || stored.expiresAt.toMillis() <= Date.now()) {
      return 'code_expired';
    }
    if (stored.wrongEntryCount >= MAX_WRONG_ENTRY_COUNT) {
      return 'too_many_attempts';
    }
    if (stored.codeHash === computeKeyedHash(services.hashKey, email, code)) {
      transaction.delete(reference);
      return null;
    }
    const wrongEntryCount = stored.wrongEntryCount + 1;
    transaction.update(reference, { wrongEntryCount });
    return wrongEntryCount < MAX_WRONG_ENTRY_COUNT ? 'wrong_code' : 'too_many_attempts';
  });
  if (errorCode) {
    throw authErrors.create(errorCode, 'The sign-in code was not accepted');
  }
}
