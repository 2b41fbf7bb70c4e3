import * as logger from 'firebase-functions/logger';
import { HOUR_MS } from '../../../contracts/durations';
import { commonErrors } from '../../../contracts/errors';
import { parseDocument } from '../platform/documents';
import { processQueryResults } from '../platform/queries';
import type { ServerServices } from '../services/ServerServices';
import { announceDecision } from './announceDecision';
import { checkLicense } from './checkLicense';
import { syncStoreLink } from './storeLink';
import { MIN_RETRY_DELAY_MS, TASK_COLLECTION, taskSchema, type Task } from './tasks';

const MAX_RETRY_DELAY_MS = HOUR_MS;
const CONCURRENCY = 10;

function runAction(services: ServerServices, { id, userId, action }: Task): Promise<void> {
  switch (action.kind) {
    case 'checkLicense':
      return checkLicense(services, action.applicationId);
    case 'syncStoreLink':
      return syncStoreLink(services, userId);
    case 'announceDecision':
      return announceDecision(services, userId, id, action);
  }
}

/** Deletes the task when it succeeds or its user is deleted, and otherwise schedules a retry. */
export async function runTask(services: ServerServices, taskId: string): Promise<void> {
  const reference = services.firestore.collection(TASK_COLLECTION).doc(taskId);
  const snapshot = await reference.get();
  if (!snapshot.exists) {
    return;
  }
  try {
    await runAction(services, parseDocument(snapshot, taskSchema));
  } catch (error) {
    if (!commonErrors.matches(error, 'not_found')) {
      const failureCount: number = snapshot.get('failureCount') ?? 0;
      const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      logger.warn(`${reference.path} failed with failureCount=${failureCount + 1}`, error);
      await reference.update({
        failureCount: failureCount + 1,
        retryAt: new Date(Date.now() + delayMs),
      });
      return;
    }
  }
  await reference.delete();
}

/** Runs every task whose `retryAt` has passed. */
export async function retryTasks(services: ServerServices): Promise<void> {
  const query = services.firestore
    .collection(TASK_COLLECTION)
    .where('retryAt', '<=', new Date())
    .orderBy('retryAt');
  await processQueryResults(query, CONCURRENCY, ({ id }) => runTask(services, id));
}
