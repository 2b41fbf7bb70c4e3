import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Salon } from '../../../contracts/salons';

/** Creates a salon whose only member is `userId`, and returns its ID. */
export function createSoloSalon(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  name: string,
): string {
  const reference = firestore.collection('salons').doc();
  const salon: Omit<Salon, 'id'> = { name, ownerUserId: userId, memberIds: [userId] };
  transaction.create(reference, salon);
  return reference.id;
}

/** Creates a salon whose only member is `userId`, and makes it that user's current salon. */
export function createOwnSalon(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  name: string,
): string {
  const salonId = createSoloSalon(firestore, transaction, userId, name);
  transaction.update(firestore.doc(`users/${userId}`), { salonId, ownSalonId: salonId });
  return salonId;
}
