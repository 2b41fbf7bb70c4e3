import { randomUUID } from 'node:crypto';
import { confirmCheckout, createCheckout } from '../../contracts/checkout';
import { confirmUserCheckout } from '../../functions/src/checkout/confirmUserCheckout';
import { createUserCheckout } from '../../functions/src/checkout/createUserCheckout';
import {
  addFault,
  createProUser,
  createUser,
  firestore,
  listStockedVariants,
  listUserDocuments,
  storeControl,
} from '../support/backend';
import { callAs } from '../support/callAs';
import { services } from '../support/server';

const [{ id: variantId }] = listStockedVariants(1);

function createRequest({
  lineCount = 1,
  quantity = 2,
  expectedUnitAmount = null,
  pendingCheckoutId = null,
  attemptId = randomUUID(),
} = {}) {
  const lines = listStockedVariants(lineCount).map(variant => ({
    variantId: variant.id,
    quantity,
    expectedUnitAmount,
  }));
  return { attemptId, pendingCheckoutId, lines };
}

let user;
const create = (request = createRequest()) => createUserCheckout(services, user.id, request);
const confirm = (checkoutId, userId = user.id) =>
  confirmUserCheckout(services, userId, { checkoutId });
const listCheckouts = () => storeControl.listCheckouts(user.storeCustomerId);
const addStoreFault = fault =>
  addFault({ service: 'store', match: ['/api/', user.storeCustomerId], ...fault });

beforeEach(async () => {
  user = await createProUser();
  await storeControl.setWebhookDelivery(user.storeCustomerId, 'dropped');
});

describe('createCheckout', () => {
  test('refuses a guest', async () => {
    await expect(callAs(null, createCheckout, createRequest())).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('refuses a user who is not approved', async () => {
    user = await createUser({ proStatus: 'in_review' });
    await expect(create()).rejects.toMatchObject({ code: 'pro_access_required' });
  });

  test('refuses an approved user who is not linked', async () => {
    await firestore.doc(`users/${user.id}`).update({ storeCustomerId: null });
    await expect(create()).rejects.toMatchObject({ code: 'pro_access_required' });
  });

  test('refuses a variant that appears twice', async () => {
    const request = createRequest();
    request.lines.push(request.lines[0]);
    await expect(callAs(user, createCheckout, request)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('opens 250 lines with one store request', async () => {
    expect(await create(createRequest({ lineCount: 250 }))).toMatchObject({ status: 'open' });
    expect(await storeControl.getRequestCount(user.storeCustomerId)).toBe(1);
  });

  test('names the limit for 251 lines', async () => {
    await expect(
      callAs(user, createCheckout, createRequest({ lineCount: 251 })),
    ).rejects.toMatchObject({ userMessage: expect.stringContaining('up to 250 items') });
  });

  test('makes one checkout for two simultaneous calls', async () => {
    const request = createRequest();
    const [first, second] = await Promise.all([create(request), create(request)]);
    expect(second).toEqual(first);
    expect(await listCheckouts()).toHaveLength(1);
  });

  test('makes one checkout when the store times out after creating it', async () => {
    await addStoreFault({ mode: 'lost_response', remainingCount: 1 });
    expect(await create()).toMatchObject({ status: 'open' });
    expect(await listCheckouts()).toHaveLength(1);
  });

  test('accepts other lines under the same attemptId', async () => {
    const attemptId = randomUUID();
    await create(createRequest({ attemptId, quantity: 2 }));
    await create(createRequest({ attemptId, quantity: 3 }));
    expect((await listCheckouts()).map(checkout => checkout.lines[0].quantity)).toEqual([2, 3]);
  });

  test('reports a repeated attempt whose checkout has expired', async () => {
    const request = createRequest();
    await storeControl.expireCheckout((await create(request)).checkoutId);
    expect(await create(request)).toEqual({ status: 'expired' });
  });

  test('returns a price that differs from the expected one', async () => {
    await storeControl.setPrice(variantId, 27_500, user.storeCustomerId);
    expect(await create(createRequest({ expectedUnitAmount: 26_000 }))).toEqual({
      status: 'changed',
      changes: [
        {
          kind: 'price',
          variantId,
          expectedUnitAmount: 26_000,
          unitAmount: 27_500,
          currency: 'USD',
        },
      ],
    });
  });

  test('returns the available quantity of a short line', async () => {
    await storeControl.setStock(variantId, 1, user.storeCustomerId);
    expect(await create()).toEqual({
      status: 'changed',
      changes: [{ kind: 'stock', variantId, availableQuantity: 1 }],
    });
  });

  test('refuses a retail fallback instead of reporting a price change', async () => {
    await storeControl.setRetailFallback(user.storeCustomerId, true);
    await expect(create(createRequest({ expectedUnitAmount: 26_000 }))).rejects.toMatchObject({
      code: 'pro_prices_unavailable',
    });
  });
});

describe('createCheckout with a pending checkout', () => {
  let pendingCheckoutId;
  beforeEach(async () => {
    pendingCheckoutId = (await create()).checkoutId;
  });

  test('resumes it for the same lines', async () => {
    expect(await create(createRequest({ pendingCheckoutId }))).toMatchObject({
      checkoutId: pendingCheckoutId,
    });
  });

  test('replaces it for other lines', async () => {
    const { checkoutId } = await create(createRequest({ pendingCheckoutId, quantity: 3 }));
    expect(checkoutId).toBe((await listCheckouts())[1].id);
  });

  test('replaces it once it has expired', async () => {
    await storeControl.expireCheckout(pendingCheckoutId);
    const { checkoutId } = await create(createRequest({ pendingCheckoutId }));
    expect(checkoutId).toBe((await listCheckouts())[1].id);
  });

  test('returns its order and creates nothing when it was paid', async () => {
    const { id } = await storeControl.payCheckout(pendingCheckoutId);
    const response = await create(createRequest({ pendingCheckoutId, quantity: 3 }));
    expect(response).toMatchObject({ status: 'completed', order: { id } });
    expect(await listCheckouts()).toHaveLength(1);
  });

  test('creates nothing while its state is unknown', async () => {
    await addStoreFault({ mode: 'nonsense', match: [`/api/checkouts/${pendingCheckoutId}`] });
    await expect(create(createRequest({ pendingCheckoutId, quantity: 3 }))).rejects.toMatchObject({
      code: 'store_unavailable',
    });
    expect(await listCheckouts()).toHaveLength(1);
  });
});

describe('confirmCheckout', () => {
  let checkoutId;
  beforeEach(async () => {
    checkoutId = (await create()).checkoutId;
  });

  test('reports an unpaid checkout as open', async () => {
    expect(await callAs(user, confirmCheckout, { checkoutId })).toMatchObject({ status: 'open' });
  });

  test('saves one order however often it is called', async () => {
    const { id } = await storeControl.payCheckout(checkoutId);
    await confirm(checkoutId);
    await confirm(checkoutId);
    expect(await listUserDocuments('orders', user.id)).toMatchObject([{ id }]);
  });

  test('confirms a paid checkout after Pro Access has ended', async () => {
    await storeControl.payCheckout(checkoutId);
    await firestore.doc(`users/${user.id}`).update({ proStatus: 'rejected' });
    expect(await confirm(checkoutId)).toMatchObject({ status: 'completed' });
  });

  test('reveals nothing about another user’s checkout', async () => {
    await storeControl.payCheckout(checkoutId);
    expect(await confirm(checkoutId, (await createProUser()).id)).toEqual({ status: 'expired' });
  });
});
