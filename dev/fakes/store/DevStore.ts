import type { DemoCatalog } from '../../seed/DemoCatalog';
import { StoreCatalog } from './StoreCatalog';
import { StoreCheckouts } from './StoreCheckouts';
import { StoreCustomers } from './StoreCustomers';
import { StoreOffers } from './StoreOffers';
import { StoreOrders } from './StoreOrders';
import { WebhookSender } from './WebhookSender';

export interface DevStoreSettings {
  catalog: DemoCatalog;
  publicUrl: string;
  webhookUrl: string;
}

/** The dev store's state, held in memory. */
export interface DevStore {
  publicUrl: string;
  catalog: StoreCatalog;
  customers: StoreCustomers;
  offers: StoreOffers;
  checkouts: StoreCheckouts;
  orders: StoreOrders;
  webhooks: WebhookSender;
  /** The number of API requests by customer ID. */
  requestCounts: Map<string, number>;
}

export function createStoreState(settings: DevStoreSettings): DevStore {
  const { publicUrl } = settings;
  const webhooks = new WebhookSender(settings.webhookUrl);
  const catalog = new StoreCatalog(settings.catalog, () => webhooks.announceCatalogChange());
  const customers = new StoreCustomers();
  const offers = new StoreOffers(catalog, customers);
  const orders = new StoreOrders(publicUrl, order => {
    const delivery = customers.find(order.customerId)?.webhookDelivery ?? 'normal';
    webhooks.announceOrderChange(order.id, delivery);
  });
  const checkouts = new StoreCheckouts({ publicUrl, catalog, customers, offers, orders });
  const requestCounts = new Map<string, number>();
  return { publicUrl, catalog, customers, offers, checkouts, orders, webhooks, requestCounts };
}
