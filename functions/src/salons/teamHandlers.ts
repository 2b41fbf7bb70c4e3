import { commonErrors } from '../../../contracts/errors';
import { salonErrors } from '../../../contracts/salons';
import { hasProAccess } from '../../../contracts/users';
import type { ServerServices } from '../services/ServerServices';
import { notifyMemberLeft, notifyNewOwner, notifySalonUpdate } from './salonNotifications';
import { runSalonTransaction } from './SalonTransaction';

export async function handleRenameSalon(
  { firestore }: ServerServices,
  userId: string,
  { name }: { name: string },
): Promise<Record<string, never>> {
  await runSalonTransaction(firestore, async transaction => {
    const { salon } = await transaction.readOwnership(userId);
    const invitations = await transaction.readInvitations(salon.id);
    transaction.updateSalon(salon.id, { name });
    for (const invitation of invitations) {
      transaction.setInvitation({ ...invitation, salonName: name });
    }
  });
  return {};
}

export async function handleRemoveMember(
  services: ServerServices,
  userId: string,
  { memberId }: { memberId: string },
): Promise<Record<string, never>> {
  const salonName = await runSalonTransaction(services.firestore, async transaction => {
    const { salon } = await transaction.readOwnership(userId);
    const teammate = await transaction.readTeammate(salon, memberId);
    transaction.removeMember(salon.id, memberId);
    transaction.updateUser(memberId, { salonId: teammate.ownSalonId });
    return salon.name;
  });
  await notifySalonUpdate(services, memberId, {
    title: `You’re no longer on the ${salonName} team`,
    body: 'You’re back in your own salon, with your own clients.',
  });
  return {};
}

export async function handleTransferOwnership(
  services: ServerServices,
  userId: string,
  { memberId }: { memberId: string },
): Promise<Record<string, never>> {
  const transferredSalon = await runSalonTransaction(services.firestore, async transaction => {
    const { user, salon } = await transaction.readOwnership(userId);
    if (!hasProAccess(await transaction.readTeammate(salon, memberId))) {
      throw salonErrors.create('member_not_approved', `User ${memberId} has no Pro Access`);
    }
    transaction.updateSalon(salon.id, { ownerUserId: memberId });
    if (user.ownSalonId === salon.id) {
      // The former owner needs a salon to return to on leaving the team.
      transaction.updateUser(userId, { ownSalonId: transaction.createSalon(userId) });
    }
    return salon;
  });
  await notifyNewOwner(services, transferredSalon, memberId);
  return {};
}

export async function handleLeaveSalon(
  services: ServerServices,
  userId: string,
): Promise<Record<string, never>> {
  const membership = await runSalonTransaction(services.firestore, async transaction => {
    const { user, salon } = await transaction.readMembership(userId);
    if (salon.ownerUserId === userId) {
      throw salonErrors.create('transfer_required', `User ${userId} owns salon ${salon.id}`);
    }
    transaction.removeMember(salon.id, userId);
    transaction.updateUser(userId, { salonId: user.ownSalonId });
    return { user, salon };
  });
  await notifyMemberLeft(services, membership.salon, membership.user);
  return {};
}

export async function handleSwitchSalon(
  { firestore }: ServerServices,
  userId: string,
  { salonId }: { salonId: string },
): Promise<Record<string, never>> {
  await runSalonTransaction(firestore, async transaction => {
    const { salon } = await transaction.readOwnership(userId);
    if (salon.memberIds.length > 1) {
      throw salonErrors.create('transfer_required', `Salon ${salon.id} has other members`);
    }
    if ((await transaction.readSalon(salonId)).ownerUserId !== userId) {
      throw commonErrors.create('forbidden', `User ${userId} does not own salon ${salonId}`);
    }
    transaction.deleteInvitations(await transaction.readInvitations(salon.id));
    transaction.updateUser(userId, { salonId, ownSalonId: salonId });
  });
  return {};
}
