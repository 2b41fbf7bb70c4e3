import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { WEBHOOK_SIGNATURE_HEADER, type StoreWebhook } from '../../../contracts/storeApi';
import type { CustomerSettings } from './controlSchemas';
import { DEV_STORE_WEBHOOK_SECRET } from './credentials';

const DELIVERY_TIMEOUT_MS = 5000;
const CATALOG_COALESCING_MS = 300;
const DELIVERY_COUNTS = { normal: 1, dropped: 0, duplicated: 2 };

export class WebhookSender {
  private pendingCatalogWebhook: Promise<void> | null = null;

  constructor(private readonly webhookUrl: string) {}

  /** Returns the response status, or `null` without a response. A failure is not retried. */
  async send(webhook: StoreWebhook, secret = DEV_STORE_WEBHOOK_SECRET): Promise<number | null> {
    const body = JSON.stringify(webhook);
    const signature = createHmac('sha256', secret).update(body).digest('hex');
    try {
      const response = await fetch(this.webhookUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json', [WEBHOOK_SIGNATURE_HEADER]: signature },
        body,
        signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      return response.status;
    } catch {
      return null;
    }
  }

  announceOrderChange(orderId: string, delivery: CustomerSettings['webhookDelivery']): void {
    for (let index = 0; index < DELIVERY_COUNTS[delivery]; index += 1) {
      void this.send({ topic: 'order.updated', orderId });
    }
  }

  announceCatalogChange(): void {
    this.pendingCatalogWebhook ??= sleep(CATALOG_COALESCING_MS, null, { ref: false }).then(() => {
      this.pendingCatalogWebhook = null;
      void this.send({ topic: 'catalog.updated' });
    });
  }
}
