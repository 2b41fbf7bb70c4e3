import { getPrices } from '../../contracts/prices';
import { getAccountPrices } from '../../functions/src/catalog/getAccountPrices';
import {
  addFault,
  createProUser,
  createUser,
  demoCatalog,
  firestore,
  getVariant,
  storeControl,
} from '../support/backend';
import { callAs } from '../support/callAs';
import { services } from '../support/server';

const { id: variantId } = getVariant('VW-B427-22');

test('a guest gets no prices', async () => {
  await expect(callAs(null, getPrices, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an unapproved user gets retail prices', async () => {
  const priceList = await callAs(await createUser(), getPrices, {});

  expect(priceList).toEqual({
    tier: 'retail',
    currency: 'USD',
    amounts: demoCatalog.retailAmounts,
  });
});

test('two professionals each get their own prices', async () => {
  const users = [await createProUser(), await createProUser({ discountPercent: 10 })];

  const priceLists = await Promise.all(users.map(user => getAccountPrices(services, user.id)));

  expect(priceLists.map(({ amounts }) => amounts[variantId])).toEqual([39_000, 35_100]);
});

test.each([
  ['approved but not linked', { storeCustomerId: null }],
  ['linked but no longer approved', { proStatus: 'rejected' }],
])('a user who is %s gets retail prices', async (_description, change) => {
  const user = await createProUser();
  await firestore.doc(`users/${user.id}`).update(change);

  expect((await getAccountPrices(services, user.id)).tier).toBe('retail');
});

test('a store that falls back to retail is reported as retail', async () => {
  const user = await createProUser();
  await storeControl.setRetailFallback(user.storeCustomerId, true);

  expect((await getAccountPrices(services, user.id)).tier).toBe('retail');
});

test('wholesale prices that the store returns for an anonymous request are withheld', async () => {
  const user = await createUser();
  const store = {
    ...services.store,
    getPrices: async () => ({ tier: 'wholesale', currency: 'USD', amounts: {} }),
  };

  await expect(getAccountPrices({ ...services, store }, user.id)).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

test('a nonsense reply from the store is a store failure', async () => {
  const user = await createProUser();
  await addFault({ service: 'store', mode: 'nonsense', match: [user.storeCustomerId] });

  await expect(callAs(user, getPrices, {})).rejects.toMatchObject({ code: 'store_unavailable' });
});
