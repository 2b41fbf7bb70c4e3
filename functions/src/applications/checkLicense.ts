import { ROLE_REQUIREMENTS } from '../../../contracts/applicationRoles';
import type { ApplicationDetails } from '../../../contracts/applications';
import { DAY_MS } from '../../../contracts/durations';
import { isRegistryState } from '../../../contracts/licenses';
import { tryConsumeRateLimit } from '../platform/rateLimit';
import type { LicenseCheckResult, LicenseQuery } from '../services/LicenseRegistry';
import type { ServerServices } from '../services/ServerServices';
import {
  changeStatus,
  getApplication,
  loadContext,
  updateReview,
  type ApplicationContext,
} from './ApplicationContext';
import { claimLicense } from './licenseClaims';
import { CHECK_RESULTS, type CheckOutcome } from './reviewDocument';
import { requestStoreLink } from './storeLink';

/** Counted across accounts, which limits guessing the name that belongs to a number. */
export const MAX_DAILY_LOOKUP_COUNT = 5;

/** Returns `null` when no registry covers the role or the state. */
export function createLicenseQuery(details: ApplicationDetails): LicenseQuery | null {
  const { role, state, licenseNumber, applicantName, businessName } = details;
  if (state === null || !isRegistryState(state) || licenseNumber === null) {
    return null;
  }
  return {
    state,
    licenseNumber,
    holderName: applicantName,
    businessName: ROLE_REQUIREMENTS[role].license?.acceptsEstablishment ? businessName : null,
  };
}

async function queryRegistry(
  services: ServerServices,
  query: LicenseQuery,
): Promise<LicenseCheckResult | 'attempt_limit'> {
  const isAllowed = await tryConsumeRateLimit(services, {
    action: 'licenseLookup',
    subject: `${query.state} ${query.licenseNumber}`,
    maxCount: MAX_DAILY_LOOKUP_COUNT,
    windowMs: DAY_MS,
  });
  return isAllowed ? services.licenseRegistry.checkLicense(query) : 'attempt_limit';
}

/** A registry's pass proves that a license exists, not that this account may use it. */
async function checkAccount(context: ApplicationContext, hashKey: string): Promise<CheckOutcome> {
  const revocations = await context.transaction.get(
    context.firestore
      .collection('applications')
      .where('userId', '==', context.user.id)
      .where('isRevoked', '==', true)
      .limit(1),
  );
  if (!revocations.empty) {
    return 'revoked_before';
  }
  return (await claimLicense(context, hashKey)) ? 'pass' : 'license_in_use';
}

/** Moves a `submitted` application to `auto_verified` or to `in_review`. */
export async function checkLicense(services: ServerServices, applicationId: string): Promise<void> {
  const { firestore, hashKey } = services;
  const query = createLicenseQuery(await getApplication(firestore, applicationId));
  const result = query ? await queryRegistry(services, query) : 'unavailable';
  await firestore.runTransaction(async transaction => {
    const context = await loadContext(firestore, transaction, applicationId);
    if (context.application.status !== 'submitted') {
      return;
    }
    const outcome = result === 'pass' ? await checkAccount(context, hashKey) : result;
    // The applicant can read `autoCheckResult`, so it does not tell that a license is in use.
    const autoCheckResult = outcome === 'pass' || outcome === 'fail' ? outcome : 'unavailable';
    changeStatus(context, outcome === 'pass' ? 'auto_verified' : 'in_review', { autoCheckResult });
    updateReview(context, { checkResult: CHECK_RESULTS[outcome] });
    if (outcome === 'pass') {
      requestStoreLink(context);
    }
  });
}
