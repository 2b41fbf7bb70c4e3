import {
  FieldPath,
  FieldValue,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {
  getClientPhotoKey,
  getCollectionPath,
  getEntryPath,
  type CopiedPage,
} from '../../../contracts/clients';
import { commonErrors } from '../../../contracts/errors';
import { createDocumentOnce } from '../platform/documents';
import type { ServerServices } from '../services/ServerServices';
import { requireSalonMember } from './requireSalonMember';

export const COPY_PAGE_SIZE = 50;

function queryLiveClients(firestore: Firestore, salonId: string): Query {
  return firestore.collection(getCollectionPath(salonId, 'clients')).where('deletedAt', '==', null);
}

async function copyEntry(
  { firestore, storage }: ServerServices,
  source: QueryDocumentSnapshot,
  salonId: string,
): Promise<boolean> {
  const data = source.data();
  if (data.photoKey) {
    const photoKey = getClientPhotoKey(salonId, data.clientId, source.id);
    await storage.copy(data.photoKey, photoKey);
    data.photoKey = photoKey;
  }
  return createDocumentOnce(firestore.doc(getEntryPath(salonId, data.kind, source.id)), {
    ...data,
    salonId,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Returns false when the salon already has the client. A copy keeps the IDs of its source. */
async function copyClient(
  services: ServerServices,
  client: QueryDocumentSnapshot,
  salonId: string,
): Promise<boolean> {
  const { firestore } = services;
  if ((await firestore.doc(getEntryPath(salonId, 'client', client.id)).get()).exists) {
    return false;
  }
  const records = await firestore
    .collection(getCollectionPath(client.get('salonId'), 'clientRecords'))
    .where('clientId', '==', client.id)
    .where('deletedAt', '==', null)
    .get();
  await Promise.all(records.docs.map(record => copyEntry(services, record, salonId)));
  // The client is written last, so that a retry completes an interrupted copy.
  return copyEntry(services, client, salonId);
}

export async function handleCountOwnClients(
  { firestore }: ServerServices,
  userId: string,
): Promise<{ clientCount: number }> {
  const { salonId, ownSalonId } = await requireSalonMember(firestore, userId);
  if (ownSalonId === null || ownSalonId === salonId) {
    return { clientCount: 0 };
  }
  const aggregate = await queryLiveClients(firestore, ownSalonId).count().get();
  return { clientCount: aggregate.data().count };
}

export async function handleCopyOwnClients(
  services: ServerServices,
  userId: string,
  { cursor }: { cursor: string | null },
): Promise<CopiedPage> {
  const { salonId, ownSalonId } = await requireSalonMember(services.firestore, userId);
  if (ownSalonId === null || ownSalonId === salonId) {
    throw commonErrors.create('invalid_request', `User ${userId} is not in another salon`);
  }
  const firstPage = queryLiveClients(services.firestore, ownSalonId)
    .orderBy(FieldPath.documentId())
    .limit(COPY_PAGE_SIZE);
  const { docs: clients } = await (cursor ? firstPage.startAfter(cursor) : firstPage).get();
  const results = await Promise.all(clients.map(client => copyClient(services, client, salonId)));
  const copiedCount = results.filter(Boolean).length;
  return {
    copiedCount,
    skippedCount: clients.length - copiedCount,
    nextCursor: clients[COPY_PAGE_SIZE - 1]?.id ?? null,
  };
}
