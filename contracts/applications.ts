import { z } from 'zod';
import { REGISTRY_COUNTRY, ROLE_REQUIREMENTS } from './applicationRoles';
import { defineCallable } from './callable';
import { countryCodeSchema, emptySchema, idSchema, nameSchema, timestampSchema } from './common';
import { defineErrors } from './errors';
import { normalizeLicenseNumber } from './licenses';
import { MEDIA_TYPES, mediaKeySchema } from './media';
import { MAX_SALON_NAME_LENGTH } from './salons';
import { MAX_DISPLAY_NAME_LENGTH, PRO_ROLES, proStatusSchema, type ProStatus } from './users';
import { US_STATE_NAMES } from './usStates';

export const MAX_EVIDENCE_COUNT = 5;
export const MAX_FILE_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

const LICENSE_NUMBER_PATTERN = /^(?=.*\d)[\p{L}\d./-]{1,40}$/u;

export const applicationErrors = defineErrors({
  already_applied: 'You’ve already applied. Check your status in your account.',
  info_not_requested: 'This application isn’t waiting for more information.',
  reply_empty: 'Add a file or write a message first.',
  evidence_missing: 'We no longer have this file. Remove it and add it again.',
  evidence_wrong_type: 'This isn’t a PDF or a JPEG. Remove it and add another file.',
  evidence_too_large: 'This file is larger than 10 MB. Remove it and add a smaller one.',
});

/** A user has at most one application that is open or approved. */
export function canApply(proStatus: ProStatus): boolean {
  return proStatus === 'none' || proStatus === 'rejected';
}

function createNameSchema(maxLength: number): z.ZodString {
  return nameSchema.max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Takes the form's text. In the output, a field that the role or country is not asked for is `null`. */
export const applicationDetailsSchema = z
  .object({
    role: z.enum(PRO_ROLES),
    country: countryCodeSchema,
    state: z.string(),
    applicantName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
    businessName: createNameSchema(MAX_SALON_NAME_LENGTH),
    licenseNumber: z.string().overwrite(normalizeLicenseNumber),
  })
  .superRefine(({ role, country, state, applicantName, businessName, licenseNumber }, context) => {
    const { businessNameLabel, license } = ROLE_REQUIREMENTS[role];
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (applicantName === '') {
      addIssue('applicantName', 'Enter your full name.');
    }
    if (businessNameLabel && businessName === '') {
      addIssue('businessName', `Enter the ${businessNameLabel.toLowerCase()}.`);
    }
    if (country === REGISTRY_COUNTRY && !Object.keys(US_STATE_NAMES).includes(state)) {
      addIssue('state', 'Choose your state.');
    }
    if (license && licenseNumber === '' && country === REGISTRY_COUNTRY) {
      addIssue('licenseNumber', 'Enter your license number.');
    }
    if (license && licenseNumber !== '' && !LICENSE_NUMBER_PATTERN.test(licenseNumber)) {
      addIssue('licenseNumber', 'Enter the number as it’s printed, with its letters and digits.');
    }
  })
  .transform(details => {
    const { businessNameLabel, license } = ROLE_REQUIREMENTS[details.role];
    return {
      ...details,
      state: details.country === REGISTRY_COUNTRY ? details.state : null,
      businessName: businessNameLabel ? details.businessName : null,
      licenseNumber: license && details.licenseNumber !== '' ? details.licenseNumber : null,
    };
  });
export type ApplicationDetailsInput = z.input<typeof applicationDetailsSchema>;
export type ApplicationDetails = z.output<typeof applicationDetailsSchema>;

export const evidenceFileSchema = z.object({
  key: mediaKeySchema,
  name: z.string().min(1).max(MAX_FILE_NAME_LENGTH),
  mediaType: z.enum(MEDIA_TYPES),
  byteCount: z.int().nonnegative(),
});
export type EvidenceFile = z.infer<typeof evidenceFileSchema>;

const evidenceListSchema = z.array(evidenceFileSchema).min(1).max(MAX_EVIDENCE_COUNT);

const applicationStatusSchema = proStatusSchema.exclude(['none']);
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

/** `applications/{id}`. The status of the latest one is the user's `proStatus`. */
export const applicationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(PRO_ROLES),
  country: countryCodeSchema,
  state: z.string().nullable(),
  applicantName: z.string(),
  businessName: z.string().nullable(),
  licenseNumber: z.string().nullable(),
  evidence: z.array(evidenceFileSchema),
  /** `null` before the check, and when no registry covers the application. */
  autoCheckResult: z.enum(['pass', 'fail', 'unavailable']).nullable(),
  status: applicationStatusSchema,
  /** True when `status` is `rejected` because an approval was revoked. */
  isRevoked: z.boolean(),
  reviewerNote: z.string().nullable(),
  submittedAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
});
export type Application = z.infer<typeof applicationSchema>;

/** Each `evidence` key is one of the caller's uploads. */
export const submitApplication = defineCallable({
  name: 'submitApplication',
  request: z.object({ details: applicationDetailsSchema, evidence: evidenceListSchema }),
  response: z.object({ applicationId: idSchema }),
});

/** `evidence` replaces the application's list. Each key is already in it, or is a new upload. */
export const answerInfoRequest = defineCallable({
  name: 'answerInfoRequest',
  request: z.object({
    applicationId: idSchema,
    evidence: evidenceListSchema,
    reply: z.string().trim().max(MAX_NOTE_LENGTH),
  }),
  response: emptySchema,
});
