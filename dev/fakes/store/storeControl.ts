import type { Product } from '../../../contracts/catalog';
import type { Address, OrderStatus } from '../../../contracts/orders';
import type {
  LinkAccountRequest,
  StoreCheckout,
  StoreOrder,
  StoreWebhook,
} from '../../../contracts/storeApi';
import type { CustomerSettings, SiteOrder, StoreCustomer, StoreErasure } from './controlSchemas';

/** Inspects and changes the dev store. A `customerId` limits a call to that customer. */
export interface StoreControl {
  linkCustomer(request: LinkAccountRequest): Promise<StoreCustomer>;
  listCustomers(filter?: { externalId?: string; email?: string }): Promise<StoreCustomer[]>;
  setDiscount(customerId: string, discountPercent: number): Promise<void>;
  setRetailFallback(customerId: string, hasRetailFallback: boolean): Promise<void>;
  setDefaultAddress(customerId: string, address: Address | null): Promise<void>;
  setWebhookDelivery(
    customerId: string,
    delivery: CustomerSettings['webhookDelivery'],
  ): Promise<void>;
  /** Counts API requests, failed ones too, that name the customer or their checkouts or orders. */
  getRequestCount(customerId: string): Promise<number>;
  listErasures(): Promise<StoreErasure[]>;

  /** `null` is unlimited stock. */
  getStock(variantId: string, customerId?: string): Promise<number | null>;
  /** One customer's stock applies at checkout and payment, and is not shown in the catalog. */
  setStock(variantId: string, stockCount: number | null, customerId?: string): Promise<void>;
  /** Without `customerId`, these two read and write the wholesale list price. */
  getPrice(variantId: string, customerId?: string): Promise<number>;
  setPrice(variantId: string, amount: number, customerId?: string): Promise<void>;
  /** Omits malformed products. */
  listProducts(): Promise<Product[]>;
  /** Adds or replaces a product, which may be malformed. `wholesaleAmount` prices new variants. */
  putProduct(productId: string, product: unknown, wholesaleAmount?: number): Promise<void>;
  removeProduct(productId: string): Promise<void>;
  putShade(shadeId: string, shade: unknown): Promise<void>;
  removeShade(shadeId: string): Promise<void>;
  /** Replaces products, shades, stock and list prices with the demo catalog at `scale`. */
  replaceCatalog(scale: number): Promise<void>;

  /** Oldest first. */
  listCheckouts(customerId?: string): Promise<StoreCheckout[]>;
  /** Uses the confirmed address and rate, or else a demo address and the cheapest rate. */
  payCheckout(checkoutId: string): Promise<StoreOrder>;
  expireCheckout(checkoutId: string): Promise<void>;
  /** Oldest first. */
  listOrders(customerId?: string): Promise<StoreOrder[]>;
  /** Places an order as on the store's own site, without changing stock. */
  placeOrder(order: SiteOrder): Promise<StoreOrder>;
  /** Moves one status on, or through every status up to `status` with a single webhook. */
  advanceOrder(orderId: string, status?: OrderStatus): Promise<StoreOrder>;
  cancelOrder(orderId: string): Promise<StoreOrder>;
  /** Returns the receiver's status, or `null` without one. Another `secret` signs it wrongly. */
  sendWebhook(webhook: StoreWebhook, secret?: string): Promise<number | null>;
}

export function createStoreControl(storeUrl: string): StoreControl {
  async function sendRequest<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await fetch(`${storeUrl}/control/${path}`, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${method} /control/${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return (await response.json()) as Reply;
  }

  function sendQuery<Reply>(
    path: string,
    query: Record<string, string | undefined> = {},
  ): Promise<Reply> {
    const entries = Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, value]],
    );
    return sendRequest('GET', `${path}?${new URLSearchParams(entries)}`);
  }

  function updateCustomer(customerId: string, settings: Partial<CustomerSettings>): Promise<void> {
    return sendRequest('PATCH', `customers/${customerId}`, settings);
  }

  return {
    linkCustomer: request => sendRequest('POST', 'customers', request),
    listCustomers: filter => sendQuery('customers', filter),
    setDiscount: (customerId, discountPercent) => updateCustomer(customerId, { discountPercent }),
    setRetailFallback: (customerId, hasRetailFallback) =>
      updateCustomer(customerId, { hasRetailFallback }),
    setDefaultAddress: (customerId, defaultAddress) =>
      updateCustomer(customerId, { defaultAddress }),
    setWebhookDelivery: (customerId, webhookDelivery) =>
      updateCustomer(customerId, { webhookDelivery }),
    getRequestCount: customerId => sendQuery(`customers/${customerId}/request-count`),
    listErasures: () => sendQuery('erasures'),

    getStock: (variantId, customerId) => sendQuery(`variants/${variantId}/stock`, { customerId }),
    setStock: (variantId, stockCount, customerId) =>
      sendRequest('PUT', `variants/${variantId}/stock`, { stockCount, customerId }),
    getPrice: (variantId, customerId) => sendQuery(`variants/${variantId}/price`, { customerId }),
    setPrice: (variantId, amount, customerId) =>
      sendRequest('PUT', `variants/${variantId}/price`, { amount, customerId }),
    listProducts: () => sendQuery('products'),
    putProduct: (productId, product, wholesaleAmount) =>
      sendRequest('PUT', `products/${productId}`, { product, wholesaleAmount }),
    removeProduct: productId => sendRequest('DELETE', `products/${productId}`),
    putShade: (shadeId, shade) => sendRequest('PUT', `shades/${shadeId}`, shade),
    removeShade: shadeId => sendRequest('DELETE', `shades/${shadeId}`),
    replaceCatalog: scale => sendRequest('PUT', 'catalog', { scale }),

    listCheckouts: customerId => sendQuery('checkouts', { customerId }),
    payCheckout: checkoutId => sendRequest('POST', `checkouts/${checkoutId}/pay`),
    expireCheckout: checkoutId => sendRequest('POST', `checkouts/${checkoutId}/expire`),
    listOrders: customerId => sendQuery('orders', { customerId }),
    placeOrder: order => sendRequest('POST', 'orders', order),
    advanceOrder: (orderId, status) => sendRequest('POST', `orders/${orderId}/advance`, { status }),
    cancelOrder: orderId => sendRequest('POST', `orders/${orderId}/cancel`),
    sendWebhook: (webhook, secret) => sendRequest('POST', 'webhooks', { webhook, secret }),
  };
}
