import { createProUser, listUserDocuments } from '../support/backend';
import { launchPhone } from '../support/phone';

test('requesting deletion from the Account screen records a request', async () => {
  const user = await createProUser();
  const phone = await launchPhone(user);

  await phone.openTab('Account');
  await phone.press('Delete account');
  await phone.press('Request deletion');
  await phone.press('Delete my account');

  expect(await phone.screen.findByText(/^We’ll delete your account on/)).toBeOnTheScreen();
  expect(await listUserDocuments('deletionRequests', user.id)).toMatchObject([
    { status: 'requested' },
  ]);
});
