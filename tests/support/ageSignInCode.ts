import { DEV_HASH_KEY } from '../../dev/functions/hashKey';
import { getCodeReference } from '../../functions/src/auth/signInCodes';
import { firestore } from './backend';

/** Makes the stored code `ageMs` older, as if that time had passed. */
export async function ageSignInCode(email: string, ageMs: number) {
  const reference = getCodeReference({ firestore, hashKey: DEV_HASH_KEY }, email);
  const expiresAt = (await reference.get()).get('expiresAt').toMillis();
  await reference.update({ expiresAt: new Date(expiresAt - ageMs) });
}
