import { DAY_MS, HOUR_MS } from '../../contracts/durations';
import type { Line } from '../../contracts/lines';
import { ORDER_STATUSES, type Order, type OrderStatus } from '../../contracts/orders';
import type { User } from '../../contracts/users';
import { saveStoreOrder } from '../../functions/src/orders/syncOrder';
import { requireProUser } from '../../functions/src/platform/users';
import type { ServerServices } from '../../functions/src/services/ServerServices';
import { listOrderLines } from '../../src/core/templates/listOrderLines';
import { storeUrl } from '../environment';
import { DEMO_ADDRESS } from '../fakes/store/shippingRates';
import { createStoreControl } from '../fakes/store/storeControl';
import type { SeededUsers } from './SeededUsers';

const storeControl = createStoreControl(storeUrl);

const STATUS_INTERVAL_MS = 19 * HOUR_MS;
const BULK_LINE_COUNT = 200;

const RESTOCK_QUANTITIES = {
  'VW-B427-20': 2,
  'VW-B427-24': 2,
  'TI-2-22': 4,
  'TI-613-20': 3,
  'KT-B28-22': 6,
  'BEAD-DBR': 1,
};

interface PastOrder {
  lines: Line[];
  status: OrderStatus;
  ageDays: number;
}

function listStatusesUpTo(status: OrderStatus): OrderStatus[] {
  return status === 'cancelled'
    ? ['confirmed', 'cancelled']
    : ORDER_STATUSES.slice(0, ORDER_STATUSES.indexOf(status) + 1);
}

/** Places an order on the store's own site `ageDays` ago, and saves it with its notifications. */
export async function placePastOrder(
  services: ServerServices,
  user: User,
  { lines, status, ageDays }: PastOrder,
): Promise<Order> {
  const { storeCustomerId: customerId } = await requireProUser(services.firestore, user.id);
  const createdAt = Date.now() - ageDays * DAY_MS;
  const statusHistory = listStatusesUpTo(status).map((reachedStatus, index) => ({
    status: reachedStatus,
    occurredAt: new Date(createdAt + index * STATUS_INTERVAL_MS).toISOString(),
  }));
  const storeOrder = await storeControl.placeOrder({ customerId, lines, statusHistory });
  return saveStoreOrder(services, user.id, storeOrder);
}

export async function seedOrders(services: ServerServices, users: SeededUsers): Promise<void> {
  const variants = (await storeControl.listProducts()).flatMap(product => product.variants);

  function createLines(quantitiesBySku: Record<string, number>): Line[] {
    return Object.entries(quantitiesBySku).map(([sku, quantity]) => {
      const variant = variants.find(candidate => candidate.sku === sku);
      if (!variant) {
        throw new Error(`The demo catalog has no SKU ${sku}`);
      }
      return { variantId: variant.id, quantity };
    });
  }

  const owner = await requireProUser(services.firestore, users.owner.id);
  await storeControl.setDefaultAddress(owner.storeCustomerId, DEMO_ADDRESS);
  const restock = await placePastOrder(services, owner, {
    lines: createLines(RESTOCK_QUANTITIES),
    status: 'delivered',
    ageDays: 29,
  });
  const laterOrders: PastOrder[] = [
    { lines: createLines({ 'CI-99J-20': 1 }), status: 'cancelled', ageDays: 16 },
    {
      lines: createLines({ 'VW-B427-24': 2, 'TW-P822-20': 3, 'TI-2-22': 4 }),
      status: 'shipped',
      ageDays: 1.7,
    },
    { lines: createLines({ 'KT-F350-20': 4, 'RING-42': 1 }), status: 'confirmed', ageDays: 0.05 },
  ];
  for (const order of laterOrders) {
    await placePastOrder(services, owner, order);
  }
  await services.firestore.collection('templates').add({
    userId: owner.id,
    name: 'Monthly restock',
    lines: listOrderLines(restock),
    sourceOrderId: restock.id,
    updatedAt: new Date(),
  });

  const bulkLines = variants
    .filter(variant => variant.available && variant.stockCount === null)
    .slice(0, BULK_LINE_COUNT)
    .map((variant, index) => ({ variantId: variant.id, quantity: (index % 4) + 1 }));
  await placePastOrder(services, users.distributor, {
    lines: bulkLines,
    status: 'delivered',
    ageDays: 12,
  });
}
