import { z } from 'zod';
import { defineCallable } from './callable';
import { emptySchema, idSchema, nameSchema, timestampSchema } from './common';
import { defineErrors } from './errors';
import { MAX_DISPLAY_NAME_LENGTH } from './users';

export const DELETION_DELAY_DAYS = 7;

export const displayNameSchema = nameSchema
  .min(1, 'Enter your name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use up to ${MAX_DISPLAY_NAME_LENGTH} characters.`);

/** `deletionRequests/{userId}`. Cancelling deletes the document. */
export const deletionRequestSchema = z.object({
  userId: idSchema,
  status: z.enum(['requested', 'done']),
  createdAt: timestampSchema,
  /** The account is deleted by the first job run after this time. */
  dueAt: timestampSchema,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const accountErrors = defineErrors({
  deletion_started: 'Your account is already being deleted, so this can’t be canceled.',
});

export const requestDeletion = defineCallable({
  name: 'requestDeletion',
  request: emptySchema,
  response: emptySchema,
});

export const cancelDeletion = defineCallable({
  name: 'cancelDeletion',
  request: emptySchema,
  response: emptySchema,
});
