import { z } from 'zod';
import {
  amountSchema,
  calendarDateSchema,
  countryCodeSchema,
  currencySchema,
  httpUrlSchema,
  idSchema,
  timestampSchema,
} from './common';

export const ORDER_STATUSES = [
  'confirmed',
  'processing',
  'shipped',
  'out_for_delivery',
  'delivered',
  'cancelled',
] as const;
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

/** What was bought, as it was named and priced at the time. */
const orderLineSchema = z.object({
  variantId: idSchema,
  /** An order placed on the store's own site can exceed the app's limit of 99. */
  quantity: z.int().positive(),
  /** For example "Honey Melt · 22″". */
  title: z.string().min(1).max(120),
  /** For example "Volume weft". */
  options: z.string().max(100),
  imageUrl: httpUrlSchema.nullable(),
  unitAmount: amountSchema,
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const addressSchema = z.object({
  recipient: z.string(),
  street: z.string(),
  unit: z.string(),
  city: z.string(),
  region: z.string(),
  postalCode: z.string(),
  country: countryCodeSchema,
});
export type Address = z.infer<typeof addressSchema>;

const shippingSchema = z.object({
  address: addressSchema,
  /** For example "2-day". */
  methodName: z.string(),
  amount: amountSchema,
  earliestArrivalDate: calendarDateSchema,
  latestArrivalDate: calendarDateSchema,
  trackingUrl: httpUrlSchema.nullable(),
});
export type Shipping = z.infer<typeof shippingSchema>;

/** The fields that the store's order and the app's copy have in common. */
export const orderContentSchema = z.object({
  /** Without a "#" prefix. */
  number: z.string(),
  lines: z.array(orderLineSchema).min(1),
  currency: currencySchema,
  subtotal: amountSchema,
  tax: amountSchema,
  total: amountSchema,
  shipping: shippingSchema,
  /** `null` for an order placed on the store's own site. */
  checkoutId: idSchema.nullable(),
});

/** `orders/{id}`, where `id` is the store's order ID. */
export const orderSchema = orderContentSchema.extend({
  id: idSchema,
  userId: idSchema,
  status: orderStatusSchema,
  /** Oldest first. */
  statusHistory: z.array(z.object({ status: orderStatusSchema, occurredAt: timestampSchema })),
  createdAt: timestampSchema,
  /** The store's modification time. An older copy never replaces a newer one. */
  updatedAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;
