import type { Page } from '@playwright/test';
import { attachPdf, editReview, getApplicationId, registerLicense } from '../support/applications';
import { auth, createEmail, getSignInCode } from '../support/backend';
import { expectText, openApp, press, test } from '../support/browser';

const WHOLESALE_PRICE = 'From $260.00';

async function startAsGuest(page: Page, role: RegExp, country: string) {
  await openApp(page);
  await press(page, 'Apply for Pro Access');
  await press(page, role, 'radio');
  await press(page, 'Continue');
  await page.getByLabel('Search countries').fill(country);
  await press(page, country, 'radio');
  await press(page, `Continue with ${country}`);
}

async function signInAndSubmit(page: Page, email: string) {
  await press(page, 'Sign in to continue');
  await page.getByLabel('Email address').fill(email);
  await press(page, 'Email me a code');
  await page.getByLabel('6-digit code').fill(await getSignInCode(email));
  await attachPdf(page, 'evidence.pdf');
  await press(page, 'Continue');
  await press(page, 'Submit application');
}

test('a guest reaches pro prices by the automatic license check', async ({ page }) => {
  const { applicantName, licenseNumber } = await registerLicense();
  await startAsGuest(page, /^Stylist/, 'United States');
  await page.getByLabel('Full name').fill(applicantName);
  await press(page, 'State: Choose a state');
  await press(page, 'Texas', 'radio');
  await page.getByLabel('License number').fill(licenseNumber);
  await press(page, 'Continue');
  await signInAndSubmit(page, createEmail());

  await press(page, 'Shop at your prices');

  await expectText(page, WHOLESALE_PRICE);
});

test('a guest reaches pro prices by review, after a request for information', async ({ page }) => {
  const email = createEmail();
  await startAsGuest(page, /^Student/, 'Ireland');
  await page.getByLabel('Full name').fill('Demo Student');
  await press(page, 'Continue');
  await signInAndSubmit(page, email);
  await expectText(page, 'We’re reviewing your application');
  const applicationId = await getApplicationId({ id: (await auth.getUserByEmail(email)).uid });

  await editReview(applicationId, { decision: 'needs_info', reviewerNote: 'Add your student ID.' });
  await expectText(page, 'Add your student ID.');
  await attachPdf(page, 'student-id.pdf');
  await press(page, 'Send to our team');
  await expectText(page, 'We’re reviewing your application');
  await editReview(applicationId, { decision: 'approved' });
  await press(page, 'Shop at your prices');

  await expectText(page, WHOLESALE_PRICE);
});
