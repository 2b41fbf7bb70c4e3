import { DEMO_ADDRESS } from '../shippingRates';
import { startTestStore } from '../startTestStore';

let store, checkout;
beforeEach(async () => {
  store = await startTestStore();
  await store.control.setPrice(store.variantId, 20_000);
  checkout = await store.openCheckout();
});
afterEach(() => store.close());

async function loadPage(url, options) {
  const response = await fetch(url, options);
  const html = (await response.text()).replace(/\s+/g, ' ');
  return { status: response.status, step: response.url.split('/').at(-1), html };
}

function openStep(step) {
  return loadPage(`${checkout.url}/${step}`);
}

function submitStep(step, fields) {
  return loadPage(`${checkout.url}/${step}`, { method: 'POST', body: new URLSearchParams(fields) });
}

function submitAddress(fields = {}) {
  return submitStep('address', { ...DEMO_ADDRESS, remember: 'on', ...fields });
}

async function confirmShipping() {
  await submitAddress();
  return submitStep('shipping', { rateId: 'two_day' });
}

async function getFirstStepOfNextCheckout() {
  return (await loadPage((await store.openCheckout()).url)).step;
}

describe('address', () => {
  test.each(['shipping', 'payment', 'complete', 'expired'])('comes before %s', async step => {
    expect((await openStep(step)).step).toBe('address');
  });

  test('is skipped once remembered', async () => {
    await submitAddress();

    expect(await getFirstStepOfNextCheckout()).toBe('shipping');
  });

  test('is not remembered with the box cleared', async () => {
    await submitStep('address', DEMO_ADDRESS);

    expect(await getFirstStepOfNextCheckout()).toBe('address');
  });

  test('is not remembered when the store does not ship there', async () => {
    await submitAddress({ country: 'BR' });

    expect(await getFirstStepOfNextCheckout()).toBe('address');
  });

  test('shows every error and keeps what was typed', async () => {
    const page = await submitAddress({ city: '', postalCode: '787' });

    expect(page).toMatchObject({ status: 200, step: 'address' });
    expect(page.html).toContain('Enter the city.');
    expect(page.html).toContain('Enter a 5-digit ZIP code.');
    expect(page.html).toContain('value="787"');
  });

  test.each(['address', 'shipping', 'payment'])('stays text on the %s page', async step => {
    await submitAddress({ recipient: '"><b>Cut & Color' });
    await submitStep('shipping', { rateId: 'ground' });

    expect((await openStep(step)).html).toContain('&quot;&gt;&lt;b&gt;Cut &amp; Color');
  });
});

describe('shipping', () => {
  test('says when the store does not ship to the address', async () => {
    expect((await submitAddress({ country: 'BR' })).html).toContain(
      'We don’t ship to this address',
    );
  });

  test('preselects the cheapest rate', async () => {
    await submitAddress();

    expect((await openStep('rates')).html).toContain('value="ground" checked');
  });

  test('preselects the rate of the last order', async () => {
    await confirmShipping();
    await submitStep('payment', { card: 'approve' });
    checkout = await store.openCheckout();

    expect((await openStep('rates')).html).toContain('value="two_day" checked');
  });

  test('refuses a rate that does not serve the address', async () => {
    await submitAddress({ region: 'HI' });

    expect((await submitStep('shipping', { rateId: 'overnight' })).step).toBe('shipping');
  });

  test('must be confirmed again after the address changes', async () => {
    await confirmShipping();
    await submitAddress({ region: 'HI' });

    expect((await submitStep('payment', { card: 'approve' })).step).toBe('shipping');
  });

  test('loads its page while a fault fails the rates', async () => {
    store.faults.add({ service: 'store', mode: 'error', match: ['/rates'] });

    expect((await submitAddress()).status).toBe(200);
    expect((await openStep('rates')).status).toBe(503);
  });
});

describe('payment', () => {
  test('charges the total on the button, with the confirmed shipping', async () => {
    expect((await confirmShipping()).html).toContain('Pay $421.00');
    await submitStep('payment', { card: 'approve' });

    expect(await store.control.listOrders()).toMatchObject([
      { total: 42_100, shipping: { address: DEMO_ADDRESS, methodName: '2-day', amount: 2100 } },
    ]);
  });

  test('leaves the checkout open when the card is declined', async () => {
    await confirmShipping();

    expect((await submitStep('payment', { card: 'decline' })).html).toContain('card was declined');
    expect((await store.client.getCheckout(checkout.id)).status).toBe('open');
  });

  test('makes one order from a double submit', async () => {
    await confirmShipping();

    const pages = await Promise.all([1, 2].map(() => submitStep('payment', { card: 'approve' })));

    expect(pages.map(page => page.step)).toEqual(['complete', 'complete']);
    expect(await store.control.listOrders()).toHaveLength(1);
  });

  test('names a shortage and makes no order', async () => {
    await confirmShipping();
    await store.control.setStock(store.variantId, 1);

    expect((await submitStep('payment', { card: 'approve' })).html).toContain('Only 1 left');
    expect(await store.control.listOrders()).toEqual([]);
  });

  test('ends on the expired page after expiry', async () => {
    await confirmShipping();
    await store.control.expireCheckout(checkout.id);

    expect((await submitStep('payment', { card: 'approve' })).step).toBe('expired');
  });
});

test('shows an unknown checkout as expired', async () => {
  expect(await loadPage(`${store.url}/checkout/unknown`)).toMatchObject({
    status: 200,
    step: 'expired',
  });
});

test('links a shipped order to a tracking page without its address', async () => {
  const { id } = await store.control.payCheckout(checkout.id);
  const { shipping } = await store.control.advanceOrder(id, 'shipped');

  const { html } = await loadPage(shipping.trackingUrl);

  expect(html).toContain('On its way');
  expect(html).not.toContain(DEMO_ADDRESS.street);
});
