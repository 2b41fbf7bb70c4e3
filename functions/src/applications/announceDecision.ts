import { hasProAccess, type User } from '../../../contracts/users';
import { notifyUser } from '../notifications/notifyUser';
import { getUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';
import type { Decision } from './reviewDocument';
import type { Announcement } from './tasks';

interface DecisionText {
  title: string;
  body: string;
  nextStep: string;
}

function getDecisionText(decision: Decision, user: User): DecisionText {
  switch (decision) {
    case 'approved':
      return {
        title: 'Pro Access approved',
        body: hasProAccess(user)
          ? 'Your pro prices now show on every product.'
          : 'Your pro prices will show as soon as your account is set up.',
        nextStep: 'Open Weftline to place your first order.',
      };
    case 'needs_info':
      return {
        title: 'We need a little more',
        body: 'Our team has a question about your Pro Access application.',
        nextStep: 'To answer, open Weftline and go to Account, then Pro Access.',
      };
    case 'rejected':
      return {
        title: 'Pro Access wasn’t approved',
        body: 'We couldn’t approve your application this time.',
        nextStep: 'You’re welcome to apply again in Weftline, from Account.',
      };
    case 'revoked':
      return {
        title: 'Your Pro Access has ended',
        body: 'Your account no longer has pro prices.',
        nextStep: 'You’re welcome to apply again in Weftline, from Account.',
      };
  }
}

/** A retry with the same `taskId` writes no second notification. */
export async function announceDecision(
  services: ServerServices,
  userId: string,
  taskId: string,
  { decision, note, decidedAt }: Announcement,
): Promise<void> {
  const user = await getUser(services.firestore, userId);
  const { title, body, nextStep } = getDecisionText(decision, user);
  await notifyUser(services, {
    id: `application-${taskId}`,
    userId,
    kind: decision === 'approved' ? 'pro_approved' : 'pro_update',
    orderId: null,
    title,
    body,
    createdAt: decidedAt,
  });
  await services.mailer.send({
    to: user.email,
    subject: title,
    heading: title,
    paragraphs: [body, ...(note ? [`From our team:\n${note}`] : []), nextStep],
  });
}
