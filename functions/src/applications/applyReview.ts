import { z } from 'zod';
import { MAX_NOTE_LENGTH, type ApplicationStatus } from '../../../contracts/applications';
import { commonErrors } from '../../../contracts/errors';
import type { ServerServices } from '../services/ServerServices';
import { loadContext, updateReview, type ApplicationContext } from './ApplicationContext';
import { claimLicense } from './licenseClaims';
import { recordDecision } from './recordDecision';
import {
  createEvidenceLinks,
  DECISIONS,
  type Decision,
  type ReviewDocument,
} from './reviewDocument';
import { requestStoreLink, requestStoreUnlink } from './storeLink';

const OPEN_DECISIONS: Decision[] = ['approved', 'needs_info', 'rejected'];

const ALLOWED_DECISIONS: Record<ApplicationStatus, Decision[]> = {
  submitted: OPEN_DECISIONS,
  in_review: OPEN_DECISIONS,
  needs_info: OPEN_DECISIONS,
  auto_verified: ['revoked'],
  approved: ['revoked'],
  rejected: ['approved'],
};

/** The database console lets staff give a field any type, or delete it. */
const coercedTextSchema = z
  .unknown()
  .optional()
  .transform(value => String(value ?? '').trim());

const staffInputSchema = z.object({
  decision: coercedTextSchema,
  reviewerNote: coercedTextSchema,
  renewLinks: coercedTextSchema.transform(text => /^(true|yes)$/i.test(text)),
});

export function hasStaffRequest(review: unknown): boolean {
  const input = staffInputSchema.safeParse(review).data;
  return input !== undefined && (input.decision !== '' || input.renewLinks);
}

async function isLatestApplication(context: ApplicationContext): Promise<boolean> {
  const latest = await context.transaction.get(
    context.firestore
      .collection('applications')
      .where('userId', '==', context.user.id)
      .orderBy('submittedAt', 'desc')
      .limit(1),
  );
  return latest.docs[0]?.id === context.application.id;
}

function refuseDecision(explanation: string): Partial<ReviewDocument> {
  return { decision: '', message: `Nothing changed. ${explanation}` };
}

/** Returns the changes to the review document that report the outcome to staff. */
async function applyDecision(
  context: ApplicationContext,
  hashKey: string,
  decisionInput: string,
  note: string,
): Promise<Partial<ReviewDocument>> {
  const normalizedDecision = decisionInput.toLowerCase().replace(/[\s-]+/g, '_');
  const decision = DECISIONS.find(candidate => candidate === normalizedDecision);
  const allowedDecisions = ALLOWED_DECISIONS[context.application.status];
  const instruction = `Type ${allowedDecisions.join(' or ')}.`;
  if (!(await isLatestApplication(context))) {
    return refuseDecision('This person has a newer application. Decide that one.');
  }
  if (!decision) {
    return refuseDecision(`“${decisionInput.slice(0, 40)}” is not a decision. ${instruction}`);
  }
  if (!allowedDecisions.includes(decision)) {
    return refuseDecision(`“${decision}” does not fit this application’s status. ${instruction}`);
  }
  // The console saves one field at a time, so `decision` is kept until its note is valid.
  if (note === '' && decision !== 'approved') {
    return { message: `Waiting for reviewerNote: “${decision}” needs a note for the applicant.` };
  }
  if (note.length > MAX_NOTE_LENGTH) {
    return { message: `Waiting for reviewerNote: shorten it to ${MAX_NOTE_LENGTH} characters.` };
  }

  if (decision === 'approved') {
    await claimLicense(context, hashKey);
    requestStoreLink(context);
  }
  if (decision === 'revoked') {
    requestStoreUnlink(context);
  }
  recordDecision(context, decision, note || null);
  updateReview(context, {}, `${decision}. ${note}`.trim());
  return {
    decision: '',
    reviewerNote: '',
    message: `Done: ${decision}. The applicant gets a notification and an email.`,
  };
}

/** Acts on the fields that staff edit, and resets them. Safe to repeat. */
export async function applyReview(
  { firestore, storage, hashKey }: ServerServices,
  applicationId: string,
): Promise<void> {
  try {
    await firestore.runTransaction(async transaction => {
      const context = await loadContext(firestore, transaction, applicationId);
      const review = await transaction.get(firestore.doc(`reviewQueue/${applicationId}`));
      if (!hasStaffRequest(review.data())) {
        return;
      }
      const { decision, reviewerNote, renewLinks } = staffInputSchema.parse(review.data());
      const changes: Partial<ReviewDocument> = {
        ...(renewLinks && {
          ...(await createEvidenceLinks(storage, context.application.evidence)),
          renewLinks: false,
          message: 'Done: the evidence links are renewed.',
        }),
        ...(decision && (await applyDecision(context, hashKey, decision, reviewerNote))),
      };
      // A waiting decision invokes the trigger again. Writing its message again would loop.
      const isStillWaiting =
        !renewLinks && !('decision' in changes) && changes.message === review.get('message');
      if (!isStillWaiting) {
        updateReview(context, changes);
      }
    });
  } catch (error) {
    // The account was deleted after the edit.
    if (!commonErrors.matches(error, 'not_found')) {
      throw error;
    }
  }
}
