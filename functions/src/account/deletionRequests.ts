import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { accountErrors, DELETION_DELAY_DAYS } from '../../../contracts/account';
import { DAY_MS } from '../../../contracts/durations';
import { createDocumentOnce } from '../platform/documents';
import { getUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';

export const DELETION_REQUESTS = 'deletionRequests';

export function getRequestReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection(DELETION_REQUESTS).doc(userId);
}

/** A repeated request keeps the first one's dates. */
export async function handleRequestDeletion(
  { firestore, mailer }: ServerServices,
  userId: string,
): Promise<Record<string, never>> {
  const { email } = await getUser(firestore, userId);
  const createdAt = new Date();
  const isNew = await createDocumentOnce(getRequestReference(firestore, userId), {
    userId,
    status: 'requested',
    createdAt,
    dueAt: new Date(createdAt.getTime() + DELETION_DELAY_DAYS * DAY_MS),
  });
  if (isNew) {
    await mailer
      .send({
        to: email,
        subject: `Your Weftline account will be deleted in ${DELETION_DELAY_DAYS} days`,
        heading: 'We got your deletion request',
        paragraphs: [
          `In ${DELETION_DELAY_DAYS} days we’ll permanently delete your account and its data, and ask the store to erase its records of you.`,
          'Changed your mind, or didn’t ask for this? In the app, open Account, then Delete account, and choose Keep my account.',
        ],
      })
      .catch(() => logger.warn(`The deletion email for user ${userId} failed`));
  }
  return {};
}

export async function handleCancelDeletion(
  { firestore }: ServerServices,
  userId: string,
): Promise<Record<string, never>> {
  await firestore.runTransaction(async transaction => {
    // The job's first step deletes this document.
    if (!(await transaction.get(firestore.doc(`users/${userId}`))).exists) {
      throw accountErrors.create('deletion_started', `Deletion of user ${userId} has started`);
    }
    transaction.delete(getRequestReference(firestore, userId));
  });
  return {};
}
