import { z } from 'zod';
import { idSchema } from './common';

export const MAX_LINE_QUANTITY = 99;
export const MAX_LINE_COUNT = 250;

export const lineSchema = z.object({
  variantId: idSchema,
  quantity: z.int().min(1).max(MAX_LINE_QUANTITY),
});
export type Line = z.infer<typeof lineSchema>;

/** A line that can still be named after its product has left the catalog. */
export const labeledLineSchema = lineSchema.extend({ label: z.string().min(1).max(240) });
export type LabeledLine = z.infer<typeof labeledLineSchema>;

export function sumQuantities(lines: readonly { quantity: number }[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}
