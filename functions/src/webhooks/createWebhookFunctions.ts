import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import {
  storeWebhookSchema,
  WEBHOOK_SIGNATURE_HEADER,
  type StoreWebhook,
} from '../../../contracts/storeApi';
import { CATALOG_SYNC_OPTIONS, syncCatalog } from '../catalog/syncCatalog';
import { syncOrder } from '../orders/syncOrder';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices, ServerServices } from '../services/ServerServices';

/** A webhook is only a hint, so the current state is fetched from the store. */
async function handleStoreEvent(services: ServerServices, event: StoreWebhook): Promise<void> {
  if (event.topic === 'catalog.updated') {
    await syncCatalog(services);
  } else {
    await syncOrder(services, event.orderId);
  }
}

export function createWebhookFunctions(getServices: GetServices): FunctionGroup {
  return {
    // The store expects an answer within 5 s, so the work is queued for `processStoreEvent`.
    receiveStoreWebhook: onRequest(async (request, response) => {
      const { store, firestore } = getServices();
      const signature = request.get(WEBHOOK_SIGNATURE_HEADER);
      if (
        !signature ||
        !request.rawBody ||
        !store.isWebhookSignatureValid(request.rawBody, signature)
      ) {
        response.status(401).send(`Header ${WEBHOOK_SIGNATURE_HEADER} does not match the body`);
        return;
      }
      const event = storeWebhookSchema.safeParse(request.body);
      if (!event.success) {
        response.status(400).send('The body is not a known webhook');
        return;
      }
      await firestore.collection('storeEvents').add(event.data);
      response.sendStatus(202);
    }),

    // A failed event is not retried: the scheduled syncs pick up the same change.
    processStoreEvent: onDocumentCreated(
      // The default of 80 concurrent events could hold more catalogs than fit in memory.
      { document: 'storeEvents/{eventId}', ...CATALOG_SYNC_OPTIONS, concurrency: 8 },
      async ({ data: snapshot }) => {
        try {
          await handleStoreEvent(getServices(), storeWebhookSchema.parse(snapshot?.data()));
        } finally {
          await snapshot?.ref.delete();
        }
      },
    ),
  };
}
