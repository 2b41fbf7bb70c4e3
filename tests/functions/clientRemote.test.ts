import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken, signOut } from 'firebase/auth';
import { connectDevFirebase } from '../../dev/connectDevFirebase';
import { portOffset } from '../../dev/environment';
import { createFirestoreRemote } from '../../src/features/clients/sync/firestoreRemote';
import { auth, createProUser, firestore } from '../support/backend';
import { createEntry, listClientRecords } from '../support/clients';

let firebase;
let user;
let client;
let commitEdit;

beforeEach(async () => {
  user = await createProUser();
  client = await createEntry(user, 'client');
  const appName = randomUUID();
  firebase = connectDevFirebase({ portOffset, persistence: inMemoryPersistence, appName });
  await signInWithCustomToken(firebase.auth, await auth.createCustomToken(user.id));
  commitEdit = () =>
    createFirestoreRemote(firebase, user.id).commitEdit('queue', {
      id: 'edit',
      action: 'update',
      kind: 'client',
      salonId: user.salonId,
      clientId: client.id,
      entryId: client.id,
      values: { notes: 'Queued notes' },
      baseValues: { notes: '' },
      authorId: user.id,
      authorName: user.displayName,
      clientName: 'Maya R.',
      queuedAt: 0,
    });
});
afterEach(() => deleteApp(firebase.auth.app));
afterAll(() => firestore.terminate());

test('an edit that is replayed after a lost response is not applied again', async () => {
  await commitEdit();
  await client.update({ notes: 'Later notes' });

  expect(await commitEdit()).toMatchObject({
    rejectionReason: null,
    documents: [{ notes: 'Later notes' }],
  });
});

test('the text that an edit overwrites is stored in a conflict record', async () => {
  await client.update({ notes: 'Notes of a teammate' });

  await commitEdit();

  expect(await listClientRecords(user.salonId, 'conflict')).toMatchObject([
    { targetId: client.id, overwrittenValues: { notes: 'Notes of a teammate' } },
  ]);
});

test('an edit of a deleted client is rejected as deleted', async () => {
  await client.update({ deletedAt: new Date() });

  expect(await commitEdit()).toMatchObject({ rejectionReason: 'deleted' });
});

test('an edit of a revoked professional is rejected as denied', async () => {
  await firestore.doc(`users/${user.id}`).update({ proStatus: 'rejected' });

  expect(await commitEdit()).toMatchObject({ rejectionReason: 'denied' });
});

test('an edit after sign-out throws, so that it stays queued', async () => {
  await signOut(firebase.auth);

  await expect(commitEdit()).rejects.toMatchObject({ code: 'unauthenticated' });
});
