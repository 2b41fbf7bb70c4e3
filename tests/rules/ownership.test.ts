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

const OWNER = 'owner';
const NON_OWNERS = [
  ['a guest', null],
  ['another user', 'other'],
];
const EVERYONE = [['the owner', OWNER], ...NON_OWNERS];

const PUBLIC_PATHS = ['catalog/meta', 'products/1', 'shades/1'];
const READ_ONLY_COLLECTIONS = [
  'applications',
  'checkouts',
  'deletionRequests',
  'matchQuotas',
  'orders',
  'pushMessages',
  'shadeMatches',
];
const SERVER_COLLECTIONS = [
  'signInCodes',
  'reviewQueue',
  'rateLimits',
  'storeEvents',
  'matchAttempts',
  'shadeProfiles',
  'licenseClaims',
  'storeLinks',
  'applicationTasks',
  'orderSyncCursors',
  'catalog',
  'anyFutureCollection',
];

describe.each(PUBLIC_PATHS)('%s', path => {
  beforeEach(() => seedDocuments({ [path]: { title: 'Balayage' } }));

  test.each(EVERYONE)('%s can read it', (_name, userId) =>
    assertSucceeds(getDoc(doc(getDatabase(userId), path))),
  );

  test.each(EVERYONE)('%s cannot write it', (_name, userId) =>
    assertFails(updateDoc(doc(getDatabase(userId), path), { price: 1 })),
  );
});

describe.each(READ_ONLY_COLLECTIONS)('%s', collectionName => {
  const path = `${collectionName}/1`;
  const queryOwnerDocuments = userId =>
    getDocs(query(collection(getDatabase(userId), collectionName), where('userId', '==', OWNER)));
  beforeEach(() => seedDocuments({ [path]: { userId: OWNER } }));

  test('the owner can read it', () => assertSucceeds(getDoc(doc(getDatabase(OWNER), path))));

  test('the owner can query their own', () => assertSucceeds(queryOwnerDocuments(OWNER)));

  test.each(NON_OWNERS)('%s cannot read it', (_name, userId) =>
    assertFails(getDoc(doc(getDatabase(userId), path))),
  );

  test.each(NON_OWNERS)('%s cannot query the owner’s', (_name, userId) =>
    assertFails(queryOwnerDocuments(userId)),
  );

  test.each(EVERYONE)('%s cannot create one', (_name, userId) =>
    assertFails(setDoc(doc(getDatabase(userId), collectionName, 'new'), { userId })),
  );

  test.each(EVERYONE)('%s cannot update it', (_name, userId) =>
    assertFails(updateDoc(doc(getDatabase(userId), path), { total: 0 })),
  );

  test.each(EVERYONE)('%s cannot delete it', (_name, userId) =>
    assertFails(deleteDoc(doc(getDatabase(userId), path))),
  );
});

describe.each(SERVER_COLLECTIONS)('%s', collectionName => {
  const path = `${collectionName}/1`;
  beforeEach(() => seedDocuments({ [path]: { userId: OWNER } }));

  test.each(EVERYONE)('%s cannot read it', (_name, userId) =>
    assertFails(getDoc(doc(getDatabase(userId), path))),
  );

  test.each(EVERYONE)('%s cannot write it', (_name, userId) =>
    assertFails(updateDoc(doc(getDatabase(userId), path), { decision: 'approved' })),
  );
});
