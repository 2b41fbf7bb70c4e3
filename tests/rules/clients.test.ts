import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {
  MAX_CLIENT_NAME_LENGTH,
  MAX_CLIENT_TEXT_LENGTH,
  MAX_MOVE_UP_WEEKS,
  MAX_PHONE_LENGTH,
  MAX_SERVICE_LENGTH,
  MAX_VISIT_LINE_COUNT,
} from '../../contracts/clients';
import { getDatabase, seedDocuments } from '../support/rules';

const CLIENT_PATH = 'salons/salon/clients/client';
const FORMULA_PATH = 'salons/salon/clientRecords/formula';
const RECEIPT_PATH = 'salons/salon/editReceipts/queue';

const VALUES = {
  client: { clientId: 'new', name: 'Maya R.', phone: '', email: '', notes: '', moveUpWeeks: null },
  formula: { text: '7N' },
  visit: { date: '2026-01-15', service: 'Move-up', note: '', lines: [] },
  shade: { shadeCode: 'B4/27', shadeName: 'Honey Melt', photoKey: null },
  conflict: { targetId: 'client', overwrittenValues: { notes: 'Earlier notes' } },
};

function buildEntry(kind, overrides = {}) {
  return {
    kind,
    salonId: 'salon',
    clientId: 'client',
    createdBy: 'member',
    authorName: 'Demo Stylist',
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    deletedAt: null,
    ...VALUES[kind],
    ...overrides,
  };
}

function createEntry(kind, overrides = {}, userId = 'member') {
  const path = `salons/salon/${kind === 'client' ? 'clients' : 'clientRecords'}/new`;
  const data = buildEntry(kind, { createdBy: userId, ...overrides });
  return setDoc(doc(getDatabase(userId), path), data);
}

function updateEntry(path, values, userId = 'member') {
  return updateDoc(doc(getDatabase(userId), path), { updatedAt: serverTimestamp(), ...values });
}

function listEntries(collectionName, userId) {
  return getDocs(collection(getDatabase(userId), `salons/salon/${collectionName}`));
}

beforeEach(() =>
  seedDocuments({
    'salons/salon': { memberIds: ['owner', 'member', 'revoked'] },
    'salons/other': { memberIds: ['outsider'] },
    'users/member': { proStatus: 'approved', salonId: 'salon' },
    'users/outsider': { proStatus: 'approved', salonId: 'other' },
    'users/removed': { proStatus: 'approved', salonId: 'salon' },
    'users/revoked': { proStatus: 'rejected', salonId: 'salon' },
    [CLIENT_PATH]: buildEntry('client', { clientId: 'client', createdBy: 'owner' }),
    [FORMULA_PATH]: buildEntry('formula', { createdBy: 'owner' }),
  }),
);

describe('an approved member', () => {
  test.each(['clients', 'clientRecords'])('lists %s', name =>
    assertSucceeds(listEntries(name, 'member')),
  );

  test.each(Object.keys(VALUES))('creates a %s', kind => assertSucceeds(createEntry(kind)));

  test('edits a client that a teammate created', () =>
    assertSucceeds(updateEntry(CLIENT_PATH, { notes: 'Fine hair' })));

  test('marks a client as deleted', () =>
    assertSucceeds(updateEntry(CLIENT_PATH, { deletedAt: serverTimestamp() })));

  test('writes an edit receipt', () =>
    assertSucceeds(setDoc(doc(getDatabase('member'), RECEIPT_PATH), { editId: 'edit' })));

  test('cannot remove a client document', () =>
    assertFails(deleteDoc(doc(getDatabase('member'), CLIENT_PATH))));

  test.each([
    ['salonId', 'other'],
    ['createdBy', 'member'],
    ['authorName', 'Another name'],
    ['updatedAt', new Date(0)],
    ['deletedAt', new Date(0)],
    ['name', deleteField()],
    ['unknownField', 1],
  ])('cannot update a client with an invalid %s', (field, value) =>
    assertFails(updateEntry(CLIENT_PATH, { [field]: value })),
  );

  test.each([
    ['client', { salonId: 'other' }],
    ['client', { createdBy: 'owner' }],
    ['client', { name: '' }],
    ['formula', { clientId: 'missing' }],
    ['visit', { date: 'January 15' }],
    ['shade', { photoKey: 'salons/other/photo.jpg' }],
    ['conflict', { overwrittenValues: { createdBy: 'member' } }],
  ])('cannot create a %s with %j', (kind, overrides) => assertFails(createEntry(kind, overrides)));
});

describe.each([
  ['a member of another salon', 'outsider'],
  ['a removed member', 'removed'],
  ['a revoked professional', 'revoked'],
  ['a guest', null],
])('%s', (_, userId) => {
  test.each(['clients', 'clientRecords'])('cannot list %s', name =>
    assertFails(listEntries(name, userId)),
  );

  test.each(['client', 'formula'])('cannot create a %s', kind =>
    assertFails(createEntry(kind, {}, userId)),
  );

  test('cannot edit a client', () => assertFails(updateEntry(CLIENT_PATH, { notes: 'x' }, userId)));

  test('cannot edit a record', () => assertFails(updateEntry(FORMULA_PATH, { text: 'x' }, userId)));

  test('cannot write an edit receipt', () =>
    assertFails(setDoc(doc(getDatabase(userId), RECEIPT_PATH), { editId: 'edit' })));
});

const createText = length => 'é'.repeat(length);
const createLines = count => Array(count).fill({ variantId: '1', quantity: 1, label: 'Onyx' });

describe.each([
  ['client', 'name', MAX_CLIENT_NAME_LENGTH, createText],
  ['client', 'phone', MAX_PHONE_LENGTH, createText],
  ['client', 'email', 254, createText],
  ['client', 'notes', MAX_CLIENT_TEXT_LENGTH, createText],
  ['client', 'moveUpWeeks', MAX_MOVE_UP_WEEKS, Number],
  ['formula', 'text', MAX_CLIENT_TEXT_LENGTH, createText],
  ['visit', 'service', MAX_SERVICE_LENGTH, createText],
  ['visit', 'note', MAX_CLIENT_TEXT_LENGTH, createText],
  ['visit', 'lines', MAX_VISIT_LINE_COUNT, createLines],
])('%s.%s', (kind, field, limit, createValue) => {
  test('is accepted at its limit', () =>
    assertSucceeds(createEntry(kind, { [field]: createValue(limit) })));

  test('is refused over its limit', () =>
    assertFails(createEntry(kind, { [field]: createValue(limit + 1) })));
});

test('an update over a limit is refused', () =>
  assertFails(updateEntry(CLIENT_PATH, { notes: createText(MAX_CLIENT_TEXT_LENGTH + 1) })));

describe('a deleted client', () => {
  beforeEach(() => updateEntry(CLIENT_PATH, { deletedAt: serverTimestamp() }));

  test('can be restored', () => assertSucceeds(updateEntry(CLIENT_PATH, { deletedAt: null })));

  test('cannot be edited', () =>
    assertFails(updateEntry(CLIENT_PATH, { notes: 'Late edit', deletedAt: null })));

  test('cannot get a new record', () => assertFails(createEntry('formula')));
});

test('a tombstone cannot be restored', async () => {
  await seedDocuments({
    [CLIENT_PATH]: { kind: 'tombstone', updatedAt: new Date(), deletedAt: new Date() },
  });

  await assertFails(updateEntry(CLIENT_PATH, { deletedAt: null }));
});
