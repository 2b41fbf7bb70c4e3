import * as logger from 'firebase-functions/logger';
import type { ServerServices } from '../services/ServerServices';
import { deleteAccount } from './deleteAccount';
import { DELETION_REQUESTS } from './deletionRequests';

const PAGE_SIZE = 100;

/** A failed deletion stays `requested`, so the next run retries it. */
export async function deleteDueAccounts(services: ServerServices): Promise<void> {
  const now = Date.now();
  const query = services.firestore
    .collection(DELETION_REQUESTS)
    .where('status', '==', 'requested')
    .where('dueAt', '<=', new Date(now))
    .orderBy('dueAt')
    .limit(PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    for (const { id: userId } of page.docs) {
      await deleteAccount(services, userId, now).catch((error: unknown) =>
        logger.error(`Deletion of user ${userId} failed`, error),
      );
    }
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
