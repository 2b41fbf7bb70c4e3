import { processQueryResults } from '../platform/queries';
import type { ServerServices } from '../services/ServerServices';
import { deleteAccount } from './deleteAccount';
import { DELETION_REQUESTS } from './deletionRequests';

const CONCURRENCY = 1;

/** A failed deletion stays `requested`, so the next run retries it. */
export async function deleteDueAccounts(services: ServerServices): Promise<void> {
  const now = Date.now();
  const query = services.firestore
    .collection(DELETION_REQUESTS)
    .where('status', '==', 'requested')
    .where('dueAt', '<=', new Date(now))
    .orderBy('dueAt');
  await processQueryResults(query, CONCURRENCY, ({ id }) => deleteAccount(services, id, now));
}
