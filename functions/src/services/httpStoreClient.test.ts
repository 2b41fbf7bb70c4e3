import { createHmac } from 'node:crypto';
import { inspect } from 'node:util';
import { Hono } from 'hono';
import { serveOnLoopback } from '../../../dev/fakes/serveOnLoopback';
import { DEV_STORE_API_KEY, DEV_STORE_WEBHOOK_SECRET } from '../../../dev/fakes/store/credentials';
import { startTestStore } from '../../../dev/fakes/store/startTestStore';

const UNAVAILABLE = { code: 'store_unavailable' };
const SHORT_TIMEOUT_MS = 2000;

let store;
beforeEach(async () => {
  store = await startTestStore();
});
afterEach(() => store.close());

describe('reading', () => {
  test('lists the products of every page', async () => {
    await store.control.replaceCatalog(6);
    const expectedCount = (await store.control.listProducts()).length;

    expect(expectedCount).toBeGreaterThan(250);
    expect(await store.client.listProducts()).toHaveLength(expectedCount);
  });

  test('passes a malformed product on to the caller', async () => {
    await store.control.putProduct('broken', { id: 'broken', variants: 7 });

    expect(await store.client.listProducts()).toContainEqual({ id: 'broken', variants: 7 });
  });

  test('lists shades', async () => {
    expect(await store.client.listShades()).toEqual(store.catalog.shades);
  });

  test('returns retail prices without a customer', async () => {
    expect(await store.client.getPrices(null)).toEqual({
      tier: 'retail',
      currency: 'USD',
      amounts: store.catalog.retailAmounts,
    });
  });

  test('returns wholesale prices for a linked customer', async () => {
    expect(await store.client.getPrices(store.customerId)).toEqual({
      tier: 'wholesale',
      currency: 'USD',
      amounts: store.catalog.wholesaleAmounts,
    });
  });

  test('pages through orders, oldest change first', async () => {
    const { control, customerId, variantId } = store;
    const orderIds = [];
    for (let index = 0; index < 251; index += 1) {
      orderIds.push(
        (await control.placeOrder({ customerId, lines: [{ variantId, quantity: 1 }] })).id,
      );
    }
    await control.advanceOrder(orderIds[0]);

    const listedIds = [];
    for await (const page of store.client.listOrdersUpdatedSince(new Date(0), customerId)) {
      listedIds.push(...page.map(order => order.id));
    }

    expect(listedIds).toEqual([...orderIds.slice(1), orderIds[0]]);
  });

  test.each(['123', '../products'])('rejects order ID %s with not_found', async orderId => {
    await expect(store.client.getOrder(orderId)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('reports a wrong baseUrl as unavailable, not as an unknown ID', async () => {
    const client = store.createClient({ baseUrl: `${store.url}/wrong` });

    await expect(client.listShades()).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('faults', () => {
  test.each(['error', 'throttle', 'lost_response', 'hang'])(
    'makes one checkout after one %s fault',
    async mode => {
      const { customerId, variantId } = store;
      store.faults.add({ service: 'store', mode, remainingCount: 1 });
      const client = store.createClient({ timeoutMs: 8000 });

      const result = await client.createCheckout(
        { customerId, lines: [{ variantId, quantity: 1 }] },
        'key',
      );

      expect(await store.control.listCheckouts(customerId)).toEqual([result.checkout]);
    },
  );

  test('waits for a slow reply', async () => {
    store.faults.add({ service: 'store', mode: 'slow', delayMs: 200 });

    expect((await store.client.getPrices(store.customerId)).tier).toBe('wholesale');
  });

  test.each(['error', 'throttle'])(
    'stops after three attempts with a lasting %s fault',
    async mode => {
      store.faults.add({ service: 'store', mode });

      await expect(store.client.getPrices(store.customerId)).rejects.toMatchObject(UNAVAILABLE);
      expect(await store.control.getRequestCount(store.customerId)).toBe(3);
    },
  );

  test('rejects when the store never answers', async () => {
    store.faults.add({ service: 'store', mode: 'hang' });
    const client = store.createClient({ timeoutMs: SHORT_TIMEOUT_MS });

    await expect(client.listShades()).rejects.toMatchObject(UNAVAILABLE);
  });

  test.each([
    ['listProducts', client => client.listProducts()],
    ['getPrices', client => client.getPrices(null)],
    ['getCheckout', client => client.getCheckout('1')],
    ['getOrder', client => client.getOrder('1')],
    ['unlinkAccount', client => client.unlinkAccount('1', 'key')],
    [
      'requestErasure',
      client => client.requestErasure({ email: 'a@salon.test', customerId: null }, 'key'),
    ],
  ])('%s rejects a reply that fits no schema', async (_name, callStore) => {
    store.faults.add({ service: 'store', mode: 'nonsense' });

    await expect(callStore(store.client)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('does not retry a refused API key', async () => {
    const client = store.createClient({ apiKey: 'wrong' });

    await expect(client.getPrices(store.customerId)).rejects.toThrow('status 401');
    expect(await store.control.getRequestCount(store.customerId)).toBe(1);
  });

  test('keeps the API key out of its errors', async () => {
    const error = await store.client.getOrder('123').catch(reason => reason);

    expect(inspect(error, { depth: null })).not.toContain(DEV_STORE_API_KEY);
  });
});

describe('a store that breaks the protocol', () => {
  let server;
  afterEach(() => server.close());

  async function createClientFor(handler) {
    server = await serveOnLoopback(new Hono().get('*', handler));
    return store.createClient({ baseUrl: server.url, timeoutMs: SHORT_TIMEOUT_MS });
  }

  test('rejects a repeating cursor', async () => {
    const client = await createClientFor(context => context.json({ items: [], nextCursor: 'a' }));

    await expect(client.listProducts()).rejects.toThrow('repeats');
  });

  test.each([{ tier: 'retail' }, { currency: 'CAD' }])(
    'rejects a second price page with %j',
    async change => {
      const page = { tier: 'wholesale', currency: 'USD', items: [], nextCursor: 'second' };
      const client = await createClientFor(context =>
        context.json(context.req.query('cursor') ? { ...page, ...change, nextCursor: null } : page),
      );

      await expect(client.getPrices('1')).rejects.toThrow('disagree');
    },
  );

  test('rejects a body that never ends', async () => {
    const body = new ReadableStream({ start: controller => controller.enqueue(Buffer.from('{')) });
    const client = await createClientFor(context => context.body(body));

    await expect(client.listProducts()).rejects.toThrow('timeout');
  });

  test('caps a Retry-After of one hour', async () => {
    const replies = [
      new Response('', { status: 429, headers: { 'Retry-After': '3600' } }),
      Response.json({ items: ['shade'], nextCursor: null }),
    ];
    server = await serveOnLoopback(new Hono().get('*', () => replies.shift()));

    expect(await store.createClient({ baseUrl: server.url }).listShades()).toEqual(['shade']);
  });
});

describe('isWebhookSignatureValid', () => {
  const body = Buffer.from('{"topic":"catalog.updated"}');
  const signature = createHmac('sha256', DEV_STORE_WEBHOOK_SECRET).update(body).digest('hex');

  test('accepts the signature of the raw body', () => {
    expect(store.client.isWebhookSignatureValid(body, signature)).toBe(true);
  });

  test('refuses a changed body', () => {
    expect(store.client.isWebhookSignatureValid(Buffer.from(`${body} `), signature)).toBe(false);
  });

  test.each(['', signature.slice(2), `${signature}zz`, 'z'.repeat(64)])(
    'refuses signature "%s"',
    malformed => {
      expect(store.client.isWebhookSignatureValid(body, malformed)).toBe(false);
    },
  );
});
