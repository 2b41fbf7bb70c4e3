import { formatMoney } from './format';

test.each([
  [249_000, 'USD', '$2,490.00'],
  [5, 'USD', '$0.05'],
  [39_000, 'JPY', '¥39,000'],
])('%i minor units of %s are %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});
