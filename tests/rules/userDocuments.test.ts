import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { getDatabase, seedDocuments } from '../support/rules';

const OWNER = 'owner';
const NON_OWNERS = [
  ['a guest', null],
  ['another user', 'other'],
];

const user = {
  email: 'owner@weftline.test',
  displayName: '',
  pushOptIn: false,
  role: 'none',
  proStatus: 'none',
};
const line = { variantId: '1', quantity: 2, label: 'Honey Melt · 22″' };
const template = {
  userId: OWNER,
  name: 'Restock',
  lines: [line],
  sourceOrderId: null,
  updatedAt: serverTimestamp(),
};

function getReference(userId: string | null, path: string) {
  return doc(getDatabase(userId), path);
}

beforeEach(() =>
  seedDocuments({
    'users/owner': user,
    'notifications/1': { userId: OWNER, title: 'Order #1 shipped', read: false },
    'templates/1': template,
  }),
);

describe.each([
  ['users/owner', { displayName: 'Demo Owner', pushOptIn: true }],
  ['notifications/1', { read: true }],
  ['templates/1', { name: 'Renamed', updatedAt: serverTimestamp() }],
])('%s', (path, allowedChange) => {
  test('the owner can read it', () => assertSucceeds(getDoc(getReference(OWNER, path))));

  test('the owner can change it', () =>
    assertSucceeds(updateDoc(getReference(OWNER, path), allowedChange)));

  test.each(NON_OWNERS)('%s cannot read it', (_name, userId) =>
    assertFails(getDoc(getReference(userId, path))),
  );

  test.each(NON_OWNERS)('%s cannot change it', (_name, userId) =>
    assertFails(updateDoc(getReference(userId, path), allowedChange)),
  );

  test.each(NON_OWNERS)('%s cannot delete it', (_name, userId) =>
    assertFails(deleteDoc(getReference(userId, path))),
  );

  test('nobody can list the whole collection', () =>
    assertFails(getDocs(collection(getDatabase(OWNER), path.split('/')[0]))));
});

describe('a user', () => {
  test.each([
    ['role', 'distributor'],
    ['proStatus', 'approved'],
    ['storeCustomerId', '1'],
    ['salonId', '1'],
    ['ownSalonId', '1'],
    ['email', 'other@weftline.test'],
    ['displayName', 'x'.repeat(81)],
    ['displayName', deleteField()],
    ['pushOptIn', 'yes'],
  ])('cannot write this value to their own %s (%#)', (field, value) =>
    assertFails(updateDoc(getReference(OWNER, 'users/owner'), { [field]: value })),
  );

  test('cannot create their own document', () =>
    assertFails(setDoc(getReference('other', 'users/other'), user)));

  test('cannot delete their own document', () =>
    assertFails(deleteDoc(getReference(OWNER, 'users/owner'))));
});

describe('the owner of a notification', () => {
  test('cannot create one', () =>
    assertFails(setDoc(getReference(OWNER, 'notifications/2'), { userId: OWNER, read: false })));

  test('cannot change its text', () =>
    assertFails(updateDoc(getReference(OWNER, 'notifications/1'), { title: 'Edited' })));

  test('cannot delete it', () => assertFails(deleteDoc(getReference(OWNER, 'notifications/1'))));
});

describe('a template', () => {
  test('can be created by its owner', () =>
    assertSucceeds(setDoc(getReference(OWNER, 'templates/2'), template)));

  test('can be deleted by its owner', () =>
    assertSucceeds(deleteDoc(getReference(OWNER, 'templates/1'))));

  test.each(NON_OWNERS)('cannot be created for the owner by %s', (_name, userId) =>
    assertFails(setDoc(getReference(userId, 'templates/2'), template)),
  );

  test('cannot be taken over', () =>
    assertFails(setDoc(getReference('other', 'templates/1'), { ...template, userId: 'other' })));

  test.each([
    ['another owner', { userId: 'other' }],
    ['an empty name', { name: '' }],
    ['a name of 41 characters', { name: 'x'.repeat(41) }],
    ['no lines', { lines: [] }],
    ['251 lines', { lines: Array(251).fill(line) }],
    ['an unknown field', { price: 1 }],
    ['a time from the phone', { updatedAt: new Date(0) }],
  ])('cannot be saved with %s', (_description, change) =>
    assertFails(setDoc(getReference(OWNER, 'templates/1'), { ...template, ...change })),
  );
});
