import { setTimeout as sleep } from 'node:timers/promises';
import { storeOrderSchema } from '../../../contracts/storeApi';
import { startTestStore } from './startTestStore';

const ACCOUNT = {
  externalId: 'second',
  email: 'second@salon.test',
  name: 'Second Stylist',
  businessName: null,
  role: 'stylist',
};

let store, client, control, customerId, variantId;
beforeEach(async () => {
  store = await startTestStore();
  ({ client, control, customerId, variantId } = store);
});
afterEach(() => store.close());

function createCheckout(quantity, idempotencyKey = 'key') {
  return client.createCheckout({ customerId, lines: [{ variantId, quantity }] }, idempotencyKey);
}

function placeOrder(fields = {}) {
  return control.placeOrder({ customerId, lines: [{ variantId, quantity: 1 }], ...fields });
}

async function waitForWebhooks(count) {
  while (store.receivedWebhooks.length < count) {
    await sleep(10);
  }
  return store.receivedWebhooks.map(({ body }) => JSON.parse(body));
}

describe('customers', () => {
  test('links one externalId to one customer, whatever the key', async () => {
    const firstId = await client.linkAccount(ACCOUNT, 'first');

    expect(await client.linkAccount(ACCOUNT, 'second')).toBe(firstId);
    expect(await control.listCustomers({ email: ACCOUNT.email })).toHaveLength(1);
  });

  test('quotes retail after unlinking', async () => {
    await client.unlinkAccount(customerId, 'key');

    expect((await client.getPrices(customerId)).tier).toBe('retail');
  });

  test('quotes retail for an unknown customer', async () => {
    expect((await client.getPrices('123')).tier).toBe('retail');
  });

  test('states the retail tier of a checkout under retail fallback', async () => {
    await control.setRetailFallback(customerId, true);

    expect((await store.openCheckout()).tier).toBe('retail');
  });

  test('takes a discount off the wholesale list', async () => {
    await control.setPrice(variantId, 20_000);
    await control.setDiscount(customerId, 15);

    expect((await client.getPrices(customerId)).amounts[variantId]).toBe(17_000);
  });

  test('keeps the price of one customer from another', async () => {
    const otherId = await client.linkAccount(ACCOUNT, 'key');
    await control.setPrice(variantId, 100, customerId);

    expect(await control.getPrice(variantId, customerId)).toBe(100);
    expect(await control.getPrice(variantId, otherId)).toBe(
      store.catalog.wholesaleAmounts[variantId],
    );
  });

  test('records a repeated erasure request once', async () => {
    await client.requestErasure({ email: ACCOUNT.email, customerId }, 'key');
    await client.requestErasure({ email: ACCOUNT.email, customerId }, 'key');

    expect(await control.listErasures()).toMatchObject([{ email: ACCOUNT.email, customerId }]);
  });
});

describe('checkouts', () => {
  test('reports a shortage with the available quantity', async () => {
    await control.setStock(variantId, 1);

    expect(await createCheckout(2)).toMatchObject({
      outcome: 'shortage',
      shortages: [{ variantId, availableQuantity: 1 }],
    });
  });

  test('reports an unknown variant as a shortage without a price', async () => {
    const result = await client.createCheckout(
      { customerId, lines: [{ variantId: 'gone', quantity: 1 }] },
      'key',
    );

    expect(result.shortages).toEqual([
      { variantId: 'gone', availableQuantity: 0, unitAmount: null },
    ]);
  });

  test('accepts the key of a shortage again after a restock', async () => {
    await control.setStock(variantId, 0);
    await createCheckout(1);
    await control.setStock(variantId, 5);

    expect((await createCheckout(1)).outcome).toBe('created');
  });

  test('refuses a key that was used for other lines', async () => {
    await createCheckout(1);

    await expect(createCheckout(2)).rejects.toThrow('status 409');
  });

  test('refuses 251 lines', async () => {
    const lines = Array.from({ length: 251 }, (_, index) => ({
      variantId: `v${index}`,
      quantity: 1,
    }));

    await expect(store.openCheckout(lines)).rejects.toThrow('status 400');
  });

  test('charges the price at creation', async () => {
    await control.setPrice(variantId, 20_000);
    const checkout = await store.openCheckout();
    await control.setPrice(variantId, 30_000);

    expect((await control.payCheckout(checkout.id)).subtotal).toBe(40_000);
  });

  test('makes one order and one stock decrement when paid twice', async () => {
    await control.setStock(variantId, 5);
    const checkout = await store.openCheckout();
    await Promise.all([control.payCheckout(checkout.id), control.payCheckout(checkout.id)]);

    expect(await control.listOrders(customerId)).toHaveLength(1);
    expect(await control.getStock(variantId)).toBe(3);
  });

  test('names its order once paid', async () => {
    const checkout = await store.openCheckout();
    const order = await control.payCheckout(checkout.id);

    expect(await client.getCheckout(checkout.id)).toMatchObject({
      status: 'completed',
      orderId: order.id,
    });
  });

  test('refuses payment after expiry', async () => {
    const checkout = await store.openCheckout();
    await control.expireCheckout(checkout.id);

    await expect(control.payCheckout(checkout.id)).rejects.toThrow('expired');
  });

  test('leaves shared stock alone when a customer has their own', async () => {
    await control.setStock(variantId, 2, customerId);
    await control.payCheckout((await store.openCheckout()).id);

    expect(await control.getStock(variantId, customerId)).toBe(0);
    expect(await control.getStock(variantId)).toBeNull();
  });
});

describe('orders', () => {
  test('records each status on the way to a target status', async () => {
    const { id } = await placeOrder();
    await control.advanceOrder(id, 'shipped');

    const { statusHistory } = await client.getOrder(id);
    expect(statusHistory.map(entry => entry.status)).toEqual([
      'confirmed',
      'processing',
      'shipped',
    ]);
  });

  test('refuses to cancel a delivered order', async () => {
    const { id } = await placeOrder();
    await control.advanceOrder(id, 'delivered');

    await expect(control.cancelOrder(id)).rejects.toThrow('409');
  });

  test('backdates a site order to its first status', async () => {
    const occurredAt = '2024-03-04T10:00:00.000Z';
    const order = await placeOrder({ statusHistory: [{ status: 'confirmed', occurredAt }] });

    expect(storeOrderSchema.parse(order)).toMatchObject({
      createdAt: occurredAt,
      checkoutId: null,
    });
  });
});

describe('webhooks', () => {
  test('signs an order webhook so that the client accepts it', async () => {
    await placeOrder();
    await waitForWebhooks(1);

    const [{ body, signature }] = store.receivedWebhooks;
    expect(client.isWebhookSignatureValid(Buffer.from(body), signature)).toBe(true);
  });

  test('duplicates the webhooks of a customer', async () => {
    await control.setWebhookDelivery(customerId, 'duplicated');
    const webhook = { topic: 'order.updated', orderId: (await placeOrder()).id };

    expect(await waitForWebhooks(2)).toEqual([webhook, webhook]);
  });

  test('drops the webhooks of a customer', async () => {
    await control.setWebhookDelivery(customerId, 'dropped');
    await placeOrder();
    await control.sendWebhook({ topic: 'catalog.updated' });

    expect(await waitForWebhooks(1)).toEqual([{ topic: 'catalog.updated' }]);
  });

  test('announces the stock changes of one payment once', async () => {
    const lines = store.catalog.products
      .flatMap(product => product.variants)
      .filter(variant => variant.stockCount > 0)
      .slice(0, 3)
      .map(variant => ({ variantId: variant.id, quantity: 1 }));
    await control.setWebhookDelivery(customerId, 'dropped');
    await control.payCheckout((await store.openCheckout(lines)).id);
    await waitForWebhooks(1);
    await control.sendWebhook({ topic: 'order.updated', orderId: 'last' });

    const topics = (await waitForWebhooks(2)).map(webhook => webhook.topic);
    expect(topics).toEqual(['catalog.updated', 'order.updated']);
  });
});

test('serves cacheable files while the store has a fault', async () => {
  store.faults.add({ service: 'store', mode: 'error' });

  const response = await fetch(`${store.url}/fonts/Inter-OFL.txt`);

  expect(await response.text()).toContain('Inter');
  expect(response.headers.get('cache-control')).toContain('max-age');
});
