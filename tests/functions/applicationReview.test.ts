import { createReviewRoutes } from '../../dev/console/reviews';
import { applyReview } from '../../functions/src/applications/applyReview';
import { retryTasks, runTask } from '../../functions/src/applications/runTasks';
import { syncStoreLink } from '../../functions/src/applications/storeLink';
import {
  applyAs,
  editReview,
  getDocument,
  PDF_BYTES,
  STUDENT_DETAILS,
  waitForFields,
  waitForTasks,
} from '../support/applications';
import {
  addFault,
  createUser,
  firestore,
  listEmails,
  listUserDocuments,
  storeControl,
  waitUntil,
} from '../support/backend';
import { services } from '../support/server';

const APPROVAL = { decision: 'approved' };
const REVOCATION = { decision: 'revoked', reviewerNote: 'Your enrollment has ended.' };

let user;
let applicationId;

beforeEach(async () => {
  user = await createUser({ displayName: '' });
  applicationId = await applyAs(user);
});

function getStoredUser() {
  return getDocument(`users/${user.id}`);
}

function listStoreCustomers() {
  return storeControl.listCustomers({ externalId: user.id });
}

async function decide(fields) {
  await editReview(applicationId, fields);
  await waitForTasks(user);
}

function waitForFailedTask() {
  return waitUntil(async () => {
    const tasks = await listUserDocuments('applicationTasks', user.id);
    return tasks.find(task => task.failureCount > 0);
  });
}

/** Approves while the store applies the link call and loses every response. */
async function approveWithLostResponse() {
  const removeFault = await addFault({ service: 'store', mode: 'lost_response', match: [user.id] });
  await editReview(applicationId, APPROVAL);
  const task = await waitForFailedTask();
  await removeFault();
  return task;
}

describe('decisions', () => {
  it('sets up an approved user', async () => {
    await decide(APPROVAL);

    const [customer] = await listStoreCustomers();
    expect(await getStoredUser()).toMatchObject({
      proStatus: 'approved',
      role: 'student',
      country: 'CA',
      displayName: 'Demo Student',
      storeCustomerId: customer.id,
      salonId: expect.any(String),
    });
  });

  it.each([
    ['approved', 'pro_approved'],
    ['needs_info', 'pro_update'],
    ['rejected', 'pro_update'],
  ])('announces "%s" with one notification and one email', async (decision, kind) => {
    await decide({ decision, reviewerNote: 'A note.' });

    expect(await listUserDocuments('notifications', user.id)).toMatchObject([{ kind }]);
    expect(await listEmails(user.email)).toMatchObject([
      { text: expect.stringContaining('A note.') },
    ]);
  });

  it('sends a failed email again without a second notification', async () => {
    await addFault({ service: 'smtp', mode: 'error', match: [user.email], remainingCount: 1 });
    await editReview(applicationId, { decision: 'rejected', reviewerNote: 'Expired.' });

    await runTask(services, (await waitForFailedTask()).id);

    expect(await listEmails(user.email)).toHaveLength(1);
    expect(await listUserDocuments('notifications', user.id)).toHaveLength(1);
  });

  it('ignores letter case and spaces in a decision', async () => {
    const review = await editReview(applicationId, { decision: ' Needs info ', reviewerNote: 'A' });

    expect(review.status).toBe('needs_info');
  });

  it.each(['aproved', true])('explains the mistyped decision %p', async decision => {
    expect(await editReview(applicationId, { decision })).toMatchObject({
      status: 'in_review',
      decision: '',
      message: `Nothing changed. “${decision}” is not a decision. Type approved or needs_info or rejected.`,
    });
  });

  it('explains a decision that does not fit the status', async () => {
    expect(await editReview(applicationId, REVOCATION)).toMatchObject({
      status: 'in_review',
      message: expect.stringContaining('does not fit'),
    });
  });

  it('holds a rejection until its note is written', async () => {
    const waitingReview = await editReview(applicationId, { decision: 'rejected' });
    expect(waitingReview.status).toBe('in_review');

    const review = await editReview(applicationId, { reviewerNote: 'Expired.' });

    expect(review.status).toBe('rejected');
  });

  it('refuses a decision on an application that a newer one replaced', async () => {
    await editReview(applicationId, { decision: 'rejected', reviewerNote: 'Expired.' });
    await applyAs(user);

    expect(await editReview(applicationId, APPROVAL)).toMatchObject({
      status: 'rejected',
      message: expect.stringContaining('newer application'),
    });
  });

  it('renews evidence links', async () => {
    await firestore
      .doc(`reviewQueue/${applicationId}`)
      .update({ evidence: [], linksExpireAt: new Date(0) });

    const review = await editReview(applicationId, { renewLinks: true });

    expect(review.linksExpireAt.toMillis()).toBeGreaterThan(Date.now());
    expect(await (await fetch(review.evidence[0].url)).text()).toBe(PDF_BYTES.toString());
  });
});

describe('store linking', () => {
  it('publishes no link while the store’s response is lost', async () => {
    await approveWithLostResponse();

    expect(await getStoredUser()).toMatchObject({ proStatus: 'approved', storeCustomerId: null });
  });

  it('makes one store account when the schedule retries a link that failed midway', async () => {
    const task = await approveWithLostResponse();
    await firestore.doc(`applicationTasks/${task.id}`).update({ retryAt: new Date(0) });

    await retryTasks(services);

    const { storeCustomerId } = await getStoredUser();
    expect(await listStoreCustomers()).toMatchObject([{ id: storeCustomerId, isLinked: true }]);
  });
});

describe('revocation', () => {
  async function expectRevokedAndUnlinked() {
    expect(await getStoredUser()).toMatchObject({ proStatus: 'rejected', storeCustomerId: null });
    expect(await listStoreCustomers()).toMatchObject([{ isLinked: false }]);
  }

  it('unlinks the store account', async () => {
    await decide(APPROVAL);

    await decide(REVOCATION);

    await expectRevokedAndUnlinked();
  });

  it('unlinks an account whose link response was lost', async () => {
    await approveWithLostResponse();

    await editReview(applicationId, REVOCATION);

    await waitForFields(`reviewQueue/${applicationId}`, { storeAccount: 'Not linked' });
    await expectRevokedAndUnlinked();
  });

  it('stays in force when a link call reaches the store after it', async () => {
    const removeFault = await addFault({ service: 'store', mode: 'nonsense', match: [user.id] });
    await editReview(applicationId, APPROVAL);
    await waitForFailedTask();
    await removeFault();
    async function linkAfterRevocation(request, idempotencyKey) {
      await editReview(applicationId, REVOCATION);
      await waitForFields(`reviewQueue/${applicationId}`, { storeAccount: 'Not linked' });
      return services.store.linkAccount(request, idempotencyKey);
    }

    const store = { ...services.store, linkAccount: linkAfterRevocation };
    await syncStoreLink({ ...services, store }, user.id);

    await expectRevokedAndUnlinked();
  });

  it('is undone by a new approval, with the same salon and store account', async () => {
    await decide(APPROVAL);
    const { salonId, storeCustomerId } = await getStoredUser();
    await decide(REVOCATION);

    await decide(APPROVAL);

    expect(await getStoredUser()).toMatchObject({ salonId, storeCustomerId });
    expect(await listStoreCustomers()).toMatchObject([{ isLinked: true }]);
  });
});

describe('after account deletion', () => {
  it('drops a pending link without recreating the user', async () => {
    const task = await approveWithLostResponse();
    await firestore.doc(`users/${user.id}`).delete();

    await runTask(services, task.id);

    expect(await getStoredUser()).toBeUndefined();
    expect(await getDocument(`applicationTasks/${task.id}`)).toBeUndefined();
  });

  it('ignores a decision', async () => {
    await firestore.doc(`users/${user.id}`).delete();
    await firestore.doc(`reviewQueue/${applicationId}`).update(APPROVAL);

    await applyReview(services, applicationId);

    expect(await getStoredUser()).toBeUndefined();
    expect(await listUserDocuments('storeLinks', user.id)).toEqual([]);
  });
});

describe('the dev console', () => {
  it('decides through the review document', async () => {
    const body = new URLSearchParams({ decision: 'rejected', reviewerNote: 'Expired.' });

    await createReviewRoutes().request(`/${applicationId}/decision`, { method: 'POST', body });

    const application = await waitForFields(`applications/${applicationId}`, {
      status: 'rejected',
    });
    expect(application.reviewerNote).toBe('Expired.');
  });

  it('shows an applicant’s name as text', async () => {
    await applyAs(await createUser(), { ...STUDENT_DETAILS, applicantName: '<b>Demo</b>' });

    const response = await createReviewRoutes().request('/');

    expect(await response.text()).toContain('&lt;b&gt;Demo&lt;/b&gt;');
  });
});
