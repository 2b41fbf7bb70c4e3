import { MINUTE_MS } from '../../contracts/durations';
import { ageSignInCode } from '../support/ageSignInCode';
import { createEmail, getSignInCode } from '../support/backend';
import { launchPhone } from '../support/phone';

test('a code entered after 11 minutes has expired', async () => {
  const email = createEmail();
  const phone = await launchPhone();
  await phone.press('Sign in');
  await phone.type('Email address', email);
  await phone.press('Email me a code');
  const code = await getSignInCode(email);

  await ageSignInCode(email, 11 * MINUTE_MS);
  await phone.type('6-digit code', code);

  expect(await phone.screen.findByText(/^Code expired/)).toBeOnTheScreen();
});
