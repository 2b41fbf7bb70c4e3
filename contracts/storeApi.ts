import { z } from 'zod';
import { amountSchema, currencySchema, httpUrlSchema, idSchema } from './common';
import { lineSchema, MAX_LINE_COUNT } from './lines';
import { orderContentSchema, orderStatusSchema } from './orders';
import { priceTierSchema } from './prices';
import { PRO_ROLES } from './users';

export const MAX_STORE_PAGE_SIZE = 250;

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

const dateTimeSchema = z.iso.datetime({ offset: true });

/** Items are validated one at a time, so that a malformed item does not reject its page. */
export const storePageSchema = z.object({
  items: z.array(z.unknown()).max(MAX_STORE_PAGE_SIZE),
  nextCursor: z.string().nullable(),
});

/** One item for each product, holding the unit prices of its variants. */
export const storePricePageSchema = z.object({
  tier: priceTierSchema,
  currency: currencySchema,
  items: z
    .array(z.object({ productId: idSchema, amounts: z.record(idSchema, amountSchema) }))
    .max(MAX_STORE_PAGE_SIZE),
  nextCursor: z.string().nullable(),
});

export const linkAccountRequestSchema = z.object({
  /** The Weftline user ID. */
  externalId: idSchema,
  email: z.email(),
  name: z.string(),
  businessName: z.string().nullable(),
  role: z.enum(PRO_ROLES),
});
export type LinkAccountRequest = z.infer<typeof linkAccountRequestSchema>;

export const linkAccountResponseSchema = z.object({ customerId: idSchema });

export const unlinkAccountResponseSchema = z.object({ customerId: idSchema });

export const erasureRequestSchema = z.object({ email: z.email(), customerId: idSchema.nullable() });
export type ErasureRequest = z.infer<typeof erasureRequestSchema>;

export const erasureResponseSchema = z.object({ erasureId: idSchema });

export const storeCheckoutRequestSchema = z.object({
  customerId: idSchema,
  lines: z.array(lineSchema).min(1).max(MAX_LINE_COUNT),
});
export type StoreCheckoutRequest = z.infer<typeof storeCheckoutRequestSchema>;

export const storeCheckoutSchema = z.object({
  id: idSchema,
  /** Unguessable. Each step's page is at `{url}/{step}`. */
  url: httpUrlSchema,
  status: z.enum(['open', 'completed', 'expired']),
  tier: priceTierSchema,
  currency: currencySchema,
  lines: z.array(lineSchema.extend({ unitAmount: amountSchema })),
  expiresAt: dateTimeSchema,
  orderId: idSchema.nullable(),
});
export type StoreCheckout = z.infer<typeof storeCheckoutSchema>;

/** A line that the store cannot fill. `availableQuantity` is 0 when sold out or removed. */
const shortageSchema = z.object({
  variantId: idSchema,
  availableQuantity: z.int().nonnegative(),
  unitAmount: amountSchema.nullable(),
});
export type Shortage = z.infer<typeof shortageSchema>;

export const storeCheckoutResultSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('created'), checkout: storeCheckoutSchema }),
  z.object({ outcome: z.literal('shortage'), shortages: z.array(shortageSchema).min(1) }),
]);
export type StoreCheckoutResult = z.infer<typeof storeCheckoutResultSchema>;

/** The last path segment of each checkout page. The app follows progress through it. */
export const CHECKOUT_STEPS = ['address', 'shipping', 'payment', 'complete', 'expired'] as const;
export type CheckoutStep = (typeof CHECKOUT_STEPS)[number];

export const storeOrderSchema = orderContentSchema.extend({
  id: idSchema,
  customerId: idSchema,
  statusHistory: z
    .array(z.object({ status: orderStatusSchema, occurredAt: dateTimeSchema }))
    .min(1),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});
export type StoreOrder = z.infer<typeof storeOrderSchema>;

/** Holds the hex HMAC-SHA256 of the raw request body. */
export const WEBHOOK_SIGNATURE_HEADER = 'x-store-signature';

export const storeWebhookSchema = z.discriminatedUnion('topic', [
  z.object({ topic: z.literal('catalog.updated') }),
  z.object({ topic: z.literal('order.updated'), orderId: idSchema }),
]);
export type StoreWebhook = z.infer<typeof storeWebhookSchema>;
