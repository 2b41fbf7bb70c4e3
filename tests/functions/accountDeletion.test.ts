import { cancelDeletion, DELETION_DELAY_DAYS, requestDeletion } from '../../contracts/account';
import { DAY_MS } from '../../contracts/durations';
import { getSalonPrefix, getUploadPrefix, getUserPrefix } from '../../contracts/media';
import { joinSalon } from '../../dev/seed/joinSalon';
import { deleteAccount } from '../../functions/src/account/deleteAccount';
import { deleteDueAccounts } from '../../functions/src/account/deleteDueAccounts';
import {
  handleCancelDeletion,
  handleRequestDeletion,
} from '../../functions/src/account/deletionRequests';
import {
  auth,
  createProUser,
  createUser,
  firestore,
  listEmails,
  listUserDocuments,
  storeControl,
} from '../support/backend';
import { callAs } from '../support/callAs';
import { services } from '../support/server';

const DELAY_MS = DELETION_DELAY_DAYS * DAY_MS;

async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

function readRequest(user) {
  return readDocument(`deletionRequests/${user.id}`);
}

async function deleteAfterDelay(user, jobServices = services) {
  await deleteAccount(jobServices, user.id, Date.now() + DELAY_MS);
}

async function requestAndDelete(user) {
  await handleRequestDeletion(services, user.id);
  await deleteAfterDelay(user);
}

async function createDueRequest(user) {
  await handleRequestDeletion(services, user.id);
  await firestore.doc(`deletionRequests/${user.id}`).update({ dueAt: new Date() });
}

async function listErasures(user) {
  return (await storeControl.listErasures()).filter(({ email }) => email === user.email);
}

/** Stores one item of each kind that the job deletes, and returns a function that lists them. */
async function storeData(user) {
  const prefixes = [getUploadPrefix(user.id), getUserPrefix(user.id), getSalonPrefix(user.salonId)];
  const paths = [`salons/${user.salonId}/clients/client/visits/visit`, `futureFeature/${user.id}`];
  await Promise.all([
    ...prefixes.map(prefix =>
      services.storage.write(`${prefix}photo.jpg`, Buffer.from('photo'), 'image/jpeg'),
    ),
    ...paths.map(path => firestore.doc(path).set({ userId: user.id })),
  ]);
  return async () => {
    const references = [...paths, `users/${user.id}`, `salons/${user.salonId}`].map(path =>
      firestore.doc(path),
    );
    const snapshots = await firestore.getAll(...references);
    const keys = await Promise.all(prefixes.map(prefix => services.storage.listKeys(prefix)));
    const logins = (await auth.getUsers([{ uid: user.id }])).users;
    return [
      ...snapshots.filter(snapshot => snapshot.exists).map(snapshot => snapshot.ref.path),
      ...keys.flat(),
      ...logins.map(login => login.email),
    ];
  };
}

/** Returns services whose given method rejects, before or after doing its work. */
function createCrashingServices(serviceName, methodName, timing) {
  const service = services[serviceName];
  async function crash(...parameters) {
    if (timing === 'after') {
      await service[methodName](...parameters);
    }
    throw new Error('Simulated crash');
  }
  return { ...services, [serviceName]: Object.create(service, { [methodName]: { value: crash } }) };
}

describe('a deletion request', () => {
  let user;

  beforeEach(async () => {
    user = await createUser();
    await callAs(user, requestDeletion, {});
  });

  it('is due seven days after it is recorded', async () => {
    const { status, createdAt, dueAt } = await readRequest(user);

    expect(status).toBe('requested');
    expect(dueAt.toMillis() - createdAt.toMillis()).toBe(7 * DAY_MS);
  });

  it('is confirmed by email', async () => {
    expect(await listEmails(user.email)).toMatchObject([
      { subject: 'Your Weftline account will be deleted in 7 days' },
    ]);
  });

  it('keeps its dates when repeated', async () => {
    const request = await readRequest(user);
    await handleRequestDeletion(services, user.id);

    expect(await readRequest(user)).toEqual(request);
  });

  it('deletes nothing before it is due', async () => {
    await deleteAccount(services, user.id, Date.now() + DELAY_MS - DAY_MS);

    expect(await readDocument(`users/${user.id}`)).toBeDefined();
  });

  it('deletes nothing after it is canceled', async () => {
    await callAs(user, cancelDeletion, {});
    await deleteAfterDelay(user);

    expect(await readDocument(`users/${user.id}`)).toBeDefined();
  });

  it('cannot be canceled once deletion has started', async () => {
    const crashingServices = createCrashingServices('auth', 'deleteUser', 'before');
    await expect(deleteAfterDelay(user, crashingServices)).rejects.toThrow('Simulated crash');

    await expect(handleCancelDeletion(services, user.id)).rejects.toMatchObject({
      code: 'deletion_started',
    });
  });

  it('keeps only the user ID and its dates when done', async () => {
    const request = await readRequest(user);
    await deleteAfterDelay(user);

    expect(await readRequest(user)).toEqual({ ...request, status: 'done' });
  });
});

describe('deleteAccount', () => {
  it('removes the login, documents, files and solo salon', async () => {
    const user = await createProUser();
    const listStoredData = await storeData(user);
    expect(await listStoredData()).toHaveLength(8);

    await requestAndDelete(user);

    expect(await listStoredData()).toEqual([]);
  });

  it('removes more documents than one batch holds', async () => {
    const user = await createUser();
    const batch = firestore.batch();
    for (let index = 0; index < 450; index++) {
      batch.create(firestore.collection('futureFeature').doc(), { userId: user.id });
    }
    await batch.commit();

    await requestAndDelete(user);

    expect(await listUserDocuments('futureFeature', user.id)).toEqual([]);
  });

  it('leaves another user’s data alone', async () => {
    const listStoredData = await storeData(await createProUser());

    await requestAndDelete(await createProUser());

    expect(await listStoredData()).toHaveLength(8);
  });

  it('completes when the store does not know the customer', async () => {
    const user = await createUser();
    await firestore.doc(`users/${user.id}`).update({ storeCustomerId: '404' });

    await requestAndDelete(user);

    expect(await listErasures(user)).toMatchObject([{ customerId: '404' }]);
  });

  it.each(
    [
      ['firestore', 'runTransaction'],
      ['auth', 'deleteUser'],
      ['firestore', 'recursiveDelete'],
      ['storage', 'remove'],
      ['firestore', 'listCollections'],
      ['store', 'unlinkAccount'],
      ['store', 'requestErasure'],
    ].flatMap(step => [
      ['before', ...step],
      ['after', ...step],
    ]),
  )('completes on a rerun after a crash %s %s.%s', async (timing, serviceName, methodName) => {
    const user = await createProUser();
    const listStoredData = await storeData(user);
    await handleRequestDeletion(services, user.id);
    const crashingServices = createCrashingServices(serviceName, methodName, timing);
    await expect(deleteAfterDelay(user, crashingServices)).rejects.toThrow('Simulated crash');

    await deleteAfterDelay(user);

    expect(await listStoredData()).toEqual([]);
    expect(await listErasures(user)).toMatchObject([{ customerId: user.storeCustomerId }]);
    expect((await readRequest(user)).status).toBe('done');
  });
});

describe('a team', () => {
  let owner;
  let firstMember;
  let secondMember;

  beforeEach(async () => {
    [owner, firstMember, secondMember] = await Promise.all([1, 2, 3].map(() => createProUser()));
    await joinSalon(services, owner, firstMember);
    await joinSalon(services, owner, secondMember);
  });

  it('keeps its clients and files when its owner is deleted', async () => {
    const listStoredData = await storeData(owner);

    await requestAndDelete(owner);

    expect(await listStoredData()).toEqual([
      `salons/${owner.salonId}/clients/client/visits/visit`,
      `salons/${owner.salonId}`,
      `salons/${owner.salonId}/photo.jpg`,
    ]);
  });

  it('passes to its earliest member with Pro Access', async () => {
    await firestore.doc(`users/${firstMember.id}`).update({ proStatus: 'rejected' });

    await requestAndDelete(owner);

    expect(await readDocument(`salons/${owner.salonId}`)).toMatchObject({
      ownerUserId: secondMember.id,
      memberIds: [firstMember.id, secondMember.id],
    });
  });

  it('keeps its owner when a member is deleted', async () => {
    await requestAndDelete(firstMember);

    expect(await readDocument(`salons/${owner.salonId}`)).toMatchObject({
      ownerUserId: owner.id,
      memberIds: [owner.id, secondMember.id],
    });
  });
});

it('deletes the remaining due accounts after one fails', async () => {
  const [failingUser, user] = await Promise.all([createUser(), createUser()]);
  await createDueRequest(failingUser);
  await createDueRequest(user);
  const requestErasure = jest.fn(async ({ email }) => {
    if (email === failingUser.email) throw new Error('Simulated outage');
  });

  await deleteDueAccounts({ ...services, store: { ...services.store, requestErasure } });

  expect((await readRequest(failingUser)).status).toBe('requested');
  expect((await readRequest(user)).status).toBe('done');
});
