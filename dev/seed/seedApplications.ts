import {
  applicationDetailsSchema,
  type Application,
  type ApplicationDetailsInput,
} from '../../contracts/applications';
import { DAY_MS } from '../../contracts/durations';
import { getUserPrefix } from '../../contracts/media';
import type { User } from '../../contracts/users';
import { createReviewDocument } from '../../functions/src/applications/reviewDocument';
import type { ServerServices } from '../../functions/src/services/ServerServices';
import { renderEvidenceImage } from './renderEvidenceImage';
import type { SeededUsers } from './SeededUsers';

export interface ApplicationSeed extends Pick<Application, 'status'> {
  details: Pick<ApplicationDetailsInput, 'role'> & Partial<ApplicationDetailsInput>;
  documentTitle: string;
  reviewerNote?: string;
  ageDays: number;
}

const LICENSE_TITLE = 'Cosmetology license';

const APPLICATION_SEEDS: Partial<Record<keyof SeededUsers, ApplicationSeed>> = {
  owner: {
    status: 'approved',
    details: { role: 'salon_owner', businessName: 'Demo Salon', licenseNumber: 'CA-100001' },
    documentTitle: 'Establishment license',
    ageDays: 120,
  },
  teammate: {
    status: 'approved',
    details: { role: 'stylist', licenseNumber: 'CA-100002' },
    documentTitle: LICENSE_TITLE,
    ageDays: 110,
  },
  stylist: {
    status: 'approved',
    details: { role: 'stylist', licenseNumber: 'CA-100003' },
    documentTitle: LICENSE_TITLE,
    ageDays: 9,
  },
  distributor: {
    status: 'approved',
    details: { role: 'distributor', businessName: 'Demo Supply' },
    documentTitle: 'Business registration',
    ageDays: 60,
  },
  inReview: {
    status: 'in_review',
    details: { role: 'student' },
    documentTitle: 'Enrollment letter',
    ageDays: 1,
  },
  needsInfo: {
    status: 'needs_info',
    details: { role: 'stylist', licenseNumber: 'CA-100004' },
    documentTitle: LICENSE_TITLE,
    reviewerNote: 'We can’t see the expiry date on your license. Please add a photo that shows it.',
    ageDays: 3,
  },
  rejected: {
    status: 'rejected',
    details: { role: 'stylist', licenseNumber: 'CA-100005' },
    documentTitle: LICENSE_TITLE,
    reviewerNote: 'This license has expired. Please apply again once it’s renewed.',
    ageDays: 6,
  },
};

/** Writes an application, its evidence and its review document, and sends no notification. */
export async function seedApplication(
  { firestore, storage }: ServerServices,
  user: User,
  { status, details, documentTitle, reviewerNote, ageDays }: ApplicationSeed,
): Promise<string> {
  const reference = firestore.collection('applications').doc();
  const key = `${getUserPrefix(user.id)}evidence/${reference.id}`;
  const bytes = await renderEvidenceImage(documentTitle, user.displayName);
  await storage.write(key, bytes, 'image/jpeg');

  const submittedAt = Date.now() - ageDays * DAY_MS;
  const isDecided = ['approved', 'needs_info', 'rejected'].includes(status);
  const application: Omit<Application, 'id' | 'decidedAt'> = {
    ...applicationDetailsSchema.parse({
      applicantName: user.displayName,
      country: 'US',
      state: 'CA',
      businessName: '',
      licenseNumber: '',
      ...details,
    }),
    userId: user.id,
    evidence: [
      { key, name: `${documentTitle}.jpg`, mediaType: 'image/jpeg', byteCount: bytes.length },
    ],
    autoCheckResult: null,
    status,
    isRevoked: false,
    reviewerNote: reviewerNote ?? null,
    submittedAt,
  };
  await firestore
    .batch()
    .create(reference, {
      ...application,
      submittedAt: new Date(submittedAt),
      decidedAt: isDecided ? new Date(submittedAt + DAY_MS) : null,
    })
    .create(firestore.doc(`reviewQueue/${reference.id}`), {
      ...(await createReviewDocument(storage, application, user.email)),
      storeAccount: user.storeCustomerId ? 'Linked' : 'Not linked',
    })
    .update(firestore.doc(`users/${user.id}`), { proStatus: status })
    .commit();
  return reference.id;
}

export async function seedApplications(
  services: ServerServices,
  users: SeededUsers,
): Promise<void> {
  await Promise.all(
    Object.entries(APPLICATION_SEEDS).map(([name, seed]) =>
      seedApplication(services, users[name as keyof SeededUsers], seed),
    ),
  );
}
