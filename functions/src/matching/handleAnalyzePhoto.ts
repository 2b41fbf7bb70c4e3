import type { Firestore } from 'firebase-admin/firestore';
import { SECOND_MS } from '../../../contracts/durations';
import {
  getQuotaDate,
  matchErrors,
  shadeMatchSchema,
  type MatchOutcome,
} from '../../../contracts/shadeMatches';
import { assertOwnUpload } from '../media/assertOwnUpload';
import { parseDocument } from '../platform/documents';
import type { ServerServices } from '../services/ServerServices';
import { closeAttempt, openAttempt, type MatchAttempt } from './matchAttempts';
import { commitMatch, countAttempt } from './matchQuota';
import { loadReferenceShades } from './referenceShades';

/** The app waits 45 s, including cold start and cleanup. A match that it misses must not count. */
export const ANALYSIS_TIMEOUT_MS = 30 * SECOND_MS;

async function findMatch(firestore: Firestore, matchId: string): Promise<MatchOutcome | null> {
  const snapshot = await firestore.doc(`shadeMatches/${matchId}`).get();
  return snapshot.exists
    ? { outcome: 'match', match: parseDocument(snapshot, shadeMatchSchema) }
    : null;
}

async function runAttempt(
  { firestore, storage, shadeAnalyzer }: ServerServices,
  { userId, matchId, uploadKey, photoKey, startedAt }: MatchAttempt,
): Promise<MatchOutcome> {
  const date = getQuotaDate(startedAt);
  await countAttempt(firestore, userId, date);
  const [photo, shades] = await Promise.all([
    storage.read(uploadKey).then(upload => shadeAnalyzer.preparePhoto(upload)),
    loadReferenceShades(firestore),
  ]);
  const analysis = await shadeAnalyzer.analyzePhoto(photo, shades);
  if (analysis.outcome === 'no_match') {
    return analysis;
  }

  await storage.write(photoKey, Buffer.from(photo), 'image/jpeg');
  if (Date.now() - startedAt > ANALYSIS_TIMEOUT_MS) {
    throw matchErrors.create('match_timeout', `Analysis exceeded ${ANALYSIS_TIMEOUT_MS} ms`);
  }
  const match = {
    id: matchId,
    userId,
    photoKey,
    suggestions: analysis.suggestions,
    confirmedShadeCode: null,
    createdAt: startedAt,
  };
  await commitMatch(firestore, match, date);
  return { outcome: 'match', match };
}

export async function handleAnalyzePhoto(
  services: ServerServices,
  userId: string,
  { uploadKey, hasConsent }: { uploadKey: string; hasConsent: boolean },
): Promise<MatchOutcome> {
  if (!hasConsent) {
    throw matchErrors.create('consent_required', 'hasConsent is false');
  }
  assertOwnUpload(userId, uploadKey);
  const attempt = await openAttempt(services, userId, uploadKey);
  try {
    const existingMatch = await findMatch(services.firestore, attempt.matchId);
    return existingMatch ?? (await runAttempt(services, attempt));
  } catch (error) {
    // A concurrent duplicate may have created the match and removed the upload.
    const concurrentMatch = await findMatch(services.firestore, attempt.matchId);
    if (concurrentMatch) {
      return concurrentMatch;
    }
    throw error;
  } finally {
    await closeAttempt(services, attempt);
  }
}
