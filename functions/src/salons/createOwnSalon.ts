import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Salon } from '../../../contracts/salons';

/** Creates a salon whose only member is `userId`, and makes it that user's current salon. */
export function createOwnSalon(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  name: string,
): string {
  const reference = firestore.collection('salons').doc();
  const salon: Omit<Salon, 'id'> = { name, ownerUserId: userId, memberIds: [userId] };
  transaction.create(reference, salon);
  transaction.update(firestore.doc(`users/${userId}`), {
    salonId: reference.id,
    ownSalonId: reference.id,
  });
  return reference.id;
}
