import { z } from 'zod';
import { countryCodeSchema, idSchema, timestampSchema } from './common';

export const PRO_ROLES = ['stylist', 'salon_owner', 'distributor', 'student', 'school'] as const;
export type ProRole = (typeof PRO_ROLES)[number];

export const ROLE_LABELS: Record<ProRole, string> = {
  stylist: 'Stylist',
  salon_owner: 'Salon owner',
  distributor: 'Distributor',
  student: 'Student',
  school: 'Cosmetology school',
};

export const proStatusSchema = z.enum([
  'none',
  'submitted',
  'auto_verified',
  'in_review',
  'needs_info',
  'approved',
  'rejected',
]);
export type ProStatus = z.infer<typeof proStatusSchema>;

export const MAX_DISPLAY_NAME_LENGTH = 80;

/** `users/{id}`. The app may write only `displayName` and `pushOptIn`. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().max(MAX_DISPLAY_NAME_LENGTH),
  role: z.enum([...PRO_ROLES, 'none']),
  proStatus: proStatusSchema,
  /** Set once the account is linked in the store. */
  storeCustomerId: idSchema.nullable(),
  /** The salon whose clients the user works with: a team, or else `ownSalonId`. */
  salonId: idSchema.nullable(),
  /** The salon that the user returns to on leaving a team. */
  ownSalonId: idSchema.nullable(),
  country: countryCodeSchema.nullable(),
  pushOptIn: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export type ProUser = User & { storeCustomerId: string };

/** Wholesale prices and checkout require both approval and a store link. */
export function hasProAccess(user: User): user is ProUser {
  return user.proStatus === 'approved' && user.storeCustomerId !== null;
}
