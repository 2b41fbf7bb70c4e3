import type { Firestore } from 'firebase-admin/firestore';
import { commonErrors } from '../../../contracts/errors';
import { salonSchema } from '../../../contracts/salons';
import type { User } from '../../../contracts/users';
import { parseDocument } from '../platform/documents';
import { getUser } from '../platform/users';

export type SalonMember = User & { salonId: string };

/** Rejects unless the user is approved and is in `memberIds` of their current salon. */
export async function requireSalonMember(
  firestore: Firestore,
  userId: string,
): Promise<SalonMember> {
  const user = await getUser(firestore, userId);
  if (user.proStatus !== 'approved' || user.salonId === null) {
    throw commonErrors.create('pro_access_required', `User ${userId} is not approved`);
  }
  const salon = parseDocument(await firestore.doc(`salons/${user.salonId}`).get(), salonSchema);
  if (!salon.memberIds.includes(userId)) {
    throw commonErrors.create('forbidden', `User ${userId} is not a member of salon ${salon.id}`);
  }
  return { ...user, salonId: salon.id };
}
