import { HTTPException } from 'hono/http-exception';
import { ORDER_STATUSES, type OrderStatus } from '../../../contracts/orders';
import type { StoreOrder } from '../../../contracts/storeApi';
import { createStoreId, getRecord, STORE_CURRENCY } from './records';
import { getSubtotal } from './StoreOffers';

const FIRST_ORDER_NUMBER = 1001;
const DELIVERY_STATUSES = ORDER_STATUSES.filter(status => status !== 'cancelled');

type NewOrder = Pick<StoreOrder, 'customerId' | 'checkoutId' | 'lines' | 'shipping'> &
  Partial<Pick<StoreOrder, 'createdAt' | 'statusHistory'>>;

export class StoreOrders {
  private readonly orders = new Map<string, StoreOrder>();
  private lastUpdateMs = 0;

  constructor(
    private readonly publicUrl: string,
    private readonly onChange: (order: StoreOrder) => void,
  ) {}

  /** Oldest first. */
  list(customerId?: string): StoreOrder[] {
    return [...this.orders.values()].filter(
      order => customerId === undefined || order.customerId === customerId,
    );
  }

  find(orderId: string): StoreOrder | undefined {
    return this.orders.get(orderId);
  }

  get(orderId: string): StoreOrder {
    return getRecord(this.orders, orderId, 'order');
  }

  create(fields: NewOrder): StoreOrder {
    const updatedAt = this.createUpdateTime();
    const createdAt = fields.createdAt ?? updatedAt;
    const subtotal = getSubtotal(fields.lines);
    return this.save({
      ...fields,
      id: createStoreId(),
      number: String(FIRST_ORDER_NUMBER + this.orders.size),
      currency: STORE_CURRENCY,
      subtotal,
      // Professionals buy for resale, so the dev store charges no tax.
      tax: 0,
      total: subtotal + fields.shipping.amount,
      statusHistory: fields.statusHistory ?? [{ status: 'confirmed', occurredAt: createdAt }],
      createdAt,
      updatedAt,
    });
  }

  /** Moves the order one status on, or through every status up to `targetStatus`. */
  advance(orderId: string, targetStatus?: OrderStatus): StoreOrder {
    const order = this.get(orderId);
    const remaining = getRemainingStatuses(order);
    const stepCount = targetStatus ? remaining.indexOf(targetStatus) + 1 : 1;
    return this.appendStatuses(order, remaining.slice(0, stepCount));
  }

  cancel(orderId: string): StoreOrder {
    const order = this.get(orderId);
    return this.appendStatuses(order, getRemainingStatuses(order).length > 0 ? ['cancelled'] : []);
  }

  private appendStatuses(order: StoreOrder, statuses: OrderStatus[]): StoreOrder {
    if (statuses.length === 0) {
      const message = `Order ${order.id} cannot make that change from status ${getStatus(order)}.`;
      throw new HTTPException(409, { message });
    }
    for (const status of statuses) {
      order.updatedAt = this.createUpdateTime();
      order.statusHistory.push({ status, occurredAt: order.updatedAt });
    }
    return this.save(order);
  }

  private save(order: StoreOrder): StoreOrder {
    if (order.statusHistory.some(entry => entry.status === 'shipped')) {
      order.shipping.trackingUrl = `${this.publicUrl}/tracking/${order.id}`;
    }
    this.orders.set(order.id, order);
    this.onChange(order);
    return order;
  }

  /** Strictly increasing, so that `updatedAt` can serve as the list cursor. */
  private createUpdateTime(): string {
    this.lastUpdateMs = Math.max(Date.now(), this.lastUpdateMs + 1);
    return new Date(this.lastUpdateMs).toISOString();
  }
}

export function getStatus(order: StoreOrder): OrderStatus {
  return order.statusHistory.at(-1)?.status ?? 'confirmed';
}

function getRemainingStatuses(order: StoreOrder): OrderStatus[] {
  const status = getStatus(order);
  return status === 'cancelled'
    ? []
    : DELIVERY_STATUSES.slice(DELIVERY_STATUSES.indexOf(status) + 1);
}
