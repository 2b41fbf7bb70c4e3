import { isInvitationPending, salonErrors, type Invitation } from '../../../contracts/salons';
import { hasProAccess } from '../../../contracts/users';
import { getUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';
import { getMemberName, notifyMemberLeft, notifySalonUpdate } from './salonNotifications';
import { runSalonTransaction, type SalonTransaction } from './SalonTransaction';

interface InvitationRequest {
  invitationId: string;
}

/** An invitation that fails `isForCaller` gives the same error as one that does not exist. */
async function readPendingInvitation(
  transaction: SalonTransaction,
  invitationId: string,
  isForCaller: (invitation: Invitation) => boolean,
): Promise<Invitation> {
  const invitation = await transaction.readInvitation(invitationId);
  if (!invitation || !isForCaller(invitation) || !isInvitationPending(invitation)) {
    throw salonErrors.create('invitation_unavailable', `Invitation ${invitationId} is not pending`);
  }
  return invitation;
}

export async function handleCancelInvitation(
  { firestore }: ServerServices,
  userId: string,
  { invitationId }: InvitationRequest,
): Promise<Record<string, never>> {
  await runSalonTransaction(firestore, async transaction => {
    const { salon } = await transaction.readOwnership(userId);
    const invitation = await readPendingInvitation(
      transaction,
      invitationId,
      ({ salonId }) => salonId === salon.id,
    );
    transaction.deleteInvitations([invitation]);
  });
  return {};
}

/** Needs no Pro Access. The owner is not notified, which would reveal that the account exists. */
export async function handleDeclineInvitation(
  { firestore }: ServerServices,
  userId: string,
  { invitationId }: InvitationRequest,
): Promise<Record<string, never>> {
  const user = await getUser(firestore, userId);
  await runSalonTransaction(firestore, async transaction => {
    const invitation = await readPendingInvitation(
      transaction,
      invitationId,
      ({ email }) => email === user.email,
    );
    transaction.deleteInvitations([invitation]);
  });
  return {};
}

export async function handleAcceptInvitation(
  services: ServerServices,
  userId: string,
  { invitationId }: InvitationRequest,
): Promise<Record<string, never>> {
  const change = await runSalonTransaction(services.firestore, async transaction => {
    const { user, salon: previousSalon } = await transaction.readMembership(userId);
    const invitation = await readPendingInvitation(
      transaction,
      invitationId,
      ({ email }) => email === user.email,
    );
    const salon = await transaction.readSalon(invitation.salonId);
    const owner = await transaction.readUser(salon.ownerUserId);
    if (!owner || !hasProAccess(owner)) {
      throw salonErrors.create('invitation_unavailable', `Salon ${salon.id} has no approved owner`);
    }

    if (previousSalon.ownerUserId !== userId) {
      transaction.removeMember(previousSalon.id, userId);
      transaction.updateUser(userId, { salonId: salon.id });
    } else if (previousSalon.memberIds.length === 1) {
      // Nobody may join a salon while its owner works in another.
      transaction.deleteInvitations(await transaction.readInvitations(previousSalon.id));
      transaction.updateUser(userId, { salonId: salon.id, ownSalonId: previousSalon.id });
    } else {
      throw salonErrors.create('transfer_required', `Salon ${previousSalon.id} has other members`);
    }
    transaction.addMember(salon.id, userId);
    transaction.deleteInvitations([invitation]);
    return { user, salon, previousSalon };
  });

  await notifySalonUpdate(services, change.salon.ownerUserId, {
    title: `${getMemberName(change.user)} joined your team`,
    body: `They can now see and edit the clients of ${change.salon.name}.`,
  });
  if (change.previousSalon.ownerUserId !== userId) {
    await notifyMemberLeft(services, change.previousSalon, change.user);
  }
  return {};
}
