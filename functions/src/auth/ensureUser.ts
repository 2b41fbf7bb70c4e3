import type { z } from 'zod';
import type { userSchema } from '../../../contracts/users';
import { createDocumentOnce } from '../platform/documents';
import type { ServerServices } from '../services/ServerServices';

type UserServices = Pick<ServerServices, 'auth' | 'firestore'>;

async function ensureAuthUser({ auth, firestore }: UserServices, email: string): Promise<string> {
  const [authUser] = (await auth.getUsers([{ email }])).users;
  if (authUser && (await firestore.doc(`users/${authUser.uid}`).get()).exists) {
    return authUser.uid;
  }
  // An Auth user without a user document did not come from a redeemed code. Someone else may hold
  // its credentials, for example after a sign-up through another Firebase provider.
  if (authUser) {
    await auth.deleteUser(authUser.uid);
  }
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

/** Returns the user ID for a verified `email`, and creates the account on the first sign-in. */
export async function ensureUser(services: UserServices, email: string): Promise<string> {
  const userId = await ensureAuthUser(services, email);
  const user: Omit<z.input<typeof userSchema>, 'id'> = {
    email,
    displayName: '',
    role: 'none',
    proStatus: 'none',
    storeCustomerId: null,
    salonId: null,
    ownSalonId: null,
    country: null,
    pushOptIn: false,
    createdAt: new Date(),
  };
  await createDocumentOnce(services.firestore.doc(`users/${userId}`), user);
  return userId;
}
