import { createProUser, waitUntil } from '../support/backend';
import { createTeammate, listClientRecords } from '../support/clients';
import { launchPhone } from '../support/phone';

test('a client and a formula that one member adds appear for a teammate', async () => {
  const owner = await createProUser({ displayName: 'Demo Owner' });
  const teammate = await createTeammate(owner);
  const ownerPhone = await launchPhone(owner);
  await ownerPhone.openTab('Clients');
  await ownerPhone.press('Add a client');
  await ownerPhone.type('Name', 'Maya R.');
  await ownerPhone.press('Save client');
  await ownerPhone.openTab('Formulas');
  await ownerPhone.press('Add formula');
  await ownerPhone.type('Formula', '7N + 8G, 20 vol');
  await ownerPhone.press('Save formula');
  await waitUntil(async () => (await listClientRecords(owner.salonId, 'formula')).length > 0);
  await ownerPhone.quit();

  const teammatePhone = await launchPhone(teammate);
  await teammatePhone.openTab('Clients');
  await teammatePhone.press(/Maya R\./);
  await teammatePhone.openTab('Formulas');

  expect(await teammatePhone.screen.findByText('7N + 8G, 20 vol')).toBeOnTheScreen();
  expect(teammatePhone.screen.getByText(/^Demo Owner · /)).toBeOnTheScreen();
});
