import { MAX_DAILY_LOOKUP_COUNT } from '../../functions/src/applications/checkLicense';
import { CHECK_RESULTS } from '../../functions/src/applications/reviewDocument';
import {
  applyAs,
  editReview,
  getDocument,
  registerLicense,
  waitForFields,
} from '../support/applications';
import { addFault, createUser, firestore, waitUntil } from '../support/backend';

afterAll(() => firestore.terminate());

/** Applies, as a new user by default, and returns the review document once the check has settled. */
async function applyAndWait(details, user?) {
  const id = await applyAs(user ?? (await createUser()), details);
  return waitUntil(async () => {
    const review = await getDocument(`reviewQueue/${id}`);
    return ['approved', 'in_review'].includes(review.status) && { ...review, id };
  }, 60_000);
}

function expectReview(review, checkOutcome) {
  expect(review).toMatchObject({ status: 'in_review', checkResult: CHECK_RESULTS[checkOutcome] });
}

it.each(['TX', 'NY', 'CT'])('approves and links a valid %s license', async state => {
  const review = await applyAndWait(await registerLicense({ state }));

  expect(review).toMatchObject({
    status: 'approved',
    checkResult: CHECK_RESULTS.pass,
    storeAccount: 'Linked',
  });
});

describe('an establishment license', () => {
  const establishment = { licenseType: 'Full Service Establishment', businessName: 'Demo Salon' };

  it.each([
    ['salon_owner', 'approved'],
    ['stylist', 'in_review'],
  ])('leaves a %s %s', async (role, expectedStatus) => {
    const details = { ...(await registerLicense(establishment)), role, businessName: 'Demo Salon' };

    expect((await applyAndWait(details)).status).toBe(expectedStatus);
  });
});

it.each([
  ['an expired license', { expirationDate: '2020-01-31' }, {}],
  ['another trade’s license', { licenseType: 'Master Electrician' }, {}],
  ['an inactive license', { state: 'CT', status: 'INACTIVE' }, {}],
  ['another holder’s name', {}, { applicantName: 'Other Applicant' }],
  ['another state’s number', {}, { state: 'NY' }],
])('sends %s to review', async (_description, license, typedDetails) => {
  expectReview(
    await applyAndWait({ ...(await registerLicense(license)), ...typedDetails }),
    'fail',
  );
});

it.concurrent.each(['error', 'throttle', 'nonsense', 'hang'])(
  'sends an application to review on the registry fault "%s"',
  async mode => {
    const details = await registerLicense();
    await addFault({ service: 'registry', mode, match: [details.licenseNumber] });

    expectReview(await applyAndWait(details), 'unavailable');
  },
);

it('sends a state without a registry to review', async () => {
  expectReview(await applyAndWait({ ...(await registerLicense()), state: 'CA' }), 'not_applicable');
});

it('sends a license that another account uses to review, however it is typed', async () => {
  const details = await registerLicense();
  await applyAndWait(details);

  const review = await applyAndWait({ ...details, licenseNumber: `# ${details.licenseNumber}` });

  expectReview(review, 'license_in_use');
});

it('sends an account whose approval was revoked to review', async () => {
  const [user, details] = await Promise.all([createUser(), registerLicense()]);
  const { id } = await applyAndWait(details, user);
  await editReview(id, { decision: 'revoked', reviewerNote: 'Not your license.' });
  await waitForFields(`reviewQueue/${id}`, { storeAccount: 'Not linked' });

  expectReview(await applyAndWait(details, user), 'revoked_before');
});

it('stops querying the registry for a number that was tried too often', async () => {
  const details = await registerLicense();
  for (let index = 0; index < MAX_DAILY_LOOKUP_COUNT; index++) {
    await applyAndWait({ ...details, applicantName: 'Other Applicant' });
  }

  expectReview(await applyAndWait(details), 'attempt_limit');
});
