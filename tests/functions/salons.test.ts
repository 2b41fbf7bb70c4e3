import { getTeam, MAX_TEAM_SIZE, renameSalon } from '../../contracts/salons';
import { inviteToSalon, joinSalon } from '../../dev/seed/joinSalon';
import { getUser } from '../../functions/src/platform/users';
import { handleGetTeam } from '../../functions/src/salons/getTeam';
import {
  handleAcceptInvitation,
  handleCancelInvitation,
  handleDeclineInvitation,
} from '../../functions/src/salons/invitationHandlers';
import {
  handleInviteMember,
  MAX_DAILY_INVITATION_COUNT,
} from '../../functions/src/salons/sendInvitation';
import {
  handleLeaveSalon,
  handleRemoveMember,
  handleRenameSalon,
  handleSwitchSalon,
  handleTransferOwnership,
} from '../../functions/src/salons/teamHandlers';
import {
  addFault,
  createEmail,
  createProUser,
  createUser,
  firestore,
  listEmails,
  listUserDocuments,
} from '../support/backend';
import { callAs } from '../support/callAs';
import { services } from '../support/server';

let owner;
let colleague;

beforeEach(async () => {
  [owner, colleague] = await Promise.all([
    createProUser({ displayName: 'Demo Owner' }),
    createProUser({ displayName: 'Demo Colleague', salonName: 'Demo Studio' }),
  ]);
});

async function getSalon(salonId) {
  return (await firestore.doc(`salons/${salonId}`).get()).data();
}

async function listInvitations(salonId) {
  const snapshot = await firestore.collection('invitations').where('salonId', '==', salonId).get();
  return snapshot.docs.map(document => document.data());
}

function revokeProAccess(user) {
  return firestore.doc(`users/${user.id}`).update({ proStatus: 'rejected', storeCustomerId: null });
}

function expectRejection(promise, code) {
  return expect(promise).rejects.toMatchObject({ code });
}

async function expectNotification(user, title) {
  expect(await listUserDocuments('notifications', user.id)).toContainEqual(
    expect.objectContaining({ kind: 'salon_update', title }),
  );
}

describe('renameSalon', () => {
  it('saves the name without surplus whitespace', async () => {
    await callAs(owner, renameSalon, { name: '  Demo \n Atelier ' });

    expect((await getSalon(owner.salonId)).name).toBe('Demo Atelier');
  });

  it('refuses a blank name', () =>
    expectRejection(callAs(owner, renameSalon, { name: ' ' }), 'invalid_request'));

  it('updates pending invitations', async () => {
    await inviteToSalon(services, owner, createEmail());
    await handleRenameSalon(services, owner.id, { name: 'Demo Atelier' });

    expect(await listInvitations(owner.salonId)).toMatchObject([{ salonName: 'Demo Atelier' }]);
  });
});

describe('inviteMember', () => {
  it('emails an address that has no account', async () => {
    const email = createEmail();
    await handleInviteMember(services, owner.id, { email });

    expect(await listEmails(email)).toMatchObject([{ subject: 'Join Demo Salon on Weftline' }]);
  });

  it('notifies an invitee who has an account', async () => {
    await handleInviteMember(services, owner.id, { email: colleague.email });

    await expectNotification(colleague, 'You’re invited to Demo Salon');
  });

  it('stores nothing that reveals whether the address has an account', async () => {
    await handleInviteMember(services, owner.id, { email: colleague.email });
    await handleInviteMember(services, owner.id, { email: createEmail() });

    const [first, second] = await listInvitations(owner.salonId);
    expect(first).toEqual({ ...second, email: first.email, expiresAt: first.expiresAt });
  });

  it('refuses a member’s address', () =>
    expectRejection(inviteToSalon(services, owner, owner.email), 'already_member'));

  it('refuses an address with a pending invitation', async () => {
    await inviteToSalon(services, owner, colleague.email);

    await expectRejection(inviteToSalon(services, owner, colleague.email), 'already_invited');
  });

  it('counts pending invitations toward the team size', async () => {
    const memberIds = Array.from({ length: MAX_TEAM_SIZE - 2 }, (_, index) => `member${index}`);
    await firestore.doc(`salons/${owner.salonId}`).update({ memberIds: [owner.id, ...memberIds] });
    await inviteToSalon(services, owner, createEmail());

    await expectRejection(inviteToSalon(services, owner, createEmail()), 'team_full');
  });

  it('refuses an attempt above the daily limit', async () => {
    for (let index = 0; index < MAX_DAILY_INVITATION_COUNT; index++) {
      await expectRejection(inviteToSalon(services, owner, owner.email), 'already_member');
    }

    await expectRejection(
      inviteToSalon(services, owner, createEmail()),
      'invitation_limit_reached',
    );
  });

  it('keeps no invitation when the email fails', async () => {
    const email = createEmail();
    await addFault({ service: 'smtp', mode: 'error', match: [email], remainingCount: 1 });

    await expectRejection(inviteToSalon(services, owner, email), 'email_unavailable');
    expect(await listInvitations(owner.salonId)).toEqual([]);
  });
});

describe('a pending invitation', () => {
  let request;

  beforeEach(async () => {
    request = { invitationId: await inviteToSalon(services, owner, colleague.email) };
  });

  function acceptAs(user) {
    return handleAcceptInvitation(services, user.id, request);
  }

  it('moves the invitee to the team when accepted', async () => {
    await acceptAs(colleague);

    expect((await getSalon(owner.salonId)).memberIds).toEqual([owner.id, colleague.id]);
    expect(await getUser(firestore, colleague.id)).toMatchObject({
      salonId: owner.salonId,
      ownSalonId: colleague.salonId,
    });
  });

  it('notifies the owner when accepted', async () => {
    await acceptAs(colleague);

    await expectNotification(owner, 'Demo Colleague joined your team');
  });

  it('cancels the invitations that the invitee sent when accepted', async () => {
    await inviteToSalon(services, colleague, createEmail());
    await acceptAs(colleague);

    expect(await listInvitations(colleague.salonId)).toEqual([]);
  });

  it('takes the invitee out of their previous team when accepted', async () => {
    const previousOwner = await createProUser();
    await joinSalon(services, previousOwner, colleague);
    await acceptAs(colleague);

    expect((await getSalon(previousOwner.salonId)).memberIds).toEqual([previousOwner.id]);
  });

  it('cannot be accepted twice', async () => {
    await acceptAs(colleague);

    await expectRejection(acceptAs(colleague), 'invitation_unavailable');
  });

  it('cannot be accepted by another user', async () => {
    await expectRejection(acceptAs(await createProUser()), 'invitation_unavailable');
  });

  it('cannot be accepted without Pro Access', async () => {
    await revokeProAccess(colleague);

    await expectRejection(acceptAs(colleague), 'pro_access_required');
  });

  it('cannot be accepted by the owner of a team', async () => {
    await joinSalon(services, colleague, await createProUser());

    await expectRejection(acceptAs(colleague), 'transfer_required');
  });

  it('cannot be accepted after it expires', async () => {
    await firestore.doc(`invitations/${request.invitationId}`).update({ expiresAt: new Date() });

    await expectRejection(acceptAs(colleague), 'invitation_unavailable');
  });

  it('cannot be accepted after the inviter is revoked', async () => {
    await revokeProAccess(owner);

    await expectRejection(acceptAs(colleague), 'invitation_unavailable');
  });

  it('is deleted when the owner cancels it', async () => {
    await handleCancelInvitation(services, owner.id, request);

    expect(await listInvitations(owner.salonId)).toEqual([]);
  });

  it('cannot be canceled by another salon’s owner', () =>
    expectRejection(
      handleCancelInvitation(services, colleague.id, request),
      'invitation_unavailable',
    ));

  it('is deleted when the invitee declines it', async () => {
    await handleDeclineInvitation(services, colleague.id, request);

    expect(await listInvitations(owner.salonId)).toEqual([]);
  });

  it('cannot be declined by another user', async () => {
    const { id } = await createUser();

    await expectRejection(handleDeclineInvitation(services, id, request), 'invitation_unavailable');
  });

  it('lets only one of two owners join the other at the same time', async () => {
    const invitationId = await inviteToSalon(services, colleague, owner.email);

    const results = await Promise.allSettled([
      acceptAs(colleague),
      handleAcceptInvitation(services, owner.id, { invitationId }),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a team', () => {
  beforeEach(() => joinSalon(services, owner, colleague));

  function transferToColleague() {
    return handleTransferOwnership(services, owner.id, { memberId: colleague.id });
  }

  const ownerActions = Object.entries({
    renameSalon: userId => handleRenameSalon(services, userId, { name: 'Demo Atelier' }),
    inviteMember: userId => handleInviteMember(services, userId, { email: createEmail() }),
    cancelInvitation: userId => handleCancelInvitation(services, userId, { invitationId: 'any' }),
    removeMember: userId => handleRemoveMember(services, userId, { memberId: colleague.id }),
    transferOwnership: userId =>
      handleTransferOwnership(services, userId, { memberId: colleague.id }),
  });

  it.each(ownerActions)('refuses %s from a member', (_name, runAction) =>
    expectRejection(runAction(colleague.id), 'not_salon_owner'),
  );

  it.each(ownerActions)('refuses %s from a revoked owner', async (_name, runAction) => {
    await revokeProAccess(owner);

    await expectRejection(runAction(owner.id), 'pro_access_required');
  });

  it('lists its members to a member', async () => {
    expect((await callAs(colleague, getTeam, {})).members).toEqual([
      { id: owner.id, displayName: 'Demo Owner', email: owner.email, hasProAccess: true },
      {
        id: colleague.id,
        displayName: 'Demo Colleague',
        email: colleague.email,
        hasProAccess: true,
      },
    ]);
  });

  it('does not list its members to a revoked member', async () => {
    await revokeProAccess(colleague);

    await expectRejection(handleGetTeam(services, colleague.id), 'pro_access_required');
  });

  it.each([
    ['leaves', () => handleLeaveSalon(services, colleague.id)],
    ['is removed', () => handleRemoveMember(services, owner.id, { memberId: colleague.id })],
  ])('returns a member who %s to their own salon', async (_name, endMembership) => {
    await endMembership();

    expect((await getSalon(owner.salonId)).memberIds).toEqual([owner.id]);
    expect((await getUser(firestore, colleague.id)).salonId).toBe(colleague.salonId);
  });

  it('notifies a removed member', async () => {
    await handleRemoveMember(services, owner.id, { memberId: colleague.id });

    await expectNotification(colleague, 'You’re no longer on the Demo Salon team');
  });

  it('does not let its owner leave', () =>
    expectRejection(handleLeaveSalon(services, owner.id), 'transfer_required'));

  it('does not let its owner be removed', () =>
    expectRejection(handleRemoveMember(services, owner.id, { memberId: owner.id }), 'not_member'));

  it('cannot be transferred to someone outside it', async () => {
    const { id: memberId } = await createProUser();

    await expectRejection(handleTransferOwnership(services, owner.id, { memberId }), 'not_member');
  });

  it('cannot be transferred to a revoked member', async () => {
    await revokeProAccess(colleague);

    await expectRejection(transferToColleague(), 'member_not_approved');
  });

  it('keeps its former owner as a member after a transfer', async () => {
    await transferToColleague();

    expect(await getSalon(owner.salonId)).toMatchObject({
      ownerUserId: colleague.id,
      memberIds: [owner.id, colleague.id],
    });
  });

  it.each([
    ['leaves', () => handleLeaveSalon(services, owner.id)],
    ['is removed', () => handleRemoveMember(services, colleague.id, { memberId: owner.id })],
  ])('gives a former owner who %s a salon of their own', async (_name, endMembership) => {
    await transferToColleague();
    await endMembership();

    const { salonId, ownSalonId } = await getUser(firestore, owner.id);
    expect(salonId).toBe(ownSalonId);
    expect(await getSalon(salonId)).toMatchObject({ ownerUserId: owner.id, memberIds: [owner.id] });
  });

  it('lets a new owner who is left alone switch to their earlier salon', async () => {
    await transferToColleague();
    await handleLeaveSalon(services, owner.id);
    await handleSwitchSalon(services, colleague.id, { salonId: colleague.salonId });

    expect((await getUser(firestore, colleague.id)).salonId).toBe(colleague.salonId);
    expect((await handleGetTeam(services, colleague.id)).otherSalons).toEqual([
      { id: owner.salonId, name: 'Demo Salon' },
    ]);
  });

  it('does not let its owner switch to another salon', async () => {
    await transferToColleague();

    await expectRejection(
      handleSwitchSalon(services, colleague.id, { salonId: colleague.salonId }),
      'transfer_required',
    );
  });
});

it('refuses a switch to someone else’s salon', () =>
  expectRejection(
    handleSwitchSalon(services, owner.id, { salonId: colleague.salonId }),
    'forbidden',
  ));

it('refuses a guest', () => expectRejection(callAs(null, getTeam, {}), 'unauthenticated'));
