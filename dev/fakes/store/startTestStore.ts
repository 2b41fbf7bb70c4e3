import { Hono } from 'hono';
import { WEBHOOK_SIGNATURE_HEADER, type StoreCheckout } from '../../../contracts/storeApi';
import type { Line } from '../../../contracts/lines';
import {
  createHttpStoreClient,
  type HttpStoreClientSettings,
} from '../../../functions/src/services/httpStoreClient';
import type { StoreClient } from '../../../functions/src/services/StoreClient';
import { createDemoCatalog } from '../../seed/catalog/createDemoCatalog';
import type { DemoCatalog } from '../../seed/DemoCatalog';
import { FaultRegistry } from '../faults';
import { serveOnLoopback } from '../serveOnLoopback';
import { createDevStore } from './createDevStore';
import { DEV_STORE_API_KEY, DEV_STORE_WEBHOOK_SECRET } from './credentials';
import { createStoreControl, type StoreControl } from './storeControl';

export interface TestStore {
  url: string;
  catalog: DemoCatalog;
  /** A variant with unlimited stock. */
  variantId: string;
  /** A linked customer. */
  customerId: string;
  client: StoreClient;
  control: StoreControl;
  faults: FaultRegistry;
  receivedWebhooks: { body: string; signature: string }[];
  createClient(overrides: Partial<HttpStoreClientSettings>): StoreClient;
  /** Defaults to two packs of `variantId`. */
  openCheckout(lines?: Line[]): Promise<StoreCheckout>;
  close(): void;
}

/** Starts a dev store of its own for one test, with a receiver that records webhooks. */
export async function startTestStore(): Promise<TestStore> {
  const root = new Hono();
  const { url, close } = await serveOnLoopback(root);
  const catalog = createDemoCatalog({ imageBaseUrl: `${url}/images` });
  const faults = new FaultRegistry();
  const receivedWebhooks: TestStore['receivedWebhooks'] = [];
  const { app } = createDevStore({ catalog, faults, publicUrl: url, webhookUrl: `${url}/webhook` });
  root.post('/webhook', async context => {
    const signature = context.req.header(WEBHOOK_SIGNATURE_HEADER) ?? '';
    receivedWebhooks.push({ body: await context.req.text(), signature });
    return context.body(null, 204);
  });
  root.route('/', app);

  const createClient: TestStore['createClient'] = overrides =>
    createHttpStoreClient({
      baseUrl: `${url}/api`,
      apiKey: DEV_STORE_API_KEY,
      webhookSecret: DEV_STORE_WEBHOOK_SECRET,
      ...overrides,
    });
  const client = createClient({});
  const control = createStoreControl(url);
  const { id: customerId } = await control.linkCustomer({
    externalId: 'stylist',
    email: 'stylist@salon.test',
    name: 'Demo Stylist',
    businessName: 'Demo Salon',
    role: 'stylist',
  });
  const variant = catalog.products
    .flatMap(product => product.variants)
    .find(candidate => candidate.stockCount === null);
  if (!variant) {
    throw new Error('The demo catalog has no variant with unlimited stock.');
  }
  const variantId = variant.id;

  const openCheckout: TestStore['openCheckout'] = async (lines = [{ variantId, quantity: 2 }]) => {
    const result = await client.createCheckout({ customerId, lines }, crypto.randomUUID());
    if (result.outcome !== 'created') {
      throw new Error(`createCheckout returned outcome ${result.outcome}.`);
    }
    return result.checkout;
  };

  return {
    url,
    catalog,
    variantId,
    customerId,
    client,
    control,
    faults,
    receivedWebhooks,
    createClient,
    openCheckout,
    close,
  };
}
