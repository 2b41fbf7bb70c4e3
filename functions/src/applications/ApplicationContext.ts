import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import {
  applicationSchema,
  type Application,
  type ApplicationStatus,
} from '../../../contracts/applications';
import { userSchema, type User } from '../../../contracts/users';
import { parseDocument } from '../platform/documents';
import type { ReviewDocument } from './reviewDocument';

/** An application and its user, as one transaction read them. */
export interface ApplicationContext {
  firestore: Firestore;
  transaction: Transaction;
  application: Application;
  user: User;
}

type ApplicationChanges = Partial<
  Pick<Application, 'evidence' | 'autoCheckResult' | 'isRevoked' | 'reviewerNote'>
> & { decidedAt?: Date | null };

export async function getApplication(
  firestore: Firestore,
  applicationId: string,
): Promise<Application> {
  const snapshot = await firestore.doc(`applications/${applicationId}`).get();
  return parseDocument(snapshot, applicationSchema);
}

/** Rejects with `not_found` after account deletion, so that no caller recreates a document. */
export async function loadContext(
  firestore: Firestore,
  transaction: Transaction,
  applicationId: string,
): Promise<ApplicationContext> {
  const application = parseDocument(
    await transaction.get(firestore.doc(`applications/${applicationId}`)),
    applicationSchema,
  );
  const user = parseDocument(
    await transaction.get(firestore.doc(`users/${application.userId}`)),
    userSchema,
  );
  return { firestore, transaction, application, user };
}

/** `historyEntry` is appended to the review document's `history` with the current time. */
export function updateReview(
  { firestore, transaction, application }: ApplicationContext,
  changes: Partial<ReviewDocument>,
  historyEntry?: string,
): void {
  transaction.update(firestore.doc(`reviewQueue/${application.id}`), {
    ...changes,
    ...(historyEntry && {
      history: FieldValue.arrayUnion(`${new Date().toUTCString()}: ${historyEntry}`),
    }),
  });
}

/** Writes `status` to the application, its review document and its user. */
export function changeStatus(
  context: ApplicationContext,
  status: ApplicationStatus,
  changes: ApplicationChanges,
): void {
  const { firestore, transaction, application, user } = context;
  transaction.update(firestore.doc(`applications/${application.id}`), { ...changes, status });
  transaction.update(firestore.doc(`users/${user.id}`), { proStatus: status });
  updateReview(context, { status: changes.isRevoked ? 'revoked' : status });
}
