import { countries, type TCountryCode } from 'countries-list';
import type { Application, ApplicationStatus, EvidenceFile } from '../../../contracts/applications';
import { DAY_MS, SECOND_MS } from '../../../contracts/durations';
import { ROLE_LABELS } from '../../../contracts/users';
import type { ObjectStorage } from '../services/ObjectStorage';

const LINK_LIFETIME_MS = DAY_MS;

export const DECISIONS = ['approved', 'needs_info', 'rejected', 'revoked'] as const;
export type Decision = (typeof DECISIONS)[number];

/** The text of `checkResult` for each outcome of the automatic check. */
export const CHECK_RESULTS = {
  not_applicable: 'Not checked: no registry covers this role or location.',
  pending: 'Checking the state registry.',
  pass: 'Passed: the number, license type, name and expiry agree with the state registry.',
  fail: 'Failed: the state registry has no current license with this number and name.',
  unavailable: 'Not checked: the state registry did not answer.',
  attempt_limit: 'Not checked: this license number was tried too many times today.',
  license_in_use: 'The license is valid, but another account already uses it.',
  revoked_before: 'The license is valid, but an earlier approval of this account was revoked.',
};
export type CheckOutcome = keyof typeof CHECK_RESULTS;

interface EvidenceLinks {
  evidence: { name: string; url: string }[];
  linksExpireAt: Date;
}

/** `reviewQueue/{applicationId}`. Staff edit `decision`, `reviewerNote` and `renewLinks`. */
export interface ReviewDocument extends EvidenceLinks {
  decision: string;
  reviewerNote: string;
  renewLinks: boolean;
  /** The server's answer to the last edit. */
  message: string;
  status: ApplicationStatus | 'revoked';
  userId: string;
  email: string;
  applicantName: string;
  applicantReply: string;
  role: string;
  country: string;
  state: string | null;
  businessName: string | null;
  licenseNumber: string | null;
  checkResult: string;
  storeAccount: 'Not linked' | 'Linking' | 'Linked' | 'Unlinking';
  history: string[];
  submittedAt: Date;
}

export async function createEvidenceLinks(
  storage: ObjectStorage,
  files: EvidenceFile[],
): Promise<EvidenceLinks> {
  const linksExpireAt = new Date(Date.now() + LINK_LIFETIME_MS);
  const evidence = await Promise.all(
    files.map(async ({ key, name }) => ({
      name,
      url: await storage.createDownloadUrl(key, LINK_LIFETIME_MS / SECOND_MS),
    })),
  );
  return { evidence, linksExpireAt };
}

export async function createReviewDocument(
  storage: ObjectStorage,
  application: Omit<Application, 'id' | 'decidedAt'>,
  email: string,
): Promise<ReviewDocument> {
  const { status, userId, applicantName, state, businessName, licenseNumber } = application;
  return {
    decision: '',
    reviewerNote: '',
    renewLinks: false,
    message: '',
    status,
    userId,
    email,
    applicantName,
    applicantReply: '',
    role: ROLE_LABELS[application.role],
    country: countries[application.country as TCountryCode].name,
    state,
    businessName,
    licenseNumber,
    checkResult: CHECK_RESULTS[status === 'submitted' ? 'pending' : 'not_applicable'],
    storeAccount: 'Not linked',
    history: [],
    submittedAt: new Date(application.submittedAt),
    ...(await createEvidenceLinks(storage, application.evidence)),
  };
}
