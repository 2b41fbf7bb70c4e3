import type { ProRole, ProStatus, User } from '../../contracts/users';
import { ensureUser } from '../../functions/src/auth/ensureUser';
import { getUser } from '../../functions/src/platform/users';
import { createOwnSalon } from '../../functions/src/salons/createOwnSalon';
import { auth, firestore } from '../adminApp';
import { storeUrl } from '../environment';
import { createStoreControl } from '../fakes/store/storeControl';

export interface AccountOptions {
  email: string;
  displayName?: string;
  role?: ProRole;
  /** `approved` also links the account in the store and gives it a salon. */
  proStatus?: ProStatus;
  salonName?: string;
  /** Taken off the store's wholesale list. */
  discountPercent?: number;
}

/** Creates an account directly in the given state, without an application. */
export async function createAccount({
  email,
  displayName = 'Demo Stylist',
  role = 'stylist',
  proStatus = 'none',
  salonName = 'Demo Salon',
  discountPercent = 0,
}: AccountOptions): Promise<User> {
  const userId = await ensureUser({ auth, firestore }, email);
  const reference = firestore.doc(`users/${userId}`);
  await reference.update({ displayName, proStatus });
  if (proStatus === 'approved') {
    const storeControl = createStoreControl(storeUrl);
    const customer = await storeControl.linkCustomer({
      externalId: userId,
      email,
      name: displayName,
      businessName: salonName,
      role,
    });
    await storeControl.setDiscount(customer.id, discountPercent);
    await firestore.runTransaction(async transaction => {
      createOwnSalon(firestore, transaction, userId, salonName);
      transaction.update(reference, { role, country: 'US', storeCustomerId: customer.id });
    });
  }
  return getUser(firestore, userId);
}
