import { createProUser, getVariant, waitUntil } from '../support/backend';
import { createEntry, createTeammate, removeSalonMember } from '../support/clients';
import { launchPhone } from '../support/phone';

const LINE = { variantId: getVariant('VW-B427-22').id, quantity: 2, label: 'Honey Melt' };

async function openClients(user: { id: string }) {
  const phone = await launchPhone(user);
  await phone.openTab('Clients');
  return phone;
}

async function openClient(user: { id: string }) {
  const phone = await openClients(user);
  await phone.press(/Maya R\./);
  return phone;
}

async function createInstalledClient(user, name = 'Maya R.') {
  const client = await createEntry(user, 'client', { name });
  await createEntry(user, 'visit', { clientId: client.id, date: '2020-01-15', lines: [LINE] });
}

async function getBagQuantity(phone) {
  return (await phone.screen.findByLabelText(/^Quantity of Honey Melt/)).props.value;
}

test('Reorder last install adds its packs to the bag', async () => {
  const user = await createProUser();
  await createInstalledClient(user);
  const phone = await openClient(user);

  await phone.press('Reorder last install');

  expect(await getBagQuantity(phone)).toBe('2');
});

test('Due soon adds the hair of the chosen clients to the bag', async () => {
  const user = await createProUser();
  await Promise.all([createInstalledClient(user), createInstalledClient(user, 'Noor H.')]);
  const phone = await openClients(user);

  await phone.press(/Due soon/);
  await phone.press('Select all');
  await phone.press('Add 4 packs to bag');

  expect(await getBagQuantity(phone)).toBe('4');
});

test('Undo restores a deleted client', async () => {
  const user = await createProUser();
  const client = await createEntry(user, 'client');
  const phone = await openClient(user);
  await phone.press('Edit client');
  await phone.press('Delete client');

  await phone.press('Undo');

  await waitUntil(async () => {
    const { createdAt, updatedAt, deletedAt } = (await client.get()).data();
    return deletedAt === null && !updatedAt.isEqual(createdAt);
  });
  expect(await phone.screen.findByText('Maya R.')).toBeOnTheScreen();
});

test('Restore writes back the text that a teammate overwrote', async () => {
  const user = await createProUser();
  const client = await createEntry(user, 'client', { notes: 'Later notes' });
  const overwrittenValues = { notes: 'Earlier notes' };
  await createEntry(user, 'conflict', {
    clientId: client.id,
    targetId: client.id,
    overwrittenValues,
  });
  const phone = await openClient(user);

  await phone.press('Restore');

  await waitUntil(async () => (await client.get()).get('notes') === 'Earlier notes');
  expect(phone.screen.queryByText('Changed by teammate')).toBeNull();
});

test('a removed member keeps only the text of their denied edit', async () => {
  const teammate = await createTeammate(await createProUser());
  await createEntry(teammate, 'client', { phone: '512 555 0142' });
  const phone = await openClient(teammate);
  phone.setOnline(false);
  await phone.openTab('Notes');
  await phone.press('Add notes');
  await phone.type('Notes', 'Unsaved notes');
  await phone.press('Save notes');
  await removeSalonMember(teammate);

  phone.setOnline(true);
  await phone.press('Copy text');

  expect(await phone.clipboard.getText()).toBe('Unsaved notes');
  await waitUntil(() => !phone.getStoredText().includes('512 555 0142'));
});
