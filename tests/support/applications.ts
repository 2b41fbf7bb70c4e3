import { randomInt, randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  submitApplication,
  type ApplicationDetailsInput,
  type EvidenceFile,
} from '../../contracts/applications';
import { getUploadPrefix } from '../../contracts/media';
import { consoleUrl } from '../../dev/environment';
import type { RegistryLicense } from '../../dev/fakes/registry/demoLicenses';
import { createDevServices } from '../../dev/functions/createDevServices';
import { handleSubmitApplication } from '../../functions/src/applications/applicantHandlers';
import { firestore, listUserDocuments, waitUntil } from './backend';

const services = createDevServices();

export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

export const STUDENT_DETAILS: ApplicationDetailsInput = {
  role: 'student',
  country: 'CA',
  state: '',
  applicantName: 'Demo Student',
  businessName: '',
  licenseNumber: '',
};

/** Adds a license with a new number to the registry, and returns a stylist's details for it. */
export async function registerLicense(
  overrides: Partial<RegistryLicense> = {},
): Promise<ApplicationDetailsInput> {
  const license = {
    state: 'TX',
    licenseNumber: String(randomInt(1e9, 1e10)),
    holderName: 'Demo Stylist',
    ...overrides,
  };
  await fetch(`${consoleUrl}/registry/records`, { method: 'POST', body: JSON.stringify(license) });
  const { state, licenseNumber, holderName: applicantName } = license;
  return { role: 'stylist', country: 'US', state, applicantName, businessName: '', licenseNumber };
}

export async function uploadEvidence(
  user: { id: string },
  bytes: Buffer = PDF_BYTES,
  name = 'evidence.pdf',
): Promise<EvidenceFile> {
  const key = `${getUploadPrefix(user.id)}${randomUUID()}`;
  await services.storage.write(key, bytes, 'application/pdf');
  return { key, name, mediaType: 'application/pdf', byteCount: bytes.length };
}

/** Submits through the handler, with one PDF unless `evidence` is given. Returns the ID. */
export async function applyAs(
  user: { id: string },
  details = STUDENT_DETAILS,
  evidence?: EvidenceFile[],
) {
  const request = submitApplication.request.parse({
    details,
    evidence: evidence ?? [await uploadEvidence(user)],
  });
  return (await handleSubmitApplication(services, user.id, request)).applicationId;
}

export async function getDocument(path: string) {
  return (await firestore.doc(path).get()).data();
}

/** Waits until the document at `path` has every field of `expectedFields`, and returns it. */
export function waitForFields(path: string, expectedFields: Record<string, unknown>) {
  return waitUntil(async () => {
    const data = await getDocument(path);
    return Object.entries(expectedFields).every(([name, value]) => data?.[name] === value) && data;
  }, 60_000);
}

/** Edits the review document as staff do, and returns it once the trigger has answered. */
export async function editReview(applicationId: string, fields: Record<string, unknown>) {
  const path = `reviewQueue/${applicationId}`;
  await firestore.doc(path).update({ ...fields, message: '' });
  return waitUntil(async () => {
    const review = await getDocument(path);
    return review.message !== '' && review;
  }, 60_000);
}

export async function getApplicationId(user: { id: string }) {
  return (await waitUntil(async () => (await listUserDocuments('applications', user.id))[0])).id;
}

export function waitForTasks(user: { id: string }) {
  return waitUntil(
    async () => (await listUserDocuments('applicationTasks', user.id)).length === 0,
    60_000,
  );
}

/** Adds a PDF through the preview's document picker. */
export async function attachPdf(page: Page, name: string, buffer: Buffer = PDF_BYTES) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add from Files' }).click();
  await (await pendingChooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}
