import { addMinutes } from 'date-fns';
import type { Address, OrderLine, Shipping } from '../../../contracts/orders';
import type { PriceTier } from '../../../contracts/prices';
import type {
  Shortage,
  StoreCheckout,
  StoreCheckoutRequest,
  StoreOrder,
} from '../../../contracts/storeApi';
import { createStoreId, getRecord, STORE_CURRENCY } from './records';
import { quoteRates, type ShippingRate } from './shippingRates';
import type { StoreCatalog } from './StoreCatalog';
import type { StoreCustomers } from './StoreCustomers';
import { getSubtotal, type StoreOffers } from './StoreOffers';
import type { StoreOrders } from './StoreOrders';

const CHECKOUT_LIFETIME_MINUTES = 30;

export interface Checkout {
  id: string;
  /** The secret part of `url`. */
  token: string;
  url: string;
  customerId: string;
  tier: PriceTier;
  lines: OrderLine[];
  weightGrams: number;
  createdAt: Date;
  expiresAt: Date;
  address: Address | null;
  /** The rate that the customer confirmed for `address`. */
  rate: ShippingRate | null;
  orderId: string | null;
}

type PaymentResult =
  | { outcome: 'paid'; order: StoreOrder }
  | { outcome: 'shortage'; shortages: Shortage[] }
  | { outcome: 'expired' };

interface Dependencies {
  publicUrl: string;
  catalog: StoreCatalog;
  customers: StoreCustomers;
  offers: StoreOffers;
  orders: StoreOrders;
}

export class StoreCheckouts {
  private readonly checkoutsById = new Map<string, Checkout>();
  private readonly checkoutsByToken = new Map<string, Checkout>();

  constructor(private readonly dependencies: Dependencies) {}

  /** Oldest first. */
  list(customerId?: string): Checkout[] {
    return [...this.checkoutsById.values()].filter(
      checkout => customerId === undefined || checkout.customerId === customerId,
    );
  }

  find(checkoutId: string): Checkout | undefined {
    return this.checkoutsById.get(checkoutId);
  }

  findByToken(token: string): Checkout | undefined {
    return this.checkoutsByToken.get(token);
  }

  get(checkoutId: string): Checkout {
    return getRecord(this.checkoutsById, checkoutId, 'checkout');
  }

  create({ customerId, lines }: StoreCheckoutRequest): Checkout {
    const { publicUrl, catalog, customers, offers } = this.dependencies;
    const token = crypto.randomUUID();
    const createdAt = new Date();
    const checkout: Checkout = {
      id: createStoreId(),
      token,
      url: `${publicUrl}/checkout/${token}`,
      customerId,
      tier: customers.getTier(customerId),
      lines: offers.priceLines(lines, customerId),
      weightGrams: catalog.getWeightGrams(lines),
      createdAt,
      expiresAt: addMinutes(createdAt, CHECKOUT_LIFETIME_MINUTES),
      address: customers.find(customerId)?.defaultAddress ?? null,
      rate: null,
      orderId: null,
    };
    this.checkoutsById.set(checkout.id, checkout);
    this.checkoutsByToken.set(token, checkout);
    return checkout;
  }

  /** A second payment returns the order of the first. */
  pay(checkout: Checkout, shipping: Shipping): PaymentResult {
    const { offers, orders } = this.dependencies;
    const { id: checkoutId, customerId, lines } = checkout;
    if (checkout.orderId !== null) {
      return { outcome: 'paid', order: orders.get(checkout.orderId) };
    }
    if (getCheckoutStatus(checkout) === 'expired') {
      return { outcome: 'expired' };
    }
    const shortages = offers.findShortages(lines, customerId);
    if (shortages.length > 0) {
      return { outcome: 'shortage', shortages };
    }
    offers.decrementStock(lines, customerId);
    const order = orders.create({ customerId, checkoutId, lines, shipping });
    checkout.orderId = order.id;
    return { outcome: 'paid', order };
  }
}

export function getCheckoutStatus(checkout: Checkout): StoreCheckout['status'] {
  if (checkout.orderId !== null) {
    return 'completed';
  }
  return checkout.expiresAt.getTime() <= Date.now() ? 'expired' : 'open';
}

export function quoteCheckoutRates(checkout: Checkout, address: Address): ShippingRate[] {
  const { weightGrams, lines, createdAt } = checkout;
  return quoteRates({ address, weightGrams, subtotal: getSubtotal(lines), orderedAt: createdAt });
}

export function toStoreCheckout(checkout: Checkout): StoreCheckout {
  return {
    id: checkout.id,
    url: checkout.url,
    status: getCheckoutStatus(checkout),
    tier: checkout.tier,
    currency: STORE_CURRENCY,
    lines: checkout.lines.map(({ variantId, quantity, unitAmount }) => ({
      variantId,
      quantity,
      unitAmount,
    })),
    expiresAt: checkout.expiresAt.toISOString(),
    orderId: checkout.orderId,
  };
}
