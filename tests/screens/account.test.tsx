import { waitFor } from '@testing-library/react-native';
import { requestDeletion } from '../../contracts/account';
import { inviteMember, removeMember } from '../../contracts/salons';
import {
  createEmail,
  createProUser,
  createUser,
  firestore,
  listUserDocuments,
} from '../support/backend';
import { callAs } from '../support/callAs';
import { createEntry, createTeammate } from '../support/clients';
import { launchPhone } from '../support/phone';

async function openAccount(user) {
  const phone = await launchPhone(user);
  await phone.openTab('Account');
  return phone;
}

async function openSalon(user) {
  const phone = await openAccount(user);
  await phone.press(/^Salon/);
  return phone;
}

test('a saved name shows on the Account tab', async () => {
  const phone = await openAccount(await createUser({ displayName: '' }));

  await phone.press(/^Profile/);
  await phone.type('Your name', ' Demo  Colorist ');
  await phone.press('Save');

  expect(await phone.screen.findByText('Demo Colorist')).toBeOnTheScreen();
});

test('an invited address is listed on the Salon screen', async () => {
  const email = createEmail();
  const phone = await openSalon(await createProUser());

  await phone.press('Invite a teammate');
  await phone.type('Their email address', ` ${email.toUpperCase()}`);
  await phone.press('Send invitation');

  expect(await phone.screen.findByText(email)).toBeOnTheScreen();
});

test('accepting an invitation offers to copy the invitee’s clients', async () => {
  const invitee = await createProUser({ salonName: 'Demo Studio' });
  await createEntry(invitee, 'client');
  await callAs(await createProUser(), inviteMember, { email: invitee.email });
  const phone = await openSalon(invitee);

  await phone.press('Accept Demo Salon');
  await phone.press('Join team');

  expect(await phone.screen.findByText('Copy 1 client')).toBeOnTheScreen();
});

test('a removed member’s open Salon screen changes to their own salon', async () => {
  const owner = await createProUser();
  const member = await createTeammate(owner);
  const phone = await openSalon(member);
  await phone.screen.findByText(owner.email);

  await callAs(owner, removeMember, { memberId: member.id });

  expect(await phone.screen.findByText(/^It’s just you so far/)).toBeOnTheScreen();
  expect(phone.screen.queryByText(owner.email)).toBeNull();
});

test('signing out with an unsynced client edit asks first', async () => {
  const phone = await launchPhone(await createProUser());
  await phone.openTab('Clients');
  await phone.press('Add a client');
  phone.setOnline(false);
  await phone.type('Name', 'Demo Client');
  await phone.press('Save client');
  await phone.screen.findByRole('tab', { name: 'Visits' });
  await phone.press('Back');

  await phone.openTab('Account');
  await phone.press('Sign out');

  expect(await phone.screen.findByText('1 client edit hasn’t synced')).toBeOnTheScreen();
});

test('keeping the account cancels its deletion', async () => {
  const user = await createUser();
  await callAs(user, requestDeletion, {});
  const phone = await openAccount(user);

  await phone.press('View request');
  await phone.press('Keep my account');

  expect(await phone.screen.findByText('Delete your account?')).toBeOnTheScreen();
  expect(await listUserDocuments('deletionRequests', user.id)).toEqual([]);
});

test('a deleted account leaves nothing on the phone', async () => {
  const user = await createUser();
  const phone = await launchPhone(user);
  await phone.press('Balayage');
  await phone.press(/^Add to bag/);
  await phone.screen.findAllByLabelText('Bag, 1 item');

  await firestore.doc(`users/${user.id}`).delete();

  await waitFor(() => expect([...phone.storage.entries.keys()].join()).not.toContain(user.id));
});

test('a phone is signed out when its user document is deleted', async () => {
  const user = await createUser();
  const phone = await openAccount(user);
  await phone.screen.findByText(user.email);

  await firestore.doc(`users/${user.id}`).delete();

  expect(await phone.screen.findByText('Browse as guest')).toBeOnTheScreen();
  expect(phone.firebase.auth.currentUser).toBeNull();
});
