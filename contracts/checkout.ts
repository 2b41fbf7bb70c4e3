import { z } from 'zod';
import { defineCallable } from './callable';
import { amountSchema, currencySchema, httpUrlSchema, idSchema } from './common';
import { defineErrors } from './errors';
import { lineSchema, MAX_LINE_COUNT } from './lines';
import { orderSchema } from './orders';

export const checkoutErrors = defineErrors({
  too_many_lines: `One order holds up to ${MAX_LINE_COUNT} items. Remove some, and order them separately.`,
  pro_prices_unavailable:
    'The store hasn’t finished setting up your pro prices, so we stopped before you paid retail. Try again later.',
});

const checkoutLineSchema = lineSchema.extend({
  /** The pro price that the user saw, or `null` when none was shown. It is never charged. */
  expectedUnitAmount: amountSchema.nullable(),
});
export type CheckoutLine = z.infer<typeof checkoutLineSchema>;

const lineChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('stock'),
    variantId: idSchema,
    /** 0 when the variant is sold out or removed. */
    availableQuantity: z.int().nonnegative(),
  }),
  z.object({
    kind: z.literal('price'),
    variantId: idSchema,
    expectedUnitAmount: amountSchema,
    unitAmount: amountSchema,
    currency: currencySchema,
  }),
]);
export type LineChange = z.infer<typeof lineChangeSchema>;

const checkoutStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('open'), checkoutId: idSchema, url: httpUrlSchema }),
  z.object({ status: z.literal('completed'), order: orderSchema }),
  z.object({ status: z.literal('expired') }),
]);
export type CheckoutState = z.infer<typeof checkoutStateSchema>;

export const createCheckout = defineCallable({
  name: 'createCheckout',
  request: z.object({
    /** Repeated until a response arrives, so that a retry creates no second checkout. */
    attemptId: idSchema,
    /** The phone's last checkout, while it is not known to be completed or expired. */
    pendingCheckoutId: idSchema.nullable(),
    /** The handler checks `MAX_LINE_COUNT`, so that the refusal can name the limit. */
    lines: z
      .array(checkoutLineSchema)
      .min(1)
      .refine(lines => new Set(lines.map(line => line.variantId)).size === lines.length),
  }),
  response: z.union([
    checkoutStateSchema,
    z.object({ status: z.literal('changed'), changes: z.array(lineChangeSchema).min(1) }),
  ]),
});
export type CreateCheckoutRequest = z.infer<typeof createCheckout.request>;
export type CreateCheckoutResponse = z.infer<typeof createCheckout.response>;

/** Asks the store for the state of a checkout, and saves the order of a completed one. */
export const confirmCheckout = defineCallable({
  name: 'confirmCheckout',
  request: z.object({ checkoutId: idSchema }),
  response: checkoutStateSchema,
});
