import { z } from 'zod';
import { defineCallable } from './callable';
import { emptySchema, idSchema, timestampSchema } from './common';
import { ORDER_STATUSES } from './orders';

/** Decides the icon of a notification and the screen that it opens. */
const notificationKindSchema = z.enum([
  ...ORDER_STATUSES,
  'pro_approved',
  'pro_update',
  'salon_update',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** `notifications/{id}`. The ID names the event, so each event is recorded once. */
export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: notificationKindSchema,
  orderId: idSchema.nullable(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
export type NewNotification = Omit<Notification, 'read'>;

export const markNotificationsRead = defineCallable({
  name: 'markNotificationsRead',
  request: z.object({
    /** `createdAt` of the newest notification on screen. A later one stays unread. */
    maxCreatedAt: z.int().nonnegative().max(Date.UTC(9999, 0)),
  }),
  response: emptySchema,
});
