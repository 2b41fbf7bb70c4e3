import { computeKeyedHash } from '../platform/hash';
import type { ApplicationContext } from './ApplicationContext';

/**
 * Records in `licenseClaims/{hash}` that the applicant uses the application's license, and returns
 * false when another account already does. A claim outlasts a revocation, so that a new account
 * with the same license goes to review. It reads, so call it before the transaction's first write.
 */
export async function claimLicense(
  { firestore, transaction, application }: ApplicationContext,
  hashKey: string,
): Promise<boolean> {
  const { userId, state, licenseNumber } = application;
  if (state === null || licenseNumber === null) {
    return true;
  }
  const claimId = computeKeyedHash(hashKey, 'license', state, licenseNumber);
  const claim = await transaction.get(firestore.doc(`licenseClaims/${claimId}`));
  if (claim.exists) {
    return claim.get('userId') === userId;
  }
  transaction.create(claim.ref, { userId });
  return true;
}
