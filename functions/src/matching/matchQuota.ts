import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import { DAY_MS } from '../../../contracts/durations';
import {
  DAILY_MATCH_ALLOWANCE,
  getQuotaResetTime,
  matchErrors,
  matchQuotaSchema,
  type MatchQuota,
  type ShadeMatch,
} from '../../../contracts/shadeMatches';
import { parseDocument } from '../platform/documents';
import { hasErrorCode } from '../platform/errors';

// This module uses increments and preconditions, because concurrent transactions on one document
// block each other for seconds.

/** Limits the daily analyses that end without a match, which the allowance does not count. */
export const MAX_UNMATCHED_ATTEMPT_COUNT = 20;

function getQuotaReference(firestore: Firestore, userId: string, date: string): DocumentReference {
  return firestore.doc(`matchQuotas/${userId}_${date}`);
}

/** Throws `match_allowance_reached` when no match remains. */
function requireAllowance(snapshot: DocumentSnapshot): MatchQuota {
  const quota = parseDocument(snapshot, matchQuotaSchema);
  if (quota.used >= DAILY_MATCH_ALLOWANCE) {
    const message = `${snapshot.ref.path} has used=${quota.used}`;
    throw matchErrors.create('match_allowance_reached', message);
  }
  return quota;
}

/** Counts an attempt before its analysis starts, so that the cap also covers crashes. */
export async function countAttempt(
  firestore: Firestore,
  userId: string,
  date: string,
): Promise<void> {
  const reference = getQuotaReference(firestore, userId, date);
  await reference.set(
    {
      userId,
      date,
      // Initializes a missing field and leaves an existing one unchanged.
      used: FieldValue.increment(0),
      attemptCount: FieldValue.increment(1),
      expiresAt: new Date(getQuotaResetTime(date) + DAY_MS),
    },
    { merge: true },
  );
  const { attemptCount, used } = requireAllowance(await reference.get());
  if (attemptCount - used > MAX_UNMATCHED_ATTEMPT_COUNT) {
    const message = `${reference.path} has attemptCount=${attemptCount} and used=${used}`;
    throw matchErrors.create('match_attempts_exceeded', message);
  }
}

/** Creates and counts `match` atomically. Rejects, and counts nothing, when its ID is taken. */
export async function commitMatch(
  firestore: Firestore,
  match: ShadeMatch,
  date: string,
): Promise<void> {
  const { id, createdAt, ...fields } = match;
  const snapshot = await getQuotaReference(firestore, match.userId, date).get();
  const { used } = requireAllowance(snapshot);
  try {
    await firestore
      .batch()
      .update(snapshot.ref, { used: used + 1 }, { lastUpdateTime: snapshot.updateTime })
      .create(firestore.doc(`shadeMatches/${id}`), { ...fields, createdAt: new Date(createdAt) })
      .commit();
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) {
      throw error;
    }
    // Another request changed the quota after it was read.
    await commitMatch(firestore, match, date);
  }
}
