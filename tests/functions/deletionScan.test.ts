import { randomUUID } from 'node:crypto';
import { DELETION_DELAY_DAYS } from '../../contracts/account';
import { DAY_MS } from '../../contracts/durations';
import { joinSalon, inviteToSalon } from '../../dev/seed/joinSalon';
import { deleteAccount } from '../../functions/src/account/deleteAccount';
import { handleRequestDeletion } from '../../functions/src/account/deletionRequests';
import { getCodeReference, sendSignInCode } from '../../functions/src/auth/signInCodes';
import { confirmUserCheckout } from '../../functions/src/checkout/confirmUserCheckout';
import { createUserCheckout } from '../../functions/src/checkout/createUserCheckout';
import { handleCopyOwnClients } from '../../functions/src/clients/copyOwnClients';
import { handleSaveMatchToClient } from '../../functions/src/clients/saveMatchToClient';
import { refreshUserOrders } from '../../functions/src/orders/reconcileOrders';
import { getUser } from '../../functions/src/platform/users';
import {
  applyAs,
  registerLicense,
  uploadEvidence,
  waitForFields,
  waitForTasks,
} from '../support/applications';
import {
  createEmail,
  createProUser,
  createUser,
  firestore,
  listStockedVariants,
  storeControl,
} from '../support/backend';
import { createEntry } from '../support/clients';
import { findTraces } from '../support/findTraces';
import { services } from '../support/server';
import { createMatch, HONEY_MELT_CODE } from '../support/shadeMatches';

const NO_TRACES = { documentPaths: [], fileKeys: [] };

let user;
let team;
let tracesBeforeDeletion;

async function createApprovedApplicant() {
  const applicant = await createUser();
  const applicationId = await applyAs(applicant, await registerLicense());
  await waitForFields(`applications/${applicationId}`, { status: 'approved' });
  await waitForTasks(applicant);
  return getUser(firestore, applicant.id);
}

async function placeOrder() {
  const [variant] = listStockedVariants(1);
  const { checkoutId } = await createUserCheckout(services, user.id, {
    attemptId: randomUUID(),
    pendingCheckoutId: null,
    lines: [{ variantId: variant.id, quantity: 1, expectedUnitAmount: null }],
  });
  // A webhook could otherwise arrive during the deletion.
  await storeControl.setWebhookDelivery(user.storeCustomerId, 'dropped');
  await storeControl.payCheckout(checkoutId);
  const { order } = await confirmUserCheckout(services, user.id, { checkoutId });
  await refreshUserOrders(services, user.id);
  // The app writes templates and clients directly, so they have no handler to call.
  const template = { userId: user.id, name: 'Restock', lines: order.lines };
  await firestore.collection('templates').add(template);
}

async function saveMatchToNewClient() {
  const [match, client] = await Promise.all([createMatch(user), createEntry(user, 'client')]);
  const request = { matchId: match.id, shadeCode: HONEY_MELT_CODE, clientId: client.id };
  await handleSaveMatchToClient(services, user.id, request);
}

async function joinTeam() {
  const owner = await createProUser();
  await inviteToSalon(services, user, createEmail());
  await joinSalon(services, owner, user);
  await handleCopyOwnClients(services, user.id, { cursor: null });
  await inviteToSalon(services, await createProUser(), user.email);
  return { id: owner.salonId };
}

// When a feature stores something new, use it here.
beforeAll(async () => {
  user = await createApprovedApplicant();
  await firestore.doc(`users/${user.id}`).update({ pushOptIn: true });
  await sendSignInCode(services, randomUUID(), user.email);
  await uploadEvidence(user);
  await placeOrder();
  await saveMatchToNewClient();
  team = await joinTeam();
  await handleRequestDeletion(services, user.id);
  tracesBeforeDeletion = await findTraces(user.id);

  await deleteAccount(services, user.id, Date.now() + DELETION_DELAY_DAYS * DAY_MS);
}, 180_000);

it('starts from a user with data in every feature', () => {
  const { documentPaths, fileKeys } = tracesBeforeDeletion;

  expect(documentPaths.map(path => path.split('/')[0])).toEqual(
    expect.arrayContaining([
      ...['users', 'applications', 'reviewQueue', 'licenseClaims', 'storeLinks', 'salons'],
      ...['checkouts', 'orders', 'orderSyncCursors', 'templates', 'notifications'],
      ...['shadeMatches', 'matchQuotas'],
    ]),
  );
  expect(new Set(fileKeys.map(key => key.split('/')[0]))).toEqual(new Set(['uploads', 'users']));
});

it('finds the email address nowhere', async () => {
  expect(await findTraces(user.email)).toEqual(NO_TRACES);
});

it('finds no sign-in code', async () => {
  expect((await getCodeReference(services, user.email).get()).exists).toBe(false);
});

it('finds none of the user’s files', async () => {
  expect((await findTraces(user.id)).fileKeys).toEqual([]);
});

it('finds the user ID only in the request and as the author of the team’s records', async () => {
  const { documentPaths } = await findTraces(user.id);

  expect(documentPaths.filter(path => !path.startsWith(`salons/${team.id}/`))).toEqual([
    `deletionRequests/${user.id}`,
  ]);
});

it('finds nothing of the user’s own salon', async () => {
  expect(await findTraces(user.ownSalonId)).toEqual(NO_TRACES);
});

it('finds the client photo that was copied to the team', async () => {
  expect((await findTraces(team.id)).fileKeys).toHaveLength(1);
});
