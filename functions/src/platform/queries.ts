import type {
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const WRITE_BATCH_SIZE = 500;

/** Runs `handler` on each result, `concurrency` at a time. A failure is logged and skipped. */
export async function processQueryResults(
  query: Query,
  concurrency: number,
  handler: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const firstPage = query.limit(concurrency);
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (cursor ? firstPage.startAfter(cursor) : firstPage).get();
    await Promise.all(
      docs.map(async snapshot => {
        try {
          await handler(snapshot);
        } catch (error) {
          logger.error(`Processing ${snapshot.ref.path} failed`, error);
        }
      }),
    );
    cursor = docs[concurrency - 1];
  } while (cursor);
}

/** Writes to each result in batches. `addWrite` must make the document stop matching `query`. */
export async function drainQuery(
  query: Query,
  addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  const firstPage = query.select().limit(WRITE_BATCH_SIZE);
  let page = await firstPage.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => addWrite(batch, ref));
    await batch.commit();
    page = await firstPage.get();
  }
}

export function deleteQueryResults(query: Query): Promise<void> {
  return drainQuery(query, (batch, reference) => batch.delete(reference));
}
