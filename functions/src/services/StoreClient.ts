import type { PriceList } from '../../../contracts/prices';
import type {
  ErasureRequest,
  LinkAccountRequest,
  StoreCheckout,
  StoreCheckoutRequest,
  StoreCheckoutResult,
  StoreOrder,
} from '../../../contracts/storeApi';

/**
 * The brand's store platform. List methods read every page. A timeout, an error status or an
 * invalid reply rejects with `store_unavailable`, and an unknown ID with `not_found`.
 */
export interface StoreClient {
  /** Items are unvalidated, so that the caller can skip a malformed one. */
  listProducts(): Promise<unknown[]>;
  listShades(): Promise<unknown[]>;
  /** Returns retail prices when `customerId` is `null`. */
  getPrices(customerId: string | null): Promise<PriceList>;
  /** Returns the customer ID. */
  linkAccount(request: LinkAccountRequest, idempotencyKey: string): Promise<string>;
  unlinkAccount(customerId: string, idempotencyKey: string): Promise<void>;
  createCheckout(
    request: StoreCheckoutRequest,
    idempotencyKey: string,
  ): Promise<StoreCheckoutResult>;
  getCheckout(checkoutId: string): Promise<StoreCheckout>;
  getOrder(orderId: string): Promise<StoreOrder>;
  /** Yields pages of unvalidated orders with `updatedAt >= since`, oldest change first. */
  listOrdersUpdatedSince(since: Date, customerId?: string): AsyncIterable<unknown[]>;
  requestErasure(request: ErasureRequest, idempotencyKey: string): Promise<void>;
  isWebhookSignatureValid(rawBody: Buffer, signature: string): boolean;
}
