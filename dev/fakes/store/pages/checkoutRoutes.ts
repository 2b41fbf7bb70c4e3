import { Hono, type Context } from 'hono';
import { z } from 'zod';
import type { Address } from '../../../../contracts/orders';
import type { CheckoutStep } from '../../../../contracts/storeApi';
import { injectFaults, type FaultRegistry } from '../../faults';
import type { DevStore } from '../DevStore';
import { toShipping } from '../shippingRates';
import { getCheckoutStatus, quoteCheckoutRates, type Checkout } from '../StoreCheckouts';
import { addressFormSchema, readAddressFields } from './addressForm';
import { renderAddressPage } from './addressPage';
import { renderCompletePage, renderExpiredPage } from './outcomePages';
import { APPROVED_CARD, renderPaymentPage, renderSoldOutPage } from './paymentPage';
import { renderNoShippingPage, renderRates, renderShippingPage } from './shippingPage';

type OpenCheckoutEnv = { Variables: { checkout: Checkout } };

/** A page that shows a refusal still answers 200: a web view treats other statuses as failures. */
export function createCheckoutRoutes(
  store: DevStore,
  faults: FaultRegistry,
): Hono<OpenCheckoutEnv> {
  return new Hono<OpenCheckoutEnv>()
    .use(injectFaults(faults, 'store'))
    .use('/:token/:step?', async (context, next) => {
      context.header('Cache-Control', 'no-store');
      context.header('Referrer-Policy', 'no-referrer');
      const checkout = store.checkouts.findByToken(context.req.param('token'));
      if (checkout && getCheckoutStatus(checkout) === 'open') {
        context.set('checkout', checkout);
        return next();
      }
      const finalStep = checkout?.orderId ? 'complete' : 'expired';
      if (context.req.param('step') !== finalStep) {
        return redirectToStep(context, finalStep);
      }
      return context.html(
        checkout?.orderId
          ? renderCompletePage(store.orders.get(checkout.orderId))
          : renderExpiredPage(),
      );
    })
    .route('/:token', createAddressRoutes(store))
    .route('/:token', createShippingRoutes(store))
    .route('/:token', createPaymentRoutes(store))
    .get('/:token/:step?', context =>
      redirectToStep(context, context.var.checkout.address ? 'shipping' : 'address'),
    );
}

function createAddressRoutes({ customers }: DevStore): Hono<OpenCheckoutEnv> {
  return new Hono<OpenCheckoutEnv>()
    .get('/address', context => {
      const { address, customerId } = context.var.checkout;
      const customer = customers.find(customerId);
      const values = address ?? createBlankAddress(customer?.businessName ?? customer?.name ?? '');
      return context.html(renderAddressPage({ values, errors: {}, shouldRemember: true }));
    })
    .post('/address', async context => {
      const { checkout } = context.var;
      const form = await readForm(context);
      const values = readAddressFields(form);
      const shouldRemember = form.has('remember');
      const result = addressFormSchema.safeParse(values);
      if (!result.success) {
        const errors = z.flattenError(result.error).fieldErrors;
        return context.html(renderAddressPage({ values, errors, shouldRemember }));
      }
      checkout.address = result.data;
      checkout.rate = null;
      const customer = customers.find(checkout.customerId);
      if (customer && shouldRemember && quoteCheckoutRates(checkout, result.data).length > 0) {
        customer.defaultAddress = result.data;
      }
      return redirectToStep(context, 'shipping');
    });
}

function createShippingRoutes({ customers }: DevStore): Hono<OpenCheckoutEnv> {
  return new Hono<OpenCheckoutEnv>()
    .get('/shipping', context => {
      const { checkout } = context.var;
      if (!checkout.address) {
        return redirectToStep(context, 'address');
      }
      const canShip = quoteCheckoutRates(checkout, checkout.address).length > 0;
      return context.html(
        canShip ? renderShippingPage(checkout.address) : renderNoShippingPage(checkout.address),
      );
    })
    .get('/rates', context => {
      const { checkout } = context.var;
      const rates = checkout.address ? quoteCheckoutRates(checkout, checkout.address) : [];
      if (rates.length === 0) {
        return redirectToStep(context, 'shipping');
      }
      const lastRateId = customers.find(checkout.customerId)?.lastRateId ?? null;
      return context.html(renderRates(checkout.lines, rates, checkout.rate?.id ?? lastRateId));
    })
    .post('/shipping', async context => {
      const { checkout } = context.var;
      const rateId = (await readForm(context)).get('rateId');
      const rates = checkout.address ? quoteCheckoutRates(checkout, checkout.address) : [];
      checkout.rate = rates.find(rate => rate.id === rateId) ?? null;
      return redirectToStep(context, checkout.rate ? 'payment' : 'shipping');
    });
}

function createPaymentRoutes({ checkouts, customers, offers }: DevStore): Hono<OpenCheckoutEnv> {
  return new Hono<OpenCheckoutEnv>()
    .get('/payment', context => {
      const { address, rate, lines, customerId } = context.var.checkout;
      if (!address || !rate) {
        return redirectToStep(context, 'shipping');
      }
      const shortages = offers.findShortages(lines, customerId);
      return context.html(
        shortages.length > 0
          ? renderSoldOutPage(lines, shortages)
          : renderPaymentPage(lines, toShipping(address, rate)),
      );
    })
    .post('/payment', async context => {
      const card = (await readForm(context)).get('card');
      const { checkout } = context.var;
      if (!checkout.address || !checkout.rate) {
        return redirectToStep(context, 'shipping');
      }
      const shipping = toShipping(checkout.address, checkout.rate);
      if (card !== APPROVED_CARD) {
        return context.html(renderPaymentPage(checkout.lines, shipping, { wasDeclined: true }));
      }
      if (checkouts.pay(checkout, shipping).outcome !== 'paid') {
        // The payment page shows the shortage, or redirects when the checkout has expired.
        return redirectToStep(context, 'payment');
      }
      const customer = customers.find(checkout.customerId);
      if (customer) {
        customer.lastRateId = checkout.rate.id;
      }
      return redirectToStep(context, 'complete');
    });
}

function createBlankAddress(recipient: string): Address {
  return { recipient, street: '', unit: '', city: '', region: '', postalCode: '', country: 'US' };
}

async function readForm(context: Context): Promise<URLSearchParams> {
  return new URLSearchParams(await context.req.text());
}

function redirectToStep(context: Context, step: CheckoutStep): Response {
  const token = encodeURIComponent(context.req.param('token') ?? '');
  return context.redirect(`/checkout/${token}/${step}`, 303);
}
