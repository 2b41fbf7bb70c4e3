import type { User } from '../../contracts/users';
import { handleAcceptInvitation } from '../../functions/src/salons/invitationHandlers';
import { handleInviteMember } from '../../functions/src/salons/sendInvitation';
import type { ServerServices } from '../../functions/src/services/ServerServices';

/** Invites `email` to the salon of `owner`, and returns the invitation's ID. */
export async function inviteToSalon(
  services: ServerServices,
  owner: User,
  email: string,
): Promise<string> {
  await handleInviteMember(services, owner.id, { email });
  const invitations = await services.firestore
    .collection('invitations')
    .where('userId', '==', owner.id)
    .where('email', '==', email)
    .get();
  const [invitation] = invitations.docs;
  if (!invitation) {
    throw new Error(`User ${owner.id} has no invitation for email`);
  }
  return invitation.id;
}

/** Adds `member` to the salon of `owner` through an invitation, as the app does. */
export async function joinSalon(
  services: ServerServices,
  owner: User,
  member: User,
): Promise<void> {
  const invitationId = await inviteToSalon(services, owner, member.email);
  await handleAcceptInvitation(services, member.id, { invitationId });
}
