import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { commonErrors } from '../../../contracts/errors';
import { matchErrors } from '../../../contracts/shadeMatches';
import type { ServerServices } from '../services/ServerServices';

/** Returns `null` for a missing match and for the match of another user. */
async function findOwnMatch(
  firestore: Firestore,
  userId: string,
  matchId: string,
): Promise<DocumentSnapshot | null> {
  const snapshot = await firestore.doc(`shadeMatches/${matchId}`).get();
  return snapshot.get('userId') === userId ? snapshot : null;
}

/** `shadeCode` can be any shade of the catalog, suggested or not. */
export async function handleConfirmShade(
  { firestore }: ServerServices,
  userId: string,
  { matchId, shadeCode }: { matchId: string; shadeCode: string },
): Promise<Record<string, never>> {
  const [match, shades] = await Promise.all([
    findOwnMatch(firestore, userId, matchId),
    firestore.collection('shades').where('code', '==', shadeCode).limit(1).get(),
  ]);
  if (!match) {
    throw commonErrors.create('not_found', `User ${userId} has no match ${matchId}`);
  }
  if (shades.empty) {
    throw matchErrors.create('shade_discontinued', 'shadeCode is not in the catalog');
  }
  await match.ref.update({ confirmedShadeCode: shadeCode });
  return {};
}

/** Succeeds when the match is already deleted. The quota is unchanged. */
export async function handleDeleteShadeMatch(
  { firestore, storage }: ServerServices,
  userId: string,
  { matchId }: { matchId: string },
): Promise<Record<string, never>> {
  const match = await findOwnMatch(firestore, userId, matchId);
  if (match) {
    // The photo is removed first, so that a storage failure leaves a match to delete again.
    await storage.remove(match.get('photoKey'));
    await match.ref.delete();
  }
  return {};
}
