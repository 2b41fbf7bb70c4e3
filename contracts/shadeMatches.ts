import { z } from 'zod';
import { shadeCodeSchema } from './catalog';
import { idSchema, timestampSchema } from './common';

export const suggestionSchema = z.object({
  shadeCode: shadeCodeSchema,
  confidence: z.number().min(0).max(1),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** `shadeMatches/{id}`. */
export const shadeMatchSchema = z.object({
  id: idSchema,
  userId: idSchema,
  photoKey: z.string(),
  /** Best first. */
  suggestions: z.array(suggestionSchema).min(1),
  confirmedShadeCode: shadeCodeSchema.nullable(),
  createdAt: timestampSchema,
});
export type ShadeMatch = z.infer<typeof shadeMatchSchema>;
