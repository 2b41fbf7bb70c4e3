import type { Firestore } from 'firebase-admin/firestore';
import { commonErrors } from '../../../contracts/errors';
import { hasProAccess, userSchema, type ProUser, type User } from '../../../contracts/users';
import { parseDocument } from './documents';

export async function getUser(firestore: Firestore, userId: string): Promise<User> {
  return parseDocument(await firestore.doc(`users/${userId}`).get(), userSchema);
}

/** Rejects with `pro_access_required` unless the user is approved and linked in the store. */
export async function requireProUser(firestore: Firestore, userId: string): Promise<ProUser> {
  const user = await getUser(firestore, userId);
  if (!hasProAccess(user)) {
    throw commonErrors.create('pro_access_required', `User ${userId} is not approved and linked`);
  }
  return user;
}
