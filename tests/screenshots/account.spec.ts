import { inviteToSalon, joinSalon } from '../../dev/seed/joinSalon';
import { createDevServices } from '../../dev/functions/createDevServices';
import { createEmail, createProUser, createUser } from '../support/backend';
import { expectText, openApp, openTab, press, test } from '../support/browser';
import { capture } from '../support/capture';

const services = createDevServices();

async function createTeam() {
  const owner = await createProUser({ displayName: 'Demo Owner', role: 'salon_owner' });
  const member = await createProUser({
    displayName: 'Demo Teammate With a Very Long Double-Barreled Name',
    salonName: 'Demo Studio',
  });
  await joinSalon(services, owner, member);
  return { owner, member };
}

async function openAccount(page, user) {
  await openApp(page, user);
  await openTab(page, 'Account');
}

test('a guest’s account', async ({ page }) => {
  await openApp(page);
  await press(page, 'Browse as guest');
  await openTab(page, 'Account');
  await capture(page, 'account-guest');

  await press(page, /^Your data/);
  await capture(page, 'account-privacy');
});

test('profile and deletion', async ({ page }) => {
  const { owner } = await createTeam();
  await openAccount(page, owner);
  await expectText(page, 'Demo Salon');
  await capture(page, 'account');

  await press(page, /^Profile/);
  await capture(page, 'account-profile');
  await page.getByLabel('Your name').fill(' ');
  await press(page, 'Save');
  await press(page, 'Back');
  await capture(page, 'account-profile-discard');
  await press(page, 'Discard');

  await press(page, 'Delete account');
  await expectText(page, 'What stays');
  await capture(page, 'account-delete');
  await press(page, 'Request deletion');
  await capture(page, 'account-delete-confirm');
  await press(page, 'Delete my account');
  await expectText(page, 'Keep my account');
  await press(page, 'Back');
  await capture(page, 'account-deletion-notice');
  await press(page, 'View request');
  await capture(page, 'account-delete-requested');
});

test('an owner’s salon', async ({ page }) => {
  const { owner, member } = await createTeam();
  await inviteToSalon(services, owner, createEmail());
  await openAccount(page, owner);
  await press(page, /^Salon/);
  await expectText(page, member.email);
  await capture(page, 'salon-owner');

  await press(page, /^Manage/);
  await capture(page, 'salon-member');
  await press(page, 'Remove from team');
  await capture(page, 'salon-member-remove');
  await press(page, 'Not now');
  await press(page, 'Back');

  await press(page, 'Rename');
  await capture(page, 'salon-rename');
  await press(page, 'Back');

  await press(page, 'Invite a teammate');
  await page.getByLabel('Their email address').fill(member.email);
  await press(page, 'Send invitation');
  await expectText(page, 'already on your team');
  await capture(page, 'salon-invite-refused');
});

test('a teammate’s salon', async ({ page }) => {
  const { member } = await createTeam();
  await openAccount(page, member);
  await press(page, /^Salon/);
  await expectText(page, 'Demo Studio');
  await capture(page, 'salon-teammate');
});

test('an approved invitee', async ({ page }) => {
  const invitee = await createProUser({ salonName: 'Demo Studio' });
  await inviteToSalon(services, (await createTeam()).owner, invitee.email);
  await openAccount(page, invitee);
  await expectText(page, '1 invitation');
  await capture(page, 'account-invited');

  await press(page, /^Salon/);
  await expectText(page, '(you)');
  await capture(page, 'salon-invited');
  await press(page, /^Accept/);
  await capture(page, 'salon-accept');
});

test('a user without Pro Access', async ({ page }) => {
  const user = await createUser({ displayName: '' });
  await openAccount(page, user);
  await capture(page, 'account-new');

  await press(page, /^Salon/);
  await capture(page, 'salon-locked');

  await inviteToSalon(services, await createProUser(), user.email);
  await expectText(page, 'A team is waiting for you');
  await capture(page, 'salon-locked-invited');
});

test('a salon while offline', async ({ page }) => {
  await openAccount(page, await createProUser());
  await expectText(page, 'Demo Salon');
  await page.context().setOffline(true);
  await press(page, /^Salon/);
  await expectText(page, 'You’re offline');
  await capture(page, 'salon-offline');
});
