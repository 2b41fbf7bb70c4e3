import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './common';
import { labeledLineSchema, MAX_LINE_COUNT } from './lines';

export const MAX_TEMPLATE_NAME_LENGTH = 40;

/** What the user edits. A line whose quantity is 0 is removed. */
export const templateFormSchema = z.object({
  name: nameSchema
    .min(1, 'Give this template a name.')
    .max(MAX_TEMPLATE_NAME_LENGTH, `Keep the name to ${MAX_TEMPLATE_NAME_LENGTH} characters.`),
  lines: z
    .array(
      labeledLineSchema.extend({ quantity: labeledLineSchema.shape.quantity.or(z.literal(0)) }),
    )
    .overwrite(lines => lines.filter(line => line.quantity > 0))
    .min(1, 'Keep at least one item in the template.')
    .max(MAX_LINE_COUNT),
});
export type TemplateContent = z.infer<typeof templateFormSchema>;

/** `templates/{id}`. */
export const templateSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  /** The rules cannot validate each line, and one invalid line must not hide every template. */
  lines: z
    .array(z.unknown())
    .transform(lines => lines.flatMap(line => labeledLineSchema.safeParse(line).data ?? [])),
  sourceOrderId: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type Template = z.infer<typeof templateSchema>;
