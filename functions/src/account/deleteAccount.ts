import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { deletionRequestSchema } from '../../../contracts/account';
import { getUploadPrefix, getUserPrefix } from '../../../contracts/media';
import { erasureRequestSchema, type ErasureRequest } from '../../../contracts/storeApi';
import { userSchema } from '../../../contracts/users';
import { getCodeReference } from '../auth/signInCodes';
import { parseDocument } from '../platform/documents';
import { hasErrorCode, ignoreNotFound } from '../platform/errors';
import { deleteQueryResults } from '../platform/queries';
import { removeFromSalons } from '../salons/removeFromSalons';
import { removeObjects } from '../services/ObjectStorage';
import type { ServerServices } from '../services/ServerServices';
import { DELETION_REQUESTS, getRequestReference } from './deletionRequests';

/** `erasure` exists only between the first step and the last. */
const storedRequestSchema = deletionRequestSchema.extend({
  erasure: erasureRequestSchema.optional(),
});

/**
 * Deletes the user's document, which signs their phones out and stops the server from acting for
 * them. The values that later steps need move to the request, so every rerun uses the same ones.
 * Returns `null` when the request is canceled, done or not due at `now`.
 */
function startDeletion(
  firestore: Firestore,
  userId: string,
  now: number,
): Promise<ErasureRequest | null> {
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getRequestReference(firestore, userId));
    const request = snapshot.exists ? parseDocument(snapshot, storedRequestSchema) : null;
    if (request?.status !== 'requested' || request.dueAt > now) {
      return null;
    }
    if (request.erasure) {
      return request.erasure;
    }
    const userReference = firestore.doc(`users/${userId}`);
    const user = parseDocument(await transaction.get(userReference), userSchema);
    const erasure = { email: user.email, customerId: user.storeCustomerId };
    transaction.update(snapshot.ref, { erasure });
    transaction.delete(userReference);
    return erasure;
  });
}

/**
 * Queries every top-level collection, so a new feature is covered once it stores `userId`. No
 * exemption in firestore.indexes.json may cover that field.
 */
async function deleteDocuments(
  services: ServerServices,
  userId: string,
  email: string,
): Promise<void> {
  const { firestore } = services;
  for (const collection of await firestore.listCollections()) {
    if (collection.id !== DELETION_REQUESTS) {
      await deleteQueryResults(collection.where('userId', '==', userId));
    }
  }
  await deleteQueryResults(firestore.collection('invitations').where('email', '==', email));
  await getCodeReference(services, email).delete();
}

async function eraseStoreAccount(
  { store }: ServerServices,
  userId: string,
  erasure: ErasureRequest,
): Promise<void> {
  if (erasure.customerId) {
    await store.unlinkAccount(erasure.customerId, `delete-${userId}`).catch(ignoreNotFound);
  }
  await store.requestErasure(erasure, `erase-${userId}`);
}

/** Every step is idempotent, so a rerun completes an interrupted deletion. */
export async function deleteAccount(
  services: ServerServices,
  userId: string,
  now: number,
): Promise<void> {
  const { auth, firestore, storage } = services;
  const erasure = await startDeletion(firestore, userId, now);
  if (!erasure) {
    return;
  }
  await auth.deleteUser(userId).catch((error: unknown) => {
    if (!hasErrorCode(error, 'auth/user-not-found')) {
      throw error;
    }
  });
  await removeFromSalons(services, userId);
  await deleteDocuments(services, userId, erasure.email);
  await removeObjects(storage, getUploadPrefix(userId));
  await removeObjects(storage, getUserPrefix(userId));
  // Last, so that an outage of the store delays nothing else.
  await eraseStoreAccount(services, userId, erasure);
  await getRequestReference(firestore, userId).update({
    status: 'done',
    erasure: FieldValue.delete(),
  });
}
