import { MAX_SALON_NAME_LENGTH } from '../../../contracts/salons';
import { createOwnSalon } from '../salons/createOwnSalon';
import { changeStatus, type ApplicationContext } from './ApplicationContext';
import type { Decision } from './reviewDocument';
import { enqueueTask } from './tasks';

function setUpProfessional({
  firestore,
  transaction,
  application,
  user,
}: ApplicationContext): void {
  const { role, country, applicantName, businessName } = application;
  transaction.update(firestore.doc(`users/${user.id}`), {
    role,
    country,
    displayName: user.displayName || applicantName,
  });
  if (user.ownSalonId === null) {
    const salonName = businessName ?? `${applicantName}’s studio`;
    createOwnSalon(firestore, transaction, user.id, salonName.slice(0, MAX_SALON_NAME_LENGTH));
  }
}

/** Applies `decision` to the application and its user, and queues its notification and email. */
export function recordDecision(
  context: ApplicationContext,
  decision: Decision,
  note: string | null,
): void {
  const { firestore, transaction, user } = context;
  const isRevoked = decision === 'revoked';
  const decidedAt = new Date();
  changeStatus(context, isRevoked ? 'rejected' : decision, {
    isRevoked,
    reviewerNote: note,
    decidedAt,
  });
  if (decision === 'approved') {
    setUpProfessional(context);
  }
  if (isRevoked) {
    transaction.update(firestore.doc(`users/${user.id}`), { role: 'none', storeCustomerId: null });
  }
  enqueueTask(context, user.id, {
    kind: 'announceDecision',
    decision,
    note,
    decidedAt: decidedAt.getTime(),
  });
}
