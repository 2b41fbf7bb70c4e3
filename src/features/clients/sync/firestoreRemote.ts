import {
  collection,
  doc,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase/firestore';
import {
  CLIENT_COLLECTIONS,
  clientDocumentSchema,
  getCollectionPath,
  getEntryPath,
  type ClientCollection,
  type ClientDocument,
  type Entry,
} from '../../../../contracts/clients';
import { SECOND_MS } from '../../../../contracts/durations';
import { commonErrors } from '../../../../contracts/errors';
import { toAppError } from '../../../core/firebase/documents';
import type { FirebaseClients } from '../../../core/services/AppServices';
import type { ClientRemote, CommitResult, RemoteListener } from './ClientRemote';
import { getWrittenFields, planWrites, type Edit } from './edits';

/** A write can commit after one with a later `updatedAt`, so the cursor advances after a delay. */
export const CURSOR_DELAY_MS = 2 * SECOND_MS;

/** Returns no document when it is missing or invalid, so that one cannot stop the sync. */
function parseClientDocument(snapshot: DocumentSnapshot): ClientDocument[] {
  const result = clientDocumentSchema.safeParse({ ...snapshot.data(), id: snapshot.id });
  return result.success ? [result.data] : [];
}

function findEntry(documents: ClientDocument[], id: string): Entry | undefined {
  const document = documents.find(candidate => candidate.id === id);
  return document?.kind === 'tombstone' ? undefined : document;
}

function subscribeToSalon(
  firestore: Firestore,
  salonId: string,
  cursor: number,
  listener: RemoteListener,
): () => void {
  const unsyncedCollections = new Set(CLIENT_COLLECTIONS);
  const undeliveredDocuments: ClientDocument[] = [];
  let nextCursor = cursor;
  let cursorTimer: ReturnType<typeof setTimeout> | undefined;

  function handleSnapshot(name: ClientCollection, snapshot: QuerySnapshot): void {
    clearTimeout(cursorTimer);
    const changes = snapshot.docChanges().filter(change => change.type !== 'removed');
    for (const document of changes.flatMap(change => parseClientDocument(change.doc))) {
      undeliveredDocuments.push(document);
      nextCursor = Math.max(nextCursor, document.updatedAt);
    }
    if (snapshot.metadata.fromCache) {
      unsyncedCollections.add(name);
      if (snapshot.empty) {
        listener.onError(commonErrors.create('unreachable', `${name} has no server result`));
      }
      return;
    }
    unsyncedCollections.delete(name);
    if (unsyncedCollections.size === 0) {
      listener.onDocuments(undeliveredDocuments.splice(0));
      cursorTimer = setTimeout(() => listener.onCursor(nextCursor), CURSOR_DELAY_MS);
    }
  }

  // `cursor` is in whole milliseconds, and a stored timestamp can have a fraction.
  const isAfterCursor = where('updatedAt', '>=', Timestamp.fromMillis(Math.floor(cursor) + 1));
  const unsubscribers = CLIENT_COLLECTIONS.map(name =>
    onSnapshot(
      query(collection(firestore, getCollectionPath(salonId, name)), isAfterCursor),
      { includeMetadataChanges: true },
      snapshot => handleSnapshot(name, snapshot),
      error => {
        unsubscribe();
        listener.onError(toAppError(error));
      },
    ),
  );

  function unsubscribe(): void {
    clearTimeout(cursorTimer);
    unsubscribers.forEach(unsubscribeQuery => unsubscribeQuery());
  }
  return unsubscribe;
}

async function readEditedDocuments(
  firestore: Firestore,
  transaction: Transaction,
  { salonId, kind, entryId, clientId }: Edit,
): Promise<ClientDocument[]> {
  const paths = new Set([
    getEntryPath(salonId, kind, entryId),
    getEntryPath(salonId, 'client', clientId),
  ]);
  const snapshots = await Promise.all(
    [...paths].map(path => transaction.get(doc(firestore, path))),
  );
  return snapshots.flatMap(parseClientDocument);
}

async function commitOnce(
  firestore: Firestore,
  queueId: string,
  edit: Edit,
): Promise<CommitResult> {
  const receiptReference = doc(firestore, 'salons', edit.salonId, 'editReceipts', queueId);
  const rejectionReason = await runTransaction(firestore, async transaction => {
    const [receipt, documents] = await Promise.all([
      transaction.get(receiptReference),
      readEditedDocuments(firestore, transaction, edit),
    ]);
    if (receipt.get('editId') === edit.id) {
      return null;
    }
    const entry = findEntry(documents, edit.entryId);
    const writes = planWrites(edit, entry, findEntry(documents, edit.clientId));
    if (writes === null) {
      return 'deleted';
    }
    for (const write of writes) {
      const reference = doc(firestore, getEntryPath(write.salonId, write.kind, write.entryId));
      const fields = getWrittenFields(write, serverTimestamp());
      if (write.action === 'create') {
        transaction.set(reference, fields);
      } else {
        transaction.update(reference, fields);
      }
    }
    transaction.set(receiptReference, { editId: edit.id });
    return null;
  });
  // The listener can lag behind the commit. A transaction always reads the latest version.
  const documents = await runTransaction(firestore, transaction =>
    readEditedDocuments(firestore, transaction, edit),
  );
  return { rejectionReason, documents };
}

export function createFirestoreRemote(
  { firestore, auth }: FirebaseClients,
  userId: string | null,
): ClientRemote {
  const isSignedIn = (): boolean => auth.currentUser?.uid === userId;

  return {
    subscribe: (salonId, cursor, listener) =>
      subscribeToSalon(firestore, salonId, cursor, listener),

    commitEdit: async (queueId, edit) => {
      await auth.authStateReady();
      if (!isSignedIn()) {
        throw commonErrors.create('unauthenticated', `User ${userId} is not signed in`);
      }
      try {
        return await commitOnce(firestore, queueId, edit);
      } catch (error) {
        // Signing out during a commit is also denied, and that edit must stay queued.
        if (isSignedIn() && commonErrors.matches(toAppError(error), 'forbidden')) {
          return { rejectionReason: 'denied', documents: [] };
        }
        throw error;
      }
    },
  };
}
