import { DAY_MS } from '../../../contracts/durations';
import {
  INVITATION_LIFETIME_DAYS,
  isInvitationPending,
  MAX_TEAM_SIZE,
  salonErrors,
  type Invitation,
} from '../../../contracts/salons';
import { tryConsumeRateLimit } from '../platform/rateLimit';
import type { Email } from '../services/Mailer';
import type { ServerServices } from '../services/ServerServices';
import { getMemberName, notifySalonUpdate } from './salonNotifications';
import { runSalonTransaction } from './SalonTransaction';

export const MAX_DAILY_INVITATION_COUNT = 50;

async function consumeInvitationLimit(services: ServerServices, userId: string): Promise<void> {
  const isAllowed = await tryConsumeRateLimit(services, {
    action: 'inviteMember',
    subject: userId,
    maxCount: MAX_DAILY_INVITATION_COUNT,
    windowMs: DAY_MS,
  });
  if (!isAllowed) {
    throw salonErrors.create('invitation_limit_reached', `User ${userId} reached the daily limit`);
  }
}

function createInvitation(
  { firestore }: ServerServices,
  userId: string,
  { email, inviteeId }: { email: string; inviteeId: string | undefined },
): Promise<Invitation> {
  return runSalonTransaction(firestore, async transaction => {
    const { user, salon } = await transaction.readOwnership(userId);
    const invitations = await transaction.readInvitations(salon.id);
    const pendingInvitations = invitations.filter(isInvitationPending);
    if (inviteeId && salon.memberIds.includes(inviteeId)) {
      throw salonErrors.create('already_member', `email belongs to a member of salon ${salon.id}`);
    }
    if (pendingInvitations.some(pending => pending.email === email)) {
      throw salonErrors.create('already_invited', `email is invited to salon ${salon.id}`);
    }
    if (salon.memberIds.length + pendingInvitations.length >= MAX_TEAM_SIZE) {
      throw salonErrors.create('team_full', `Salon ${salon.id} reached size ${MAX_TEAM_SIZE}`);
    }
    const invitation: Invitation = {
      id: firestore.collection('invitations').doc().id,
      salonId: salon.id,
      salonName: salon.name,
      userId,
      inviterName: getMemberName(user),
      email,
      expiresAt: Date.now() + INVITATION_LIFETIME_DAYS * DAY_MS,
    };
    transaction.setInvitation(invitation);
    return invitation;
  });
}

function createInvitationEmail({ email, salonName, inviterName }: Invitation): Email {
  return {
    to: email,
    subject: `Join ${salonName} on Weftline`,
    heading: 'You’re invited',
    paragraphs: [
      `${inviterName} invited you to the ${salonName} team. Teammates share clients, formulas and visit history.`,
      'Sign in to the Weftline app with this address, then open Account and Salon. You need Pro Access to accept, and you can apply in the app.',
      `The invitation is open for ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
    ],
  };
}

/** The response and the stored invitation are the same whether or not `email` has an account. */
export async function handleInviteMember(
  services: ServerServices,
  userId: string,
  { email }: { email: string },
): Promise<Record<string, never>> {
  const { firestore, mailer } = services;
  const [invitees] = await Promise.all([
    firestore.collection('users').where('email', '==', email).limit(1).get(),
    consumeInvitationLimit(services, userId),
  ]);
  const inviteeId = invitees.docs[0]?.id;
  const invitation = await createInvitation(services, userId, { email, inviteeId });
  try {
    await mailer.send(createInvitationEmail(invitation));
  } catch (error) {
    // Otherwise a retry would fail with `already_invited`.
    await firestore.doc(`invitations/${invitation.id}`).delete();
    throw error;
  }
  if (inviteeId) {
    await notifySalonUpdate(services, inviteeId, {
      title: `You’re invited to ${invitation.salonName}`,
      body: `${invitation.inviterName} asked you to join the team.`,
    });
  }
  return {};
}
