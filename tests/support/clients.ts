import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollectionPath, getEntryPath, type EntryKind } from '../../contracts/clients';
import { getUserPrefix } from '../../contracts/media';
import type { ObjectStorage } from '../../functions/src/services/ObjectStorage';
import { createProUser, firestore } from './backend';

export const MATCH_PHOTO = readFileSync('src/assets/images/tip-fill-frame.jpg');

interface Author {
  id: string;
  salonId: string;
  displayName: string;
}

const DEFAULT_VALUES = {
  client: { name: 'Maya R.', phone: '', email: '', notes: '', moveUpWeeks: null },
  formula: { text: '7N + 8G, 20 vol' },
  visit: { date: '2026-01-15', service: 'Full install', note: '', lines: [] },
  shade: { shadeCode: 'B4/27', shadeName: 'Honey Melt', photoKey: null },
  conflict: {},
};

/** Returns a new document of `kind` in the salon of `author`, with its reference. */
export function buildEntry(author: Author, kind: EntryKind, values: object = {}) {
  const id = randomUUID().replaceAll('-', '').slice(0, 20);
  const data = {
    kind,
    salonId: author.salonId,
    clientId: id,
    createdBy: author.id,
    authorName: author.displayName,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
    deletedAt: null,
    ...DEFAULT_VALUES[kind],
    ...values,
  };
  return { reference: firestore.doc(getEntryPath(author.salonId, kind, id)), data };
}

/** Stores a client, or a record when `values` has its `clientId`. Returns the document reference. */
export async function createEntry(author: Author, kind: EntryKind, values: object = {}) {
  const { reference, data } = buildEntry(author, kind, values);
  await reference.set(data);
  return reference;
}

export async function listClientRecords(salonId: string, kind: EntryKind) {
  const records = firestore.collection(getCollectionPath(salonId, 'clientRecords'));
  return (await records.where('kind', '==', kind).get()).docs.map(record => record.data());
}

/** Makes the salon `salonId` the current salon of `user`, without an invitation. */
export async function addSalonMember<User extends Author>(salonId: string, user: User) {
  await firestore
    .batch()
    .update(firestore.doc(`salons/${salonId}`), { memberIds: FieldValue.arrayUnion(user.id) })
    .update(firestore.doc(`users/${user.id}`), { salonId })
    .commit();
  return { ...user, salonId };
}

export async function createTeammate(owner: Author) {
  return addSalonMember(owner.salonId, await createProUser({ displayName: 'Demo Teammate' }));
}

export async function removeSalonMember(user: Author & { ownSalonId: string | null }) {
  await firestore
    .batch()
    .update(firestore.doc(`salons/${user.salonId}`), { memberIds: FieldValue.arrayRemove(user.id) })
    .update(firestore.doc(`users/${user.id}`), { salonId: user.ownSalonId })
    .commit();
}

/** Stores a match of `user` with its photo, and returns the match's ID. */
export async function createShadeMatch(storage: ObjectStorage, user: { id: string }) {
  const reference = firestore.collection('shadeMatches').doc();
  const photoKey = `${getUserPrefix(user.id)}matches/${reference.id}.jpg`;
  await storage.write(photoKey, MATCH_PHOTO, 'image/jpeg');
  await reference.set({
    userId: user.id,
    photoKey,
    suggestions: [{ shadeCode: 'B4/27', confidence: 0.8 }],
    confirmedShadeCode: null,
    createdAt: new Date(),
  });
  return reference.id;
}
