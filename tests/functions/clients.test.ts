import {
  copyOwnClients,
  countOwnClients,
  getClientPhotoPrefix,
  saveMatchToClient,
} from '../../contracts/clients';
import { DAY_MS } from '../../contracts/durations';
import { COPY_PAGE_SIZE, handleCopyOwnClients } from '../../functions/src/clients/copyOwnClients';
import {
  PURGE_DELAY_MS,
  purgeDeletedClients,
} from '../../functions/src/clients/purgeDeletedClients';
import { handleSaveMatchToClient } from '../../functions/src/clients/saveMatchToClient';
import { createProUser, firestore } from '../support/backend';
import { callAs } from '../support/callAs';
import {
  addSalonMember,
  createEntry,
  createShadeMatch,
  listClientRecords,
  MATCH_PHOTO,
} from '../support/clients';
import { services } from '../support/server';

let user;
let client;
let request;

const saveMatch = (overrides = {}) =>
  handleSaveMatchToClient(services, user.id, { ...request, ...overrides });
const listPhotoKeys = () =>
  services.storage.listKeys(getClientPhotoPrefix(user.salonId, client.id));

beforeEach(async () => {
  user = await createProUser();
  client = await createEntry(user, 'client');
  const matchId = await createShadeMatch(services.storage, user);
  request = { matchId, shadeCode: 'B4/27', clientId: client.id };
});

describe('saveMatchToClient', () => {
  test('stores the shade with a copy of the photo that the salon owns', async () => {
    await callAs(user, saveMatchToClient, request);

    const [shade] = await listClientRecords(user.salonId, 'shade');
    expect(shade).toMatchObject({ shadeName: 'Honey Melt', authorName: user.displayName });
    expect(await listPhotoKeys()).toEqual([shade.photoKey]);
  });

  test('stores one record when it is retried', async () => {
    await saveMatch();
    await saveMatch();

    expect(await listClientRecords(user.salonId, 'shade')).toHaveLength(1);
  });

  test('refuses the match of another user', async () => {
    const matchId = await createShadeMatch(services.storage, { id: 'another-user' });

    await expect(saveMatch({ matchId })).rejects.toMatchObject({ code: 'not_found' });
  });

  test('refuses a shade that is not in the catalog', () =>
    expect(saveMatch({ shadeCode: 'X9' })).rejects.toMatchObject({ code: 'not_found' }));

  test('refuses a deleted client', async () => {
    await client.update({ deletedAt: new Date() });

    await expect(saveMatch()).rejects.toMatchObject({ code: 'client_not_found' });
  });

  test('refuses a removed member', async () => {
    await firestore.doc(`salons/${user.salonId}`).update({ memberIds: [] });

    await expect(saveMatch()).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('refuses a revoked professional', async () => {
    await firestore.doc(`users/${user.id}`).update({ proStatus: 'rejected' });

    await expect(saveMatch()).rejects.toMatchObject({ code: 'pro_access_required' });
  });
});

describe('copyOwnClients', () => {
  const joinTeam = async () =>
    (await addSalonMember((await createProUser()).salonId, user)).salonId;
  const copyPage = (cursor = null) => handleCopyOwnClients(services, user.id, { cursor });

  test('copies the records and photos of a client', async () => {
    await saveMatch();
    const salonId = await joinTeam();

    await callAs(user, copyOwnClients, { cursor: null });

    const [shade] = await listClientRecords(salonId, 'shade');
    expect(shade.photoKey).toContain(getClientPhotoPrefix(salonId, client.id));
    expect(MATCH_PHOTO.equals(await services.storage.read(shade.photoKey))).toBe(true);
  });

  test('keeps the edits of the team when it is repeated', async () => {
    const copy = firestore.doc(`salons/${await joinTeam()}/clients/${client.id}`);
    await copyPage();
    await copy.update({ notes: 'Edited by the team' });

    expect(await copyPage()).toMatchObject({ copiedCount: 0, skippedCount: 1 });
    expect((await copy.get()).get('notes')).toBe('Edited by the team');
  });

  test('continues from the cursor of a full page', async () => {
    await Promise.all(Array.from({ length: COPY_PAGE_SIZE }, () => createEntry(user, 'client')));
    await joinTeam();

    const { nextCursor } = await copyPage();

    expect(await copyPage(nextCursor)).toEqual({
      copiedCount: 1,
      skippedCount: 0,
      nextCursor: null,
    });
  });

  test('does not offer a deleted client', async () => {
    await createEntry(user, 'client', { deletedAt: new Date() });
    await joinTeam();

    expect(await callAs(user, countOwnClients, {})).toEqual({ clientCount: 1 });
  });
});

describe('purgeDeletedClients', () => {
  const deletedAt = new Date(Date.now() - PURGE_DELAY_MS - DAY_MS);

  test('leaves only a tombstone of a deleted client', async () => {
    await saveMatch();
    await client.update({ deletedAt });

    await purgeDeletedClients(services);

    expect((await client.get()).data()).toEqual({
      kind: 'tombstone',
      salonId: user.salonId,
      clientId: client.id,
      updatedAt: expect.anything(),
    });
    expect(await listClientRecords(user.salonId, 'shade')).toEqual([]);
    expect(await listPhotoKeys()).toEqual([]);
  });

  test('removes the text of a deleted formula', async () => {
    const formula = await createEntry(user, 'formula', { clientId: client.id, deletedAt });

    await purgeDeletedClients(services);

    expect((await formula.get()).data()).not.toHaveProperty('text');
  });

  test('keeps a recently deleted client restorable', async () => {
    await client.update({ deletedAt: new Date() });

    await purgeDeletedClients(services);

    expect((await client.get()).get('name')).toBe('Maya R.');
  });

  test('finishes on the next run after a storage failure', async () => {
    await saveMatch();
    await client.update({ deletedAt });
    const storage = { ...services.storage, listKeys: () => Promise.reject(new Error('Timeout')) };

    await purgeDeletedClients({ ...services, storage });
    await purgeDeletedClients(services);

    expect(await listPhotoKeys()).toEqual([]);
  });
});
