import { Hono, type HonoRequest, type MiddlewareHandler } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import {
  erasureRequestSchema,
  linkAccountRequestSchema,
  MAX_STORE_PAGE_SIZE,
  storeCheckoutRequestSchema,
  type StoreCheckoutRequest,
} from '../../../contracts/storeApi';
import { injectFaults, type FaultRegistry } from '../faults';
import type { StoreCustomer, StoreErasure } from './controlSchemas';
import { DEV_STORE_API_KEY } from './credentials';
import type { DevStore } from './DevStore';
import { IdempotencyLog } from './IdempotencyLog';
import { STORE_CURRENCY } from './records';
import { toStoreCheckout, type Checkout } from './StoreCheckouts';

const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_STORE_PAGE_SIZE).default(MAX_STORE_PAGE_SIZE),
  cursor: z.string().default(''),
});

const orderQuerySchema = z.object({
  updatedSince: z.iso.datetime({ offset: true }),
  customerId: z.string().optional(),
});

const checkoutRequestSchema = storeCheckoutRequestSchema.refine(
  ({ lines }) => new Set(lines.map(line => line.variantId)).size === lines.length,
  'Each variantId may appear in lines only once.',
);

/** The API of docs/store-api.md. */
export function createApiRoutes(store: DevStore, faults: FaultRegistry): Hono {
  const { catalog, customers, offers, checkouts, orders } = store;
  const linkLog = new IdempotencyLog<StoreCustomer>();
  const unlinkLog = new IdempotencyLog<StoreCustomer>();
  const checkoutLog = new IdempotencyLog<Checkout>();
  const erasureLog = new IdempotencyLog<StoreErasure>();

  return new Hono()
    .use(
      countRequests(store),
      injectFaults(faults, 'store'),
      bearerAuth({ token: DEV_STORE_API_KEY }),
    )
    .get('/products', context => context.json(getPage(context.req, catalog.rawProducts)))
    .get('/shades', context => context.json(getPage(context.req, catalog.rawShades)))
    .get('/prices', context => {
      const customerId = context.req.query('customerId');
      const page = getPage(context.req, catalog.products);
      const items = page.items.map(product => ({
        productId: product.id,
        amounts: Object.fromEntries(
          product.variants.map(variant => [variant.id, offers.getAmount(variant.id, customerId)]),
        ),
      }));
      const tier = customers.getTier(customerId);
      return context.json({ tier, currency: STORE_CURRENCY, items, nextCursor: page.nextCursor });
    })
    .post('/customers', async context => {
      const request = linkAccountRequestSchema.parse(await context.req.json());
      const customer = linkLog.runOnce(context.req, request, () => customers.link(request));
      return context.json({ customerId: customer.id });
    })
    .post('/customers/:id/unlink', context => {
      const customerId = context.req.param('id');
      unlinkLog.runOnce(context.req, customerId, () => customers.unlink(customerId));
      return context.json({ customerId });
    })
    .post('/checkouts', async context => {
      const request = checkoutRequestSchema.parse(await context.req.json());
      const checkout = checkoutLog.runOnce(context.req, request, () => {
        assertInStock(store, request);
        return checkouts.create(request);
      });
      return context.json({ outcome: 'created', checkout: toStoreCheckout(checkout) });
    })
    .get('/checkouts/:id', context =>
      context.json(toStoreCheckout(checkouts.get(context.req.param('id')))),
    )
    .get('/orders', context => {
      const { updatedSince, customerId } = orderQuerySchema.parse(context.req.query());
      const entries = orders
        .list(customerId)
        .filter(order => Date.parse(order.updatedAt) >= Date.parse(updatedSince))
        .map(order => [order.updatedAt, order] as const);
      return context.json(getPage(context.req, new Map(entries)));
    })
    .get('/orders/:id', context => context.json(orders.get(context.req.param('id'))))
    .post('/erasures', async context => {
      const request = erasureRequestSchema.parse(await context.req.json());
      const erasure = erasureLog.runOnce(context.req, request, () =>
        customers.requestErasure(request),
      );
      return context.json({ erasureId: erasure.id });
    });
}

/** Throws its reply, so that a shortage does not use up the idempotency key. */
function assertInStock(store: DevStore, { lines, customerId }: StoreCheckoutRequest): void {
  const shortages = store.offers.findShortages(lines, customerId);
  if (shortages.length > 0) {
    throw new HTTPException(200, { res: Response.json({ outcome: 'shortage', shortages }) });
  }
}

/** Pages by key rather than by offset, so that a removal between two pages skips no item. */
function getPage<Item>(
  request: HonoRequest,
  itemsByKey: Map<string, Item>,
): { items: Item[]; nextCursor: string | null } {
  const { limit, cursor } = pageQuerySchema.parse(request.query());
  const remaining = [...itemsByKey]
    .filter(([key]) => key > cursor)
    .sort(([left], [right]) => (left < right ? -1 : 1));
  const entries = remaining.slice(0, limit);
  const lastKey = entries.at(-1)?.[0] ?? null;
  return {
    items: entries.map(([, item]) => item),
    nextCursor: remaining.length > limit ? lastKey : null,
  };
}

/** Counts a request for the customer whose own, checkout or order ID is in its URL or body. */
function countRequests(store: DevStore): MiddlewareHandler {
  const findCustomerId = (id: string): string | undefined =>
    store.customers.find(id)?.id ?? (store.checkouts.find(id) ?? store.orders.find(id))?.customerId;

  return async (context, next) => {
    const ids = `${context.req.url} ${await context.req.text()}`.match(/\d+/g) ?? [];
    const customerId = ids.map(findCustomerId).find(Boolean);
    if (customerId) {
      store.requestCounts.set(customerId, (store.requestCounts.get(customerId) ?? 0) + 1);
    }
    await next();
  };
}
