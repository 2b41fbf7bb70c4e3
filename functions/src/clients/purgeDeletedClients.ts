import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import {
  CLIENT_COLLECTIONS,
  getClientPhotoKey,
  getClientPhotoPrefix,
  getCollectionPath,
} from '../../../contracts/clients';
import { DAY_MS } from '../../../contracts/durations';
import { deleteQueryResults, processQueryResults } from '../platform/queries';
import { removeObjects } from '../services/ObjectStorage';
import type { ServerServices } from '../services/ServerServices';

/** Leaves time for an undo that was queued on a phone without a connection. */
export const PURGE_DELAY_MS = 7 * DAY_MS;
const CONCURRENCY = 100;

async function removeClientData(
  { firestore, storage }: ServerServices,
  salonId: string,
  clientId: string,
): Promise<void> {
  await removeObjects(storage, getClientPhotoPrefix(salonId, clientId));
  const records = firestore.collection(getCollectionPath(salonId, 'clientRecords'));
  await deleteQueryResults(records.where('clientId', '==', clientId));
}

async function purgeEntry(services: ServerServices, entry: QueryDocumentSnapshot): Promise<void> {
  const { salonId, clientId, deletedAt } = entry.data();
  // The tombstone comes first, so that nothing is restored halfway through its purge.
  const isStillDeleted = await services.firestore.runTransaction(async transaction => {
    if (!(await transaction.get(entry.ref)).get('deletedAt')?.isEqual(deletedAt)) {
      return false;
    }
    const updatedAt = FieldValue.serverTimestamp();
    transaction.set(entry.ref, { kind: 'tombstone', salonId, clientId, deletedAt, updatedAt });
    return true;
  });
  if (!isStillDeleted) {
    return;
  }
  if (entry.id === clientId) {
    await removeClientData(services, salonId, clientId);
  } else {
    await services.storage.remove(getClientPhotoKey(salonId, clientId, entry.id));
  }
  // While `deletedAt` is set, the next run retries this entry.
  await entry.ref.update({ deletedAt: FieldValue.delete() });
}

/** Reduces each client and record that was deleted `PURGE_DELAY_MS` ago to a tombstone. */
export async function purgeDeletedClients(services: ServerServices): Promise<void> {
  for (const collection of CLIENT_COLLECTIONS) {
    const query = services.firestore
      .collectionGroup(collection)
      .where('deletedAt', '<', new Date(Date.now() - PURGE_DELAY_MS))
      .orderBy('deletedAt');
    await processQueryResults(query, CONCURRENCY, entry => purgeEntry(services, entry));
  }
}
