import { createProUser, waitUntil } from '../support/backend';
import { createEntry } from '../support/clients';
import { launchPhone } from '../support/phone';

test('notes edited offline survive a restart and sync with a newer updatedAt', async () => {
  const user = await createProUser();
  const client = await createEntry(user, 'client');
  const initialUpdateTime = (await client.get()).get('updatedAt').toMillis();
  const phone = await launchPhone(user);
  await phone.openTab('Clients');
  await phone.press(/Maya R\./);

  phone.setOnline(false);
  await phone.openTab('Notes');
  await phone.press('Add notes');
  await phone.type('Notes', 'Sensitive at the nape');
  await phone.press('Save notes');
  await phone.screen.findByText('Waiting to sync');

  await phone.restart();
  await phone.openTab('Clients');
  await phone.press(/Maya R\./);
  await phone.openTab('Notes');
  expect(await phone.screen.findByText('Sensitive at the nape')).toBeOnTheScreen();
  expect((await client.get()).get('notes')).toBe('');

  phone.setOnline(true);
  await waitUntil(() => phone.screen.queryByText('Waiting to sync') === null);
  const syncedClient = await client.get();
  expect(syncedClient.get('notes')).toBe('Sensitive at the nape');
  expect(syncedClient.get('updatedAt').toMillis()).toBeGreaterThan(initialUpdateTime);
});
