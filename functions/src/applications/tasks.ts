import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../contracts/common';
import { DAY_MS, MINUTE_MS } from '../../../contracts/durations';
import { DECISIONS } from './reviewDocument';

export const TASK_COLLECTION = 'applicationTasks';

/** Longer than one attempt, so that the schedule does not repeat a task that is still running. */
export const MIN_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Ends the retries for an email address that never accepts mail. Other tasks do not expire. */
const ANNOUNCEMENT_LIFETIME_MS = 3 * DAY_MS;

const announcementSchema = z.object({
  kind: z.literal('announceDecision'),
  decision: z.enum(DECISIONS),
  note: z.string().nullable(),
  decidedAt: timestampSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

const actionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('checkLicense'), applicationId: idSchema }),
  z.object({ kind: z.literal('syncStoreLink') }),
  announcementSchema,
]);

/** `applicationTasks/{id}`: a call to an external service, kept until it has succeeded. */
export const taskSchema = z.object({
  id: idSchema,
  userId: idSchema,
  action: actionSchema,
  failureCount: z.int(),
});
export type Task = z.infer<typeof taskSchema>;

/** The task commits with the change that needs it, so a crash cannot lose it. */
export function enqueueTask(
  { firestore, transaction }: { firestore: Firestore; transaction: Transaction },
  userId: string,
  action: Task['action'],
): void {
  transaction.create(firestore.collection(TASK_COLLECTION).doc(), {
    userId,
    action,
    failureCount: 0,
    retryAt: new Date(Date.now() + MIN_RETRY_DELAY_MS),
    expiresAt:
      action.kind === 'announceDecision' ? new Date(Date.now() + ANNOUNCEMENT_LIFETIME_MS) : null,
  });
}
