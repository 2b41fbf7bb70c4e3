import { z } from 'zod';
import { defineCallable } from './callable';
import { amountSchema, currencySchema, emptySchema, idSchema } from './common';

export const priceTierSchema = z.enum(['retail', 'wholesale']);
export type PriceTier = z.infer<typeof priceTierSchema>;

export const priceListSchema = z.object({
  tier: priceTierSchema,
  currency: currencySchema,
  /** Unit price by variant ID. */
  amounts: z.record(idSchema, amountSchema),
});
export type PriceList = z.infer<typeof priceListSchema>;

export const getPrices = defineCallable({
  name: 'getPrices',
  request: emptySchema,
  response: priceListSchema,
});
