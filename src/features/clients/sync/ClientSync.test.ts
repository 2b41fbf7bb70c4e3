import {
  CLIENT_VALUES,
  createSimulation,
  flushPromises,
  SALON_ID,
  type SimulatedPhone,
  type SimulatedServer,
} from '../../../../tests/support/syncSimulation';

let server: SimulatedServer;
let phone: SimulatedPhone;
let otherPhone: SimulatedPhone;
let clientId: string;

const getProfile = (target = phone) => target.state.profiles.get(clientId);
const getStoredText = () => [...phone.keyValues.entries.values()].join('\n');

async function editClient(target: SimulatedPhone, values: object) {
  await target.editor.updateEntry(getProfile(target).client, values);
  await flushPromises();
}

async function reconnect() {
  phone.setOnline(true);
  await flushPromises();
}

beforeEach(async () => {
  const simulation = await createSimulation();
  ({ server, clientId } = simulation);
  [phone, otherPhone] = simulation.phones;
});
afterEach(() => [phone, otherPhone].forEach(target => target.kill()));

describe('while a phone is offline', () => {
  beforeEach(() => phone.setOnline(false));

  test('edits to different fields both survive', async () => {
    await editClient(phone, { notes: 'Fine hair' });
    await editClient(otherPhone, { phone: '555 0100' });
    await reconnect();

    expect(getProfile()).toMatchObject({
      client: { notes: 'Fine hair', phone: '555 0100' },
      conflicts: [],
    });
  });

  test('consecutive edits of one field replay in order, without a conflict', async () => {
    await editClient(phone, { notes: 'First' });
    await editClient(phone, { notes: 'Second' });
    await reconnect();

    expect(getProfile(otherPhone)).toMatchObject({ client: { notes: 'Second' }, conflicts: [] });
  });

  test('a late edit of a deleted client is rejected', async () => {
    await editClient(phone, { notes: 'Late edit' });
    await otherPhone.editor.deleteEntry(getProfile(otherPhone).client);
    await flushPromises();
    await reconnect();

    expect(getProfile()).toBeUndefined();
    expect(phone.state.rejections).toMatchObject([{ reason: 'deleted' }]);
  });

  test('a client that is purged meanwhile is erased on reconnection', async () => {
    server.put({ kind: 'tombstone', id: clientId, clientId, salonId: SALON_ID });
    await reconnect();

    expect(getStoredText()).not.toContain(CLIENT_VALUES.name);
  });

  test('a queued edit goes to its own salon after the salon changes', async () => {
    const newClientId = await phone.editor.createClient(SALON_ID, CLIENT_VALUES);
    await phone.sync.selectSalon('other-salon');
    await reconnect();

    expect(server.getEntry(newClientId).salonId).toBe(SALON_ID);
    expect(phone.state.profiles.size).toBe(0);
  });

  test('sign-out keeps the queue and erases the mirror', async () => {
    await editClient(phone, { notes: 'Fine hair' });
    await phone.storage.close();
    await phone.restart();

    expect(phone.state).toMatchObject({ edits: [{ action: 'update' }], mirrorStatus: 'missing' });
  });

  test('a denied edit remains a rejection after a restart', async () => {
    await editClient(phone, { notes: 'Fine hair' });
    server.deniedUserIds.add(phone.userId);
    await reconnect();
    await phone.restart();

    expect(phone.state).toMatchObject({
      edits: [],
      rejections: [{ reason: 'denied', edit: { values: { notes: 'Fine hair' } } }],
    });
  });
});

test('a failed commit keeps its edit queued', async () => {
  phone.isLosingResponses = true;
  await editClient(phone, { notes: 'Fine hair' });

  expect(phone.state.edits).toHaveLength(1);
});

test('an edit that cannot be stored rejects and is not shown', async () => {
  phone.keyValues.setMany = () => Promise.reject(new Error('The disk is full'));

  await expect(editClient(phone, { notes: 'Fine hair' })).rejects.toMatchObject({
    code: 'client_edit_not_stored',
  });
  expect(getProfile().client.notes).toBe('');
});

test('a denied subscription erases the mirror', async () => {
  server.deniedUserIds.add(phone.userId);
  await reconnect();

  expect(phone.state.profiles.size).toBe(0);
  expect(getStoredText()).not.toContain(CLIENT_VALUES.name);
});

test('a damaged mirror is downloaded again', async () => {
  const [key] = [...phone.keyValues.entries].find(([, text]) => text.includes(CLIENT_VALUES.name));
  phone.keyValues.entries.set(key, '[{');
  await phone.restart();
  await flushPromises();

  expect(getProfile().client.name).toBe(CLIENT_VALUES.name);
});

describe('with 5,000 clients', () => {
  beforeEach(async () => {
    [phone, otherPhone].forEach(target => target.setOnline(false));
    const client = { ...getProfile().client, notes: 'é'.repeat(2000) };
    for (let index = 1; index < 5000; index++) {
      const id = ((index * 2654435761) % 2 ** 32).toString(36);
      server.put({ ...client, id, clientId: id });
    }
    await reconnect();
  });

  test('no stored value passes 1 MB', () => {
    const byteCounts = [...phone.keyValues.entries.values()].map(text => Buffer.byteLength(text));

    expect(phone.state.profiles.size).toBe(5000);
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test('one edit rewrites less than a tenth of the mirror', async () => {
    const setMany = jest.spyOn(phone.keyValues, 'setMany');
    await editClient(phone, { notes: 'Fine hair' });

    const writtenText = Object.values(Object.assign({}, ...setMany.mock.calls.flat())).join('');
    expect(writtenText.length).toBeLessThan(getStoredText().length / 10);
  });
});
