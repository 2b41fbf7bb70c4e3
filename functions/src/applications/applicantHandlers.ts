import { countries } from 'countries-list';
import type { z } from 'zod';
import {
  applicationErrors,
  canApply,
  type answerInfoRequest,
  type Application,
  type ApplicationDetails,
  type EvidenceFile,
  type submitApplication,
} from '../../../contracts/applications';
import { MINUTE_MS } from '../../../contracts/durations';
import { commonErrors } from '../../../contracts/errors';
import { userSchema, type User } from '../../../contracts/users';
import { parseDocument } from '../platform/documents';
import { consumeRateLimit } from '../platform/rateLimit';
import { getUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';
import { changeStatus, getApplication, loadContext, updateReview } from './ApplicationContext';
import { createLicenseQuery } from './checkLicense';
import { importEvidence, removeFiles } from './evidence';
import { createEvidenceLinks, createReviewDocument } from './reviewDocument';
import { enqueueTask } from './tasks';

export const MAX_SUBMISSION_COUNT = 10;

function consumeSubmission(services: ServerServices, userId: string): Promise<void> {
  return consumeRateLimit(services, {
    action: 'application',
    subject: userId,
    maxCount: MAX_SUBMISSION_COUNT,
    windowMs: 10 * MINUTE_MS,
  });
}

function assertCanApply({ id, proStatus }: User): void {
  if (!canApply(proStatus)) {
    throw applicationErrors.create('already_applied', `User ${id} has proStatus=${proStatus}`);
  }
}

function assertAwaitsInfo({ id, status }: Application): void {
  if (status !== 'needs_info') {
    throw applicationErrors.create('info_not_requested', `Application ${id} has status=${status}`);
  }
}

function createApplication(
  { firestore, storage }: ServerServices,
  userId: string,
  details: ApplicationDetails,
  evidence: EvidenceFile[],
): Promise<string> {
  const status = createLicenseQuery(details) ? 'submitted' : 'in_review';
  const application: Omit<Application, 'id'> = {
    ...details,
    userId,
    evidence,
    autoCheckResult: null,
    status,
    isRevoked: false,
    reviewerNote: null,
    submittedAt: Date.now(),
    decidedAt: null,
  };
  const reference = firestore.collection('applications').doc();
  const userReference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async transaction => {
    const user = parseDocument(await transaction.get(userReference), userSchema);
    assertCanApply(user);
    const review = await createReviewDocument(storage, application, user.email);
    transaction.create(reference, { ...application, submittedAt: review.submittedAt });
    transaction.create(firestore.doc(`reviewQueue/${reference.id}`), review);
    transaction.update(userReference, { proStatus: status });
    if (status === 'submitted') {
      const action = { kind: 'checkLicense', applicationId: reference.id } as const;
      enqueueTask({ firestore, transaction }, userId, action);
    }
    return reference.id;
  });
}

export async function handleSubmitApplication(
  services: ServerServices,
  userId: string,
  { details, evidence: uploads }: z.output<typeof submitApplication.request>,
): Promise<{ applicationId: string }> {
  if (!(details.country in countries)) {
    throw commonErrors.create('invalid_request', `country=${details.country} is unknown`);
  }
  assertCanApply(await getUser(services.firestore, userId));
  await consumeSubmission(services, userId);
  const applicationId = await importEvidence(services.storage, userId, uploads, evidence =>
    createApplication(services, userId, details, evidence),
  );
  return { applicationId };
}

function excludeFiles(files: EvidenceFile[], excludedFiles: EvidenceFile[]): EvidenceFile[] {
  return files.filter(file => !excludedFiles.some(({ key }) => key === file.key));
}

export async function handleAnswerInfoRequest(
  services: ServerServices,
  userId: string,
  { applicationId, evidence: files, reply }: z.output<typeof answerInfoRequest.request>,
): Promise<Record<string, never>> {
  const { firestore, storage } = services;
  const application = await getApplication(firestore, applicationId);
  if (application.userId !== userId) {
    throw commonErrors.create('forbidden', `Application ${applicationId} is not of user ${userId}`);
  }
  assertAwaitsInfo(application);
  const uploads = excludeFiles(files, application.evidence);
  if (uploads.length === 0 && reply === '') {
    throw applicationErrors.create('reply_empty', 'reply is empty and evidence has no new upload');
  }
  await consumeSubmission(services, userId);

  const removedFiles = excludeFiles(application.evidence, files);
  await importEvidence(storage, userId, uploads, async addedFiles => {
    const evidence = [...excludeFiles(application.evidence, removedFiles), ...addedFiles];
    const links = await createEvidenceLinks(storage, evidence);
    await firestore.runTransaction(async transaction => {
      const context = await loadContext(firestore, transaction, applicationId);
      assertAwaitsInfo(context.application);
      changeStatus(context, 'in_review', { evidence, reviewerNote: null, decidedAt: null });
      updateReview(
        context,
        { ...links, applicantReply: reply, message: 'The applicant has answered.' },
        `applicant answered (files added: ${addedFiles.length}, removed: ${removedFiles.length}). ${reply}`.trim(),
      );
    });
  });
  await removeFiles(storage, removedFiles);
  return {};
}
