import { z } from 'zod';
import {
  checkoutErrors,
  confirmCheckout,
  createCheckout,
  type CheckoutState,
  type CreateCheckoutResponse,
} from '../../../contracts/checkout';
import { idSchema } from '../../../contracts/common';
import { defineErrors } from '../../../contracts/errors';
import { createId } from '../../core/createId';
import type { AccountScope } from '../../core/session/AccountScope';
import type { StoredValue } from '../../core/storage/DeviceStorage';
import { listCheckoutLines } from './checkoutLines';
import { checkoutSourceSchema, getLineStore, type CheckoutSource } from './checkoutSource';

const storageErrors = defineErrors({
  device_storage_full: 'We couldn’t save your checkout on this phone. Free up some space.',
});

const pendingCheckoutSchema = z.object({ checkoutId: idSchema, source: checkoutSourceSchema });

/** A checkout whose page has been opened, and which may therefore have been paid. */
export type PendingCheckout = z.infer<typeof pendingCheckoutSchema>;

const PENDING_CHECKOUT: StoredValue<PendingCheckout> = {
  name: 'pendingCheckout',
  formatVersion: 1,
  schema: pendingCheckoutSchema,
  isKeptAfterSignOut: true,
};

/** The `attemptId` of a `createCheckout` call that has had no answer from the store. */
const ATTEMPT_ID: StoredValue<string> = {
  name: 'checkoutAttemptId',
  formatVersion: 1,
  schema: idSchema,
};

export type StartResult = CreateCheckoutResponse | { status: 'empty' };

function writeValue<Value>(
  { storage }: AccountScope,
  value: StoredValue<Value>,
  data: Value,
): Promise<void> {
  return storage.write(value, data).catch((error: unknown) => {
    throw storageErrors.create('device_storage_full', `Could not write ${value.name}`, error);
  });
}

/** The lines are removed before the record, so that a crash in between only repeats the work. */
async function applyCheckoutState(
  scope: AccountScope,
  source: CheckoutSource,
  state: CheckoutState,
): Promise<void> {
  if (state.status === 'completed') {
    getLineStore(scope, source).getState().removeOrderedLines(state.order.id, state.order.lines);
  }
  if (state.status !== 'open') {
    await scope.storage.remove(PENDING_CHECKOUT);
  }
}

/** An `open` result is stored as the pending checkout before it is returned. */
export async function startCheckout(
  scope: AccountScope,
  source: CheckoutSource,
): Promise<StartResult> {
  const lines = listCheckoutLines(scope, source);
  if (lines.length === 0) {
    return { status: 'empty' };
  }
  const pending = await scope.storage.read(PENDING_CHECKOUT);
  const attemptId = (await scope.storage.read(ATTEMPT_ID)) ?? createId();
  await writeValue(scope, ATTEMPT_ID, attemptId);

  const pendingCheckoutId = pending?.checkoutId ?? null;
  const response = await scope
    .callFunction(createCheckout, { attemptId, pendingCheckoutId, lines })
    .catch(async (error: unknown) => {
      // The same `attemptId` would return the same retail checkout after the store is fixed.
      if (checkoutErrors.matches(error, 'pro_prices_unavailable')) {
        await scope.storage.remove(ATTEMPT_ID);
      }
      throw error;
    });
  await scope.storage.remove(ATTEMPT_ID);

  if (response.status === 'open') {
    await writeValue(scope, PENDING_CHECKOUT, { checkoutId: response.checkoutId, source });
  } else if (response.status !== 'changed') {
    await applyCheckoutState(scope, pending?.source ?? source, response);
  }
  return response;
}

/** Asks the server about `pending`. A completed checkout's lines leave the bag or draft. */
export async function confirmPendingCheckout(
  scope: AccountScope,
  { checkoutId, source }: PendingCheckout,
): Promise<CheckoutState> {
  const state = await scope.callFunction(confirmCheckout, { checkoutId });
  await applyCheckoutState(scope, source, state);
  return state;
}

/** Confirms the stored pending checkout. Resolves `null`, without a request, when there is none. */
export async function recoverCheckout(scope: AccountScope): Promise<CheckoutState | null> {
  const pending = await scope.storage.read(PENDING_CHECKOUT);
  return pending && confirmPendingCheckout(scope, pending);
}
