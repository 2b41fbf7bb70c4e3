import { hasSameOrigin, parseCheckoutStep } from './checkoutUrls';

const CHECKOUT_URL = 'https://store.test/checkout/abc';

test('another page of the store has the same origin', () => {
  expect(hasSameOrigin(CHECKOUT_URL, 'https://store.test/terms')).toBe(true);
});

test.each([
  'https://store.test.other.test/checkout/abc',
  'https://store.test@other.test/',
  'https://store.test:8443/checkout/abc',
  'http://store.test/checkout/abc',
  'mailto:help@store.test',
])('%s has another origin', pageUrl => {
  expect(hasSameOrigin(CHECKOUT_URL, pageUrl)).toBe(false);
});

test('the step ignores a query and a fragment', () => {
  expect(parseCheckoutStep(CHECKOUT_URL, `${CHECKOUT_URL}/payment?retry=1#card`)).toBe('payment');
});

test('a page of another checkout is not a step', () => {
  expect(parseCheckoutStep(CHECKOUT_URL, 'https://store.test/checkout/xyz/complete')).toBeNull();
});
