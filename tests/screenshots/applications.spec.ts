import type { Page } from '@playwright/test';
import { getUploadPrefix, getUserPrefix } from '../../contracts/media';
import {
  applyAs,
  attachPdf,
  editReview,
  PDF_BYTES,
  registerLicense,
  uploadEvidence,
  STUDENT_DETAILS,
} from '../support/applications';
import { addFault, createUser, firestore } from '../support/backend';
import { expectText, openApp, openTab, press, test } from '../support/browser';
import { capture } from '../support/capture';

const LARGE_PDF_BYTES = Buffer.concat([PDF_BYTES], 1_250_000);

async function openProAccess(page: Page, user: { id: string }) {
  await openApp(page, user);
  await openTab(page, 'Account');
  await press(page, /^Pro Access/);
}

test('the form as a guest', async ({ page }) => {
  await openApp(page);
  await press(page, 'Apply for Pro Access');
  await press(page, /^Salon owner/, 'radio');
  await capture(page, 'application-role');

  await press(page, 'Continue');
  await page.getByLabel('Search countries').fill('Atlantis');
  await capture(page, 'application-country-no-match');
  await press(page, 'Clear search');
  await press(page, 'United States', 'radio');
  await capture(page, 'application-country');

  await press(page, 'Continue with United States');
  await press(page, 'Continue');
  await expectText(page, 'Enter your full name.');
  await capture(page, 'application-details-invalid');

  await page.getByLabel('Full name').fill('Demo Owner');
  await page.getByLabel('Salon name').fill('Demo Salon');
  await page.getByLabel('Personal or salon license number').fill('9000004');
  await press(page, 'State: Choose a state');
  await capture(page, 'application-state');
  await press(page, 'Texas', 'radio');
  await capture(page, 'application-details');

  await press(page, 'Continue');
  await capture(page, 'application-sign-in');

  await press(page, 'Back');
  await expectText(page, 'Tell us about you');
  await press(page, 'Finish later');
  await expectText(page, 'Browse as guest');
});

test('evidence and review', async ({ page, context }) => {
  const user = await createUser({ displayName: 'Demo Student' });
  await openProAccess(page, user);
  await press(page, /^Student/, 'radio');
  await press(page, 'Continue');
  await press(page, 'Canada', 'radio');
  await press(page, 'Continue with Canada');
  await press(page, 'Continue');
  await capture(page, 'application-evidence-empty');

  const uploadFault = { service: 'storage' as const, match: ['PUT', getUploadPrefix(user.id)] };
  await attachPdf(page, 'enrollment-letter.pdf', LARGE_PDF_BYTES);
  await expectText(page, '1.2 MB · Uploaded');
  await addFault({ ...uploadFault, mode: 'error', remainingCount: 1 });
  await attachPdf(page, 'student-id-front-and-back-scanned-at-the-library.pdf');
  await expectText(page, 'Not uploaded');
  await addFault({ ...uploadFault, mode: 'hang', remainingCount: 1 });
  await attachPdf(page, 'timetable.pdf', LARGE_PDF_BYTES);
  await expectText(page, 'Uploading 100%');
  await capture(page, 'application-evidence');

  await press(page, 'Remove timetable.pdf');
  await press(page, /^Retry/);
  await expectText(page, '1 KB · Uploaded');
  await press(page, 'Continue');
  await capture(page, 'application-review');

  await addFault({ service: 'storage', mode: 'error', match: ['PUT', getUserPrefix(user.id)] });
  await press(page, 'Submit application');
  await expectText(page, 'We couldn’t transfer that file');
  await capture(page, 'application-review-failed');

  await context.setOffline(true);
  await expectText(page, 'Your application is saved');
  await capture(page, 'application-review-offline');
});

test('the status of a reviewed application', async ({ page }) => {
  const user = await createUser();
  const evidence = await uploadEvidence(user, LARGE_PDF_BYTES, 'enrollment-letter.pdf');
  const applicationId = await applyAs(user, STUDENT_DETAILS, [evidence]);
  await openProAccess(page, user);
  await expectText(page, 'We’re reviewing your application');
  await capture(page, 'application-in-review');

  await editReview(applicationId, {
    decision: 'needs_info',
    reviewerNote: 'This letter is from last year. Please add one for the current term.',
  });
  await expectText(page, 'We need a little more');
  await capture(page, 'application-needs-info');
  await page.getByLabel('Message (optional)').fill('The new letter arrives on Monday.');
  await press(page, 'Back');
  await capture(page, 'application-needs-info-leave');
  await press(page, 'Keep editing');

  await editReview(applicationId, {
    decision: 'rejected',
    reviewerNote: 'We couldn’t confirm your enrollment with the school.',
  });
  await expectText(page, 'We couldn’t approve your application');
  await capture(page, 'application-rejected');

  await addFault({ service: 'store', mode: 'nonsense', match: [user.id] });
  await editReview(applicationId, { decision: 'approved' });
  await expectText(page, 'You’re approved');
  await capture(page, 'application-setting-up');

  await editReview(applicationId, { decision: 'revoked', reviewerNote: 'Your course has ended.' });
  await expectText(page, 'Your Pro Access has ended');
  await capture(page, 'application-revoked');
  await press(page, 'Apply again');
  await expectText(page, 'What do you do?');
});

test('the status of an automatic check', async ({ page }) => {
  const user = await createUser();
  const applicationId = await applyAs(user, { ...(await registerLicense()), state: 'CA' });
  const application = firestore.doc(`applications/${applicationId}`);
  await openProAccess(page, user);

  // These two statuses last for moments, so the test holds them.
  await application.update({ state: 'TX', status: 'submitted' });
  await expectText(page, 'We’re checking your license');
  await capture(page, 'application-submitted');
  await application.update({ status: 'auto_verified' });
  await expectText(page, 'Your license is verified');
  await capture(page, 'application-auto-verified');

  await application.update({ status: 'in_review' });
  await editReview(applicationId, { decision: 'approved' });
  await expectText(page, 'You have Pro Access');
  await capture(page, 'application-approved');

  await application.delete();
  await capture(page, 'application-approved-without-document');
  await expectText(page, 'You have Pro Access');
});
