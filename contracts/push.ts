import { z } from 'zod';
import { idSchema } from './common';

export const pushMessageSchema = z.object({
  /** The ID of the notification that this message announces. */
  id: idSchema,
  userId: idSchema,
  orderId: idSchema.nullable(),
  title: z.string(),
  body: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
