import { FieldValue } from 'firebase-admin/firestore';
import { shadeSchema } from '../../../contracts/catalog';
import { clientErrors, getClientPhotoKey, getEntryPath } from '../../../contracts/clients';
import { commonErrors } from '../../../contracts/errors';
import { shadeMatchSchema } from '../../../contracts/shadeMatches';
import { parseDocument } from '../platform/documents';
import { computeKeyedHash } from '../platform/hash';
import type { ServerServices } from '../services/ServerServices';
import { requireSalonMember } from './requireSalonMember';

const RECORD_ID_LENGTH = 24;

/** Makes a salon-owned copy of a match's shade and photo, which outlives the caller's account. */
export async function handleSaveMatchToClient(
  { firestore, storage, hashKey }: ServerServices,
  userId: string,
  { matchId, shadeCode, clientId }: { matchId: string; shadeCode: string; clientId: string },
): Promise<Record<string, never>> {
  const { salonId, displayName } = await requireSalonMember(firestore, userId);
  const [matchSnapshot, clientSnapshot, shades] = await Promise.all([
    firestore.doc(`shadeMatches/${matchId}`).get(),
    firestore.doc(getEntryPath(salonId, 'client', clientId)).get(),
    firestore.collection('shades').where('code', '==', shadeCode).limit(1).get(),
  ]);
  if (matchSnapshot.get('userId') !== userId) {
    throw commonErrors.create('not_found', `User ${userId} has no match ${matchId}`);
  }
  if (clientSnapshot.get('deletedAt') !== null) {
    throw clientErrors.create('client_not_found', `Salon ${salonId} has no client ${clientId}`);
  }
  const [shadeSnapshot] = shades.docs;
  if (!shadeSnapshot) {
    throw commonErrors.create('not_found', 'shadeCode is not in the catalog');
  }

  // The ID is derived from the request, so a retry writes the same record and photo.
  const requestHash = computeKeyedHash(hashKey, matchId, clientId, shadeCode);
  const recordId = requestHash.slice(0, RECORD_ID_LENGTH);
  const photoKey = getClientPhotoKey(salonId, clientId, recordId);
  await storage.copy(parseDocument(matchSnapshot, shadeMatchSchema).photoKey, photoKey);
  await firestore.doc(getEntryPath(salonId, 'shade', recordId)).set({
    kind: 'shade',
    salonId,
    clientId,
    shadeCode,
    shadeName: parseDocument(shadeSnapshot, shadeSchema).name,
    photoKey,
    createdBy: userId,
    authorName: displayName,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
    deletedAt: null,
  });
  return {};
}
