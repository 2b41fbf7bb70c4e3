import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { orderStatusSchema, type Address, type Shipping } from '../../../contracts/orders';
import {
  linkAccountRequestSchema,
  storeWebhookSchema,
  type StoreOrder,
} from '../../../contracts/storeApi';
import { createDemoCatalog } from '../../seed/catalog/createDemoCatalog';
import {
  customerSettingsSchema,
  priceUpdateSchema,
  productUpdateSchema,
  siteOrderSchema,
  stockUpdateSchema,
  type SiteOrder,
} from './controlSchemas';
import type { DevStore } from './DevStore';
import { DEMO_ADDRESS, quoteRates, toShipping, type ShippingRate } from './shippingRates';
import { quoteCheckoutRates, toStoreCheckout, type Checkout } from './StoreCheckouts';
import { getSubtotal } from './StoreOffers';

const catalogRequestSchema = z.object({ scale: z.int().min(1).max(50) });
const advanceRequestSchema = z.object({ status: orderStatusSchema.optional() });
const webhookRequestSchema = z.object({
  webhook: storeWebhookSchema,
  secret: z.string().optional(),
});

/** The server side of `createStoreControl`. */
export function createControlRoutes(store: DevStore): Hono {
  return new Hono()
    .route('/', createCustomerRoutes(store))
    .route('/', createCatalogRoutes(store))
    .route('/', createOrderRoutes(store));
}

function createCustomerRoutes({ customers, requestCounts }: DevStore): Hono {
  return new Hono()
    .get('/customers', context => {
      const { externalId, email } = context.req.query();
      const matches = customers
        .list()
        .filter(customer => externalId === undefined || customer.externalId === externalId)
        .filter(customer => email === undefined || customer.email === email);
      return context.json(matches);
    })
    .post('/customers', async context =>
      context.json(customers.link(linkAccountRequestSchema.parse(await context.req.json()))),
    )
    .patch('/customers/:id', async context => {
      const settings = customerSettingsSchema.partial().parse(await context.req.json());
      return context.json(Object.assign(customers.get(context.req.param('id')), settings));
    })
    .get('/customers/:id/request-count', context =>
      context.json(requestCounts.get(context.req.param('id')) ?? 0),
    )
    .get('/erasures', context => context.json(customers.erasures));
}

function createCatalogRoutes({ catalog, offers, publicUrl }: DevStore): Hono {
  return new Hono()
    .put('/catalog', async context => {
      const { scale } = catalogRequestSchema.parse(await context.req.json());
      catalog.replaceCatalog(createDemoCatalog({ imageBaseUrl: `${publicUrl}/images`, scale }));
      return context.json(null);
    })
    .get('/variants/:id/stock', context =>
      context.json(offers.getStockCount(context.req.param('id'), context.req.query('customerId'))),
    )
    .put('/variants/:id/stock', async context => {
      const { variant } = catalog.getListing(context.req.param('id'));
      const { stockCount, customerId } = stockUpdateSchema.parse(await context.req.json());
      offers.setStockCount(variant.id, stockCount, customerId);
      return context.json(null);
    })
    .get('/variants/:id/price', context => {
      const { variant } = catalog.getListing(context.req.param('id'));
      const customerId = context.req.query('customerId');
      return context.json(
        customerId === undefined
          ? catalog.getListAmount(variant.id, 'wholesale')
          : offers.getAmount(variant.id, customerId),
      );
    })
    .put('/variants/:id/price', async context => {
      const { variant } = catalog.getListing(context.req.param('id'));
      const { amount, customerId } = priceUpdateSchema.parse(await context.req.json());
      offers.setAmount(variant.id, amount, customerId);
      return context.json(null);
    })
    .get('/products', context => context.json([...catalog.products.values()]))
    .put('/products/:id', async context => {
      const { product, wholesaleAmount } = productUpdateSchema.parse(await context.req.json());
      catalog.putProduct(context.req.param('id'), product, wholesaleAmount);
      return context.json(null);
    })
    .delete('/products/:id', context => {
      catalog.removeProduct(context.req.param('id'));
      return context.json(null);
    })
    .put('/shades/:id', async context => {
      catalog.putShade(context.req.param('id'), await context.req.json());
      return context.json(null);
    })
    .delete('/shades/:id', context => {
      catalog.removeShade(context.req.param('id'));
      return context.json(null);
    });
}

function createOrderRoutes(store: DevStore): Hono {
  const { checkouts, orders, webhooks } = store;
  return new Hono()
    .get('/checkouts', context =>
      context.json(checkouts.list(context.req.query('customerId')).map(toStoreCheckout)),
    )
    .post('/checkouts/:id/pay', context =>
      context.json(payCheckout(store, checkouts.get(context.req.param('id')))),
    )
    .post('/checkouts/:id/expire', context => {
      checkouts.get(context.req.param('id')).expiresAt = new Date();
      return context.json(null);
    })
    .get('/orders', context => context.json(orders.list(context.req.query('customerId'))))
    .post('/orders', async context =>
      context.json(placeSiteOrder(store, siteOrderSchema.parse(await context.req.json()))),
    )
    .post('/orders/:id/advance', async context => {
      const { status } = advanceRequestSchema.parse(await context.req.json());
      return context.json(orders.advance(context.req.param('id'), status));
    })
    .post('/orders/:id/cancel', context => context.json(orders.cancel(context.req.param('id'))))
    .post('/webhooks', async context => {
      const { webhook, secret } = webhookRequestSchema.parse(await context.req.json());
      return context.json(await webhooks.send(webhook, secret));
    });
}

function payCheckout(store: DevStore, checkout: Checkout): StoreOrder {
  const address = checkout.address ?? DEMO_ADDRESS;
  const rates = checkout.rate ? [checkout.rate] : quoteCheckoutRates(checkout, address);
  const result = store.checkouts.pay(checkout, getCheapestShipping(address, rates));
  if (result.outcome !== 'paid') {
    const message = `Checkout ${checkout.id} cannot be paid: ${result.outcome}.`;
    throw new HTTPException(409, { message });
  }
  return result.order;
}

/** Leaves stock as it is, so that seeding past orders sells nothing out. */
function placeSiteOrder(store: DevStore, request: SiteOrder): StoreOrder {
  const { customerId, statusHistory } = request;
  const createdAt = request.createdAt ?? statusHistory?.[0]?.occurredAt;
  const address =
    request.address ?? store.customers.find(customerId)?.defaultAddress ?? DEMO_ADDRESS;
  const lines = store.offers.priceLines(request.lines, customerId);
  const rates = quoteRates({
    address,
    weightGrams: store.catalog.getWeightGrams(lines),
    subtotal: getSubtotal(lines),
    orderedAt: new Date(createdAt ?? Date.now()),
  });
  const shipping = getCheapestShipping(address, rates);
  return store.orders.create({
    customerId,
    checkoutId: null,
    lines,
    shipping,
    createdAt,
    statusHistory,
  });
}

function getCheapestShipping(address: Address, [rate]: ShippingRate[]): Shipping {
  if (!rate) {
    const message = `No rate serves region ${address.region} of country ${address.country}.`;
    throw new HTTPException(409, { message });
  }
  return toShipping(address, rate);
}
