import { addFault, createEmail } from '../support/backend';
import { expectText, openApp, press, test } from '../support/browser';
import { capture } from '../support/capture';

test('onboarding and sign-in', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await capture(page, 'onboarding');

  await press(page, 'Sign in');
  await capture(page, 'sign-in');

  await page.getByLabel('Email address').fill('stylist');
  await press(page, 'Email me a code');
  await expectText(page, 'Enter an email address');
  await capture(page, 'sign-in-invalid');

  await addFault({ service: 'smtp', mode: 'error', match: [email], remainingCount: 1 });
  await page.getByLabel('Email address').fill(email);
  await press(page, 'Email me a code');
  await expectText(page, 'We couldn’t send the email');
  await capture(page, 'sign-in-failed');

  await press(page, 'Email me a code');
  await page.getByLabel('6-digit code').fill('204');
  await capture(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill('204815');
  await expectText(page, 'Wrong code');
  await capture(page, 'sign-in-code-wrong');
});
