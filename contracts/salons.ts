import { z } from 'zod';
import { defineCallable } from './callable';
import { emailSchema, emptySchema, idSchema, nameSchema, timestampSchema } from './common';
import { defineErrors } from './errors';

export const MAX_SALON_NAME_LENGTH = 80;

/** Counts members and pending invitations together, so that every invitee can accept. */
export const MAX_TEAM_SIZE = 30;

export const INVITATION_LIFETIME_DAYS = 14;

/** `salons/{id}`. `memberIds` alone decides who acts for the salon. */
export const salonSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_SALON_NAME_LENGTH),
  ownerUserId: idSchema,
  memberIds: z.array(idSchema),
});
export type Salon = z.infer<typeof salonSchema>;

/** `invitations/{id}`. It exists only while it is pending. */
export const invitationSchema = z.object({
  id: idSchema,
  salonId: idSchema,
  salonName: z.string(),
  /** The inviter. */
  userId: idSchema,
  inviterName: z.string(),
  /** The invitee, who may have no account. */
  email: z.string(),
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** The TTL policy can take a day to delete an expired invitation. */
export function isInvitationPending(invitation: Invitation): boolean {
  return invitation.expiresAt > Date.now();
}

export const salonErrors = defineErrors({
  not_salon_owner: 'Only the salon’s owner can do this.',
  already_member: 'That person is already on your team.',
  already_invited: 'You’ve already invited that address.',
  team_full: `A team holds up to ${MAX_TEAM_SIZE} people, counting invitations. Remove someone or cancel an invitation first.`,
  invitation_limit_reached: 'You’ve reached today’s invitation limit. Try again tomorrow.',
  invitation_unavailable: 'That invitation is no longer open. Ask the owner for a new one.',
  not_member: 'That person is no longer on your team.',
  member_not_approved: 'That teammate needs Pro Access before they can own the salon.',
  transfer_required: 'You own a salon with a team. Make a teammate its owner first.',
});

const teamMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
  hasProAccess: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

/** Users cannot read each other's documents, so the server supplies the members' names. */
export const getTeam = defineCallable({
  name: 'getTeam',
  request: emptySchema,
  response: z.object({
    members: z.array(teamMemberSchema),
    /** The caller's salons other than the current one. The caller is their only member. */
    otherSalons: z.array(salonSchema.pick({ id: true, name: true })),
  }),
});
export type Team = z.infer<typeof getTeam.response>;

export const renameSalon = defineCallable({
  name: 'renameSalon',
  request: z.object({
    name: nameSchema
      .min(1, 'Enter a name for your salon.')
      .max(MAX_SALON_NAME_LENGTH, `Use up to ${MAX_SALON_NAME_LENGTH} characters.`),
  }),
  response: emptySchema,
});

export const inviteMember = defineCallable({
  name: 'inviteMember',
  request: z.object({ email: emailSchema }),
  response: emptySchema,
});

export const cancelInvitation = defineCallable({
  name: 'cancelInvitation',
  request: z.object({ invitationId: idSchema }),
  response: emptySchema,
});

export const acceptInvitation = defineCallable({
  name: 'acceptInvitation',
  request: z.object({ invitationId: idSchema }),
  response: emptySchema,
});

export const declineInvitation = defineCallable({
  name: 'declineInvitation',
  request: z.object({ invitationId: idSchema }),
  response: emptySchema,
});

export const removeMember = defineCallable({
  name: 'removeMember',
  request: z.object({ memberId: idSchema }),
  response: emptySchema,
});

export const transferOwnership = defineCallable({
  name: 'transferOwnership',
  request: z.object({ memberId: idSchema }),
  response: emptySchema,
});

export const leaveSalon = defineCallable({
  name: 'leaveSalon',
  request: emptySchema,
  response: emptySchema,
});

/** Makes one of `otherSalons` the current salon. A user has several after inheriting a team's. */
export const switchSalon = defineCallable({
  name: 'switchSalon',
  request: z.object({ salonId: idSchema }),
  response: emptySchema,
});
