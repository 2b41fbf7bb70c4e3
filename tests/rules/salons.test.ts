import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getDatabase, seedDocuments } from '../support/rules';

const GUEST = null;
const USER_IDS = ['owner', 'member', 'invitee', 'outsider'];
const SALON = { name: 'Demo Salon', ownerUserId: 'owner', memberIds: ['owner', 'member'] };
const INVITATION = { salonId: 'salon', userId: 'owner', email: 'invitee@weftline.test' };

beforeEach(() =>
  seedDocuments({
    ...Object.fromEntries(
      USER_IDS.map(id => [`users/${id}`, { email: `${id}@weftline.test`, salonId: 'salon' }]),
    ),
    'salons/salon': SALON,
    'invitations/invitation': INVITATION,
  }),
);

function readDocument(userId, path) {
  return getDoc(doc(getDatabase(userId), path));
}

function queryInvitations(userId, field) {
  const invitations = collection(getDatabase(userId), 'invitations');
  return getDocs(query(invitations, where(field, '==', INVITATION[field])));
}

describe('salons', () => {
  it.each(['owner', 'member'])('can be read by %s', userId =>
    assertSucceeds(readDocument(userId, 'salons/salon')),
  );

  it.each([GUEST, 'invitee', 'outsider'])('cannot be read by %s', userId =>
    assertFails(readDocument(userId, 'salons/salon')),
  );

  it('cannot be read by a removed member', async () => {
    await seedDocuments({ 'salons/salon': { ...SALON, memberIds: ['owner'] } });

    await assertFails(readDocument('member', 'salons/salon'));
  });

  it('cannot be listed', () => assertFails(getDocs(collection(getDatabase('owner'), 'salons'))));
});

describe('invitations', () => {
  it.each(['owner', 'invitee'])('can be read by %s', userId =>
    assertSucceeds(readDocument(userId, 'invitations/invitation')),
  );

  it.each([GUEST, 'member', 'outsider'])('cannot be read by %s', userId =>
    assertFails(readDocument(userId, 'invitations/invitation')),
  );

  it('can be listed by salon for its owner', () =>
    assertSucceeds(queryInvitations('owner', 'salonId')));

  it.each([GUEST, 'member', 'invitee', 'outsider'])('cannot be listed by salon for %s', userId =>
    assertFails(queryInvitations(userId, 'salonId')),
  );

  it('can be listed by address for the invitee', () =>
    assertSucceeds(queryInvitations('invitee', 'email')));

  it.each([GUEST, 'owner', 'outsider'])('cannot be listed by address for %s', userId =>
    assertFails(queryInvitations(userId, 'email')),
  );
});

describe.each([
  ['salons/salon', SALON],
  ['invitations/invitation', INVITATION],
])('%s', (path, data) => {
  const writerIds = [GUEST, ...USER_IDS];

  it.each(writerIds)('cannot be created by %s', userId =>
    assertFails(setDoc(doc(getDatabase(userId), `${path}2`), data)),
  );

  it.each(writerIds)('cannot be updated by %s', userId =>
    assertFails(updateDoc(doc(getDatabase(userId), path), data)),
  );

  it.each(writerIds)('cannot be deleted by %s', userId =>
    assertFails(deleteDoc(doc(getDatabase(userId), path))),
  );
});
