import {
  checkoutErrors,
  type CheckoutLine,
  type CreateCheckoutRequest,
  type CreateCheckoutResponse,
} from '../../../contracts/checkout';
import { commonErrors } from '../../../contracts/errors';
import { MAX_LINE_COUNT } from '../../../contracts/lines';
import type { StoreCheckout, StoreCheckoutResult } from '../../../contracts/storeApi';
import type { ProUser } from '../../../contracts/users';
import { computeKeyedHash } from '../platform/hash';
import { requireProUser } from '../platform/users';
import type { ServerServices } from '../services/ServerServices';
import { findPriceChanges, hasSameLines } from './compareLines';
import { resolveCheckoutState } from './confirmUserCheckout';
import { findUserCheckout, recordCheckoutOwner } from './userCheckouts';

function canResume(checkout: StoreCheckout, lines: CheckoutLine[]): boolean {
  return (
    checkout.status === 'open' &&
    hasSameLines(checkout, lines) &&
    findPriceChanges(checkout, lines).length === 0
  );
}

function requestStoreCheckout(
  { store, hashKey }: ServerServices,
  user: ProUser,
  { attemptId, lines }: CreateCheckoutRequest,
): Promise<StoreCheckoutResult> {
  const body = {
    customerId: user.storeCustomerId,
    lines: lines.map(({ variantId, quantity }) => ({ variantId, quantity })),
  };
  // The key covers the body, because the store refuses a key that is reused with another one.
  const idempotencyKey = computeKeyedHash(hashKey, 'checkout', attemptId, JSON.stringify(body));
  return store.createCheckout(body, idempotencyKey);
}

function assertCheckoutMatches(checkout: StoreCheckout, lines: CheckoutLine[]): void {
  if (checkout.tier !== 'wholesale') {
    throw checkoutErrors.create(
      'pro_prices_unavailable',
      `Checkout ${checkout.id} has tier=${checkout.tier}`,
    );
  }
  if (!hasSameLines(checkout, lines)) {
    throw commonErrors.create(
      'store_unavailable',
      `Checkout ${checkout.id} does not hold the requested lines`,
    );
  }
}

/** Makes one store request, and at most one more when `pendingCheckoutId` is set. */
export async function createUserCheckout(
  services: ServerServices,
  userId: string,
  request: CreateCheckoutRequest,
): Promise<CreateCheckoutResponse> {
  const { lines, pendingCheckoutId } = request;
  if (lines.length > MAX_LINE_COUNT) {
    throw checkoutErrors.create(
      'too_many_lines',
      `lines.length=${lines.length} exceeds ${MAX_LINE_COUNT}`,
    );
  }
  const user = await requireProUser(services.firestore, userId);

  // A pending checkout may have been paid, and a new one would then charge for its lines again.
  const pending =
    pendingCheckoutId && (await findUserCheckout(services, userId, pendingCheckoutId));
  if (pending && (pending.status === 'completed' || canResume(pending, lines))) {
    return resolveCheckoutState(services, userId, pending);
  }

  const result = await requestStoreCheckout(services, user, request);
  if (result.outcome === 'shortage') {
    // A shortage states no tier, so its prices may be retail and are not passed on.
    const changes = result.shortages.map(({ variantId, availableQuantity }) => ({
      kind: 'stock' as const,
      variantId,
      availableQuantity,
    }));
    return { status: 'changed', changes };
  }
  const { checkout } = result;
  assertCheckoutMatches(checkout, lines);
  const changes = findPriceChanges(checkout, lines);
  if (checkout.status === 'open' && changes.length > 0) {
    return { status: 'changed', changes };
  }
  await recordCheckoutOwner(services, userId, checkout.id);
  return resolveCheckoutState(services, userId, checkout);
}
