import { z } from 'zod';
import { amountSchema, idSchema } from '../../../contracts/common';
import { addressSchema, orderStatusSchema } from '../../../contracts/orders';
import type { LinkAccountRequest } from '../../../contracts/storeApi';

export const customerSettingsSchema = z.object({
  /** Taken off the wholesale list. */
  discountPercent: z.number().min(0).max(100),
  /** Makes the store quote retail although the customer is linked. */
  hasRetailFallback: z.boolean(),
  webhookDelivery: z.enum(['normal', 'dropped', 'duplicated']),
  /** The address that the next checkout starts with. */
  defaultAddress: addressSchema.nullable(),
});
export type CustomerSettings = z.infer<typeof customerSettingsSchema>;

export interface StoreCustomer extends LinkAccountRequest, CustomerSettings {
  id: string;
  isLinked: boolean;
  lastRateId: string | null;
}

export interface StoreErasure {
  id: string;
  email: string;
  customerId: string | null;
}

export const stockUpdateSchema = z.object({
  /** `null` is unlimited stock with no published count. */
  stockCount: z.int().nonnegative().nullable(),
  customerId: idSchema.optional(),
});

export const priceUpdateSchema = z.object({
  amount: amountSchema,
  customerId: idSchema.optional(),
});

export const productUpdateSchema = z.object({
  product: z.unknown(),
  /** The unit price of each variant that has none yet. */
  wholesaleAmount: amountSchema.default(10_000),
});

export const siteOrderSchema = z.object({
  customerId: idSchema,
  lines: z.array(z.object({ variantId: idSchema, quantity: z.int().positive() })).min(1),
  /** Defaults to the first time in `statusHistory`, or else to now. */
  createdAt: z.iso.datetime().optional(),
  /** Oldest first. Defaults to `confirmed` at `createdAt`. */
  statusHistory: z
    .array(z.object({ status: orderStatusSchema, occurredAt: z.iso.datetime() }))
    .min(1)
    .optional(),
  address: addressSchema.optional(),
});
export type SiteOrder = z.infer<typeof siteOrderSchema>;
