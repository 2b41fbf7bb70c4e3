import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../contracts/common';
import { MINUTE_MS } from '../../../contracts/durations';
import { getUserPrefix } from '../../../contracts/media';
import { parseDocument } from '../platform/documents';
import { computeKeyedHash } from '../platform/hash';
import { processQueryResults } from '../platform/queries';
import type { ServerServices } from '../services/ServerServices';

/** Exceeds the function's timeout, so an older attempt cannot still be running. */
const ABANDONED_ATTEMPT_AGE_MS = 10 * MINUTE_MS;
const CONCURRENCY = 50;

/** `matchAttempts/{id}`: lists the files of one request until they are cleaned up. */
const matchAttemptSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** Equal for all attempts with one `uploadKey`. */
  matchId: idSchema,
  uploadKey: z.string(),
  /** Unique to the attempt, so that a failed retry cannot remove the photo of a match. */
  photoKey: z.string(),
  startedAt: timestampSchema,
});
export type MatchAttempt = z.infer<typeof matchAttemptSchema>;

export async function openAttempt(
  { firestore, hashKey }: ServerServices,
  userId: string,
  uploadKey: string,
): Promise<MatchAttempt> {
  const id = randomUUID();
  const fields = {
    userId,
    matchId: computeKeyedHash(hashKey, 'shadeMatch', uploadKey).slice(0, 32),
    uploadKey,
    photoKey: `${getUserPrefix(userId)}matches/${id}.jpg`,
    startedAt: new Date(),
  };
  await firestore.doc(`matchAttempts/${id}`).create(fields);
  return matchAttemptSchema.parse({ ...fields, id });
}

/**
 * Removes the upload, and the prepared photo unless a match refers to it. Never rejects: after a
 * failure the attempt remains for `closeAbandonedAttempts`.
 */
export async function closeAttempt(
  { firestore, storage }: ServerServices,
  { id, matchId, uploadKey, photoKey }: MatchAttempt,
): Promise<void> {
  try {
    const match = await firestore.doc(`shadeMatches/${matchId}`).get();
    const unusedKeys = match.get('photoKey') === photoKey ? [uploadKey] : [uploadKey, photoKey];
    await Promise.all(unusedKeys.map(key => storage.remove(key)));
    await firestore.doc(`matchAttempts/${id}`).delete();
  } catch (error) {
    logger.warn(`Could not close matchAttempts/${id}`, error);
  }
}

/** Removes the photos that a crash or a storage failure left behind. */
export async function closeAbandonedAttempts(services: ServerServices): Promise<void> {
  const query = services.firestore
    .collection('matchAttempts')
    .where('startedAt', '<', new Date(Date.now() - ABANDONED_ATTEMPT_AGE_MS))
    .orderBy('startedAt');
  await processQueryResults(query, CONCURRENCY, snapshot =>
    closeAttempt(services, parseDocument(snapshot, matchAttemptSchema)),
  );
}
