import { randomUUID } from 'node:crypto';
import { requestCode, verifyCode } from '../../contracts/auth';
import { MINUTE_MS } from '../../contracts/durations';
import { ensureUser } from '../../functions/src/auth/ensureUser';
import {
  getCodeReference,
  redeemSignInCode,
  sendSignInCode,
} from '../../functions/src/auth/signInCodes';
import { consumeRateLimit } from '../../functions/src/platform/rateLimit';
import { ageSignInCode } from '../support/ageSignInCode';
import {
  addFault,
  auth,
  createEmail,
  createUser,
  firestore,
  getSignInCode,
  listEmails,
} from '../support/backend';
import { callAs } from '../support/callAs';
import { services } from '../support/server';

async function issueCode(email = createEmail()) {
  await sendSignInCode(services, randomUUID(), email);
  const code = await getSignInCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function getOutcome(email: string, code: string) {
  return redeemSignInCode(services, email, code).then(
    () => 'accepted',
    error => error.code,
  );
}

test('the first sign-in creates a user without any privilege', async () => {
  const { email, code } = await issueCode();

  await callAs(null, verifyCode, { email, code });

  const { uid } = await auth.getUserByEmail(email);
  expect((await firestore.doc(`users/${uid}`).get()).data()).toMatchObject({
    email,
    role: 'none',
    proStatus: 'none',
    storeCustomerId: null,
    pushOptIn: false,
  });
});

test('a later sign-in returns the same user', async () => {
  const user = await createUser();

  expect(await ensureUser(services, user.email)).toBe(user.id);
});

test('a login that someone registered with a password does not become the account', async () => {
  const email = createEmail();
  const { uid } = await auth.createUser({ email, password: randomUUID() });

  expect(await ensureUser(services, email)).not.toBe(uid);
});

test('case and spaces in the address are ignored', async () => {
  const email = createEmail();

  await callAs(null, requestCode, { email: `  ${email.toUpperCase().replace('@', ' @')} ` });

  expect(await getOutcome(email, await getSignInCode(email))).toBe('accepted');
});

test('an invalid address is refused', async () => {
  await expect(callAs(null, requestCode, { email: 'stylist' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('the response is the same with and without an account', async () => {
  const user = await createUser();

  expect(await callAs(null, requestCode, { email: user.email })).toEqual(
    await callAs(null, requestCode, { email: createEmail() }),
  );
});

test('the stored document holds neither the code nor the address', async () => {
  const { email } = await issueCode();

  const snapshot = await getCodeReference(services, email).get();

  expect(snapshot.id).toMatch(/^[0-9a-f]{64}$/);
  expect(snapshot.data()).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    expiresAt: expect.anything(),
    wrongEntryCount: 0,
  });
});

test('a code works once, also when sent twice in parallel', async () => {
  const { email, code } = await issueCode();

  const outcomes = await Promise.all([getOutcome(email, code), getOutcome(email, code)]);

  expect(outcomes.sort()).toEqual(['accepted', 'code_expired']);
});

test('a code still works after 9 minutes', async () => {
  const { email, code } = await issueCode();
  await ageSignInCode(email, 9 * MINUTE_MS);

  expect(await getOutcome(email, code)).toBe('accepted');
});

test('the right code works after four wrong entries', async () => {
  const { email, code, wrongCode } = await issueCode();
  for (let entryIndex = 0; entryIndex < 4; entryIndex++) {
    await getOutcome(email, wrongCode);
  }

  expect(await getOutcome(email, code)).toBe('accepted');
});

test('five wrong entries in parallel end the code', async () => {
  const { email, code, wrongCode } = await issueCode();

  await Promise.all(Array.from({ length: 5 }, () => getOutcome(email, wrongCode)));

  expect(await getOutcome(email, code)).toBe('too_many_attempts');
});

test('a new code works after the old one was ended', async () => {
  const { email } = await issueCode();
  await getCodeReference(services, email).update({ wrongEntryCount: 5 });

  const { code } = await issueCode(email);

  expect(await getOutcome(email, code)).toBe('accepted');
});

test('a sixth request for one address sends no email', async () => {
  const email = createEmail();
  for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
    await issueCode(email);
  }

  await expect(issueCode(email)).rejects.toMatchObject({ code: 'rate_limited' });
  expect(await listEmails(email)).toHaveLength(5);
});

test('a caller is limited across addresses', async () => {
  const caller = randomUUID();
  for (let requestIndex = 0; requestIndex < 60; requestIndex++) {
    await consumeRateLimit(services, {
      action: 'codesByCaller',
      subject: caller,
      maxCount: 60,
      windowMs: MINUTE_MS,
    });
  }

  await expect(sendSignInCode(services, caller, createEmail())).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('a failing mail server is reported', async () => {
  const email = createEmail();
  await addFault({ service: 'smtp', mode: 'error', match: [email] });

  await expect(issueCode(email)).rejects.toMatchObject({ code: 'email_unavailable' });
});
