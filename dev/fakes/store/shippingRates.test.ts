import { DEMO_ADDRESS, quoteRates } from './shippingRates';

const THURSDAY_MORNING = new Date(2027, 0, 7, 9);

function getRates({ address = {}, ...parcel } = {}) {
  return quoteRates({
    address: { ...DEMO_ADDRESS, ...address },
    weightGrams: 500,
    subtotal: 10_000,
    orderedAt: THURSDAY_MORNING,
    ...parcel,
  });
}

function getRate(rateId, parcel) {
  return getRates(parcel).find(rate => rate.id === rateId);
}

test('charges for each started kilogram', () => {
  expect(getRate('two_day', { weightGrams: 1000 }).amount).toBe(2100);
  expect(getRate('two_day', { weightGrams: 1001 }).amount).toBe(2400);
});

test('makes ground shipping free from $500', () => {
  expect(getRate('ground', { subtotal: 49_999 }).amount).toBe(950);
  expect(getRate('ground', { subtotal: 50_000 }).amount).toBe(0);
});

test('skips the weekend in arrival dates', () => {
  expect(getRate('two_day').latestArrivalDate).toBe('2027-01-11');
});

test.each([
  ['before the cutoff', THURSDAY_MORNING, '2027-01-08'],
  ['after the cutoff', new Date(2027, 0, 7, 14), '2027-01-11'],
  ['on a Saturday', new Date(2027, 0, 9, 9), '2027-01-12'],
])('dates an overnight order placed %s', (_name, orderedAt, expectedDate) => {
  expect(getRate('overnight', { orderedAt }).latestArrivalDate).toBe(expectedDate);
});

test('offers no overnight shipping to Hawaii', () => {
  expect(getRates({ address: { region: 'HI' } }).map(rate => rate.id)).toEqual([
    'standard',
    'express',
  ]);
});

test('charges more to Australia than to Canada', () => {
  const canada = getRate('standard', { address: { country: 'CA' } });

  expect(getRate('standard', { address: { country: 'AU' } }).amount).toBeGreaterThan(canada.amount);
});

test.each([{ country: 'BR' }, { region: 'AE' }])('has no rates for %j', address => {
  expect(getRates({ address })).toEqual([]);
});
