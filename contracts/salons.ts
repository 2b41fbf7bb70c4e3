import { z } from 'zod';
import { idSchema } from './common';

export const MAX_SALON_NAME_LENGTH = 80;

/** `salons/{id}`. `memberIds` alone decides who acts for the salon. */
export const salonSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_SALON_NAME_LENGTH),
  ownerUserId: idSchema,
  memberIds: z.array(idSchema),
});
export type Salon = z.infer<typeof salonSchema>;
