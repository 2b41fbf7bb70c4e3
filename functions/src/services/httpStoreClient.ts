import { createHmac, timingSafeEqual } from 'node:crypto';
import ky, { HTTPError, type Options } from 'ky';
import { z } from 'zod';
import { idSchema } from '../../../contracts/common';
import { commonErrors, type AppError } from '../../../contracts/errors';
import type { PriceList } from '../../../contracts/prices';
import {
  erasureResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
  linkAccountResponseSchema,
  MAX_STORE_PAGE_SIZE,
  storeCheckoutResultSchema,
  storeCheckoutSchema,
  storeOrderSchema,
  storePageSchema,
  storePricePageSchema,
  unlinkAccountResponseSchema,
} from '../../../contracts/storeApi';
import { describeRequestError } from './describeRequestError';
import type { StoreClient } from './StoreClient';

const DEFAULT_TIMEOUT_MS = 20_000;
const MAX_PAGE_COUNT = 1000;

const RETRY_OPTIONS = {
  limit: 2,
  // Writes are safe to retry, because each carries an idempotency key.
  methods: ['get', 'post'],
  statusCodes: [408, 429, 500, 502, 503, 504],
  maxRetryAfter: 3000,
  retryOnTimeout: true,
} satisfies Options['retry'];

export interface HttpStoreClientSettings {
  baseUrl: string;
  apiKey: string;
  webhookSecret: string;
  /** Limits a whole call, with its retries and pages. One attempt gets a quarter of it. */
  timeoutMs?: number;
}

type Query = Record<string, string | undefined>;

export function createHttpStoreClient({
  baseUrl,
  apiKey,
  webhookSecret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpStoreClientSettings): StoreClient {
  const http = ky.create({
    prefixUrl: baseUrl,
    headers: { authorization: `Bearer ${apiKey}` },
    timeout: timeoutMs / 4,
    retry: RETRY_OPTIONS,
    redirect: 'manual',
  });

  async function sendRequest<Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    options: Options = {},
  ): Promise<Reply> {
    const signal = options.signal ?? AbortSignal.timeout(timeoutMs);
    try {
      return schema.parse(await http(path, { ...options, signal }).json());
    } catch (error) {
      if (error instanceof HTTPError && error.response.status === 404 && hasResourceId(path)) {
        throw commonErrors.create('not_found', `Store resource ${path} does not exist.`);
      }
      const reason = signal.aborted ? `timeout after ${timeoutMs} ms` : describeRequestError(error);
      throw createUnavailableError(path, reason);
    }
  }

  function sendWrite<Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    json: object,
    idempotencyKey: string,
  ): Promise<Reply> {
    const headers = { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey };
    return sendRequest(path, schema, { method: 'post', json, headers });
  }

  async function* streamPages<Page extends { nextCursor: string | null }>(
    path: string,
    schema: z.ZodType<Page>,
    query: Query,
    signal?: AbortSignal,
  ): AsyncGenerator<Page> {
    const seenCursors = new Set<string>();
    let cursor: string | undefined;
    while (seenCursors.size < MAX_PAGE_COUNT) {
      const searchParams = { ...query, limit: MAX_STORE_PAGE_SIZE, cursor };
      const page = await sendRequest(path, schema, { searchParams, signal });
      yield page;
      if (page.nextCursor === null) {
        return;
      }
      cursor = page.nextCursor;
      if (seenCursors.has(cursor)) {
        throw createUnavailableError(path, 'nextCursor repeats an earlier cursor');
      }
      seenCursors.add(cursor);
    }
    throw createUnavailableError(path, `more than ${MAX_PAGE_COUNT} pages`);
  }

  async function listItems(path: string): Promise<unknown[]> {
    const signal = AbortSignal.timeout(timeoutMs);
    const items: unknown[] = [];
    for await (const page of streamPages(path, storePageSchema, {}, signal)) {
      items.push(...page.items);
    }
    return items;
  }

  async function getPrices(customerId: string | null): Promise<PriceList> {
    const signal = AbortSignal.timeout(timeoutMs);
    const query = { customerId: customerId ?? undefined };
    const pages: z.infer<typeof storePricePageSchema>[] = [];
    for await (const page of streamPages('prices', storePricePageSchema, query, signal)) {
      pages.push(page);
    }
    const [first] = pages;
    if (
      !first ||
      pages.some(page => page.tier !== first.tier || page.currency !== first.currency)
    ) {
      throw createUnavailableError('prices', 'pages disagree on tier or currency');
    }
    const entries = pages.flatMap(page => page.items).flatMap(item => Object.entries(item.amounts));
    return { tier: first.tier, currency: first.currency, amounts: Object.fromEntries(entries) };
  }

  return {
    listProducts: () => listItems('products'),
    listShades: () => listItems('shades'),
    getPrices,
    async linkAccount(request, idempotencyKey) {
      const reply = await sendWrite(
        'customers',
        linkAccountResponseSchema,
        request,
        idempotencyKey,
      );
      return reply.customerId;
    },
    async unlinkAccount(customerId, idempotencyKey) {
      const path = `${getResourcePath('customers', customerId)}/unlink`;
      await sendWrite(path, unlinkAccountResponseSchema, {}, idempotencyKey);
    },
    createCheckout: (request, idempotencyKey) =>
      sendWrite('checkouts', storeCheckoutResultSchema, request, idempotencyKey),
    getCheckout: async checkoutId =>
      sendRequest(getResourcePath('checkouts', checkoutId), storeCheckoutSchema),
    getOrder: async orderId => sendRequest(getResourcePath('orders', orderId), storeOrderSchema),
    async *listOrdersUpdatedSince(since, customerId) {
      // The timeout applies to each page, because the caller does its own work between pages.
      const query = { updatedSince: since.toISOString(), customerId };
      for await (const page of streamPages('orders', storePageSchema, query)) {
        yield page.items;
      }
    },
    async requestErasure(request, idempotencyKey) {
      await sendWrite('erasures', erasureResponseSchema, request, idempotencyKey);
    },
    isWebhookSignatureValid(rawBody, signature) {
      const expected = createHmac('sha256', webhookSecret).update(rawBody).digest();
      return (
        /^[0-9a-f]{64}$/i.test(signature) &&
        timingSafeEqual(Buffer.from(signature, 'hex'), expected)
      );
    },
  };
}

function getResourcePath(collection: string, id: string): string {
  if (!idSchema.safeParse(id).success) {
    throw commonErrors.create('not_found', `The ID for store ${collection} is malformed.`);
  }
  return `${collection}/${id}`;
}

/** A 404 on a collection means a wrong `baseUrl`, not an unknown ID. */
function hasResourceId(path: string): boolean {
  return path.includes('/');
}

/** Has no `cause`: ky's errors hold the request, with the API key and the customer's details. */
function createUnavailableError(path: string, reason: string): AppError {
  return commonErrors.create('store_unavailable', `Store request to ${path} failed: ${reason}.`);
}
