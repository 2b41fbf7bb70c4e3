import { defineCallable } from './callable';
import { emptySchema } from './common';

/** Copies the caller's changed orders from the store, without waiting for a webhook. */
export const refreshOrders = defineCallable({
  name: 'refreshOrders',
  request: emptySchema,
  response: emptySchema,
});
