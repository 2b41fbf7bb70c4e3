import { createHash } from 'node:crypto';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import {
  catalogManifestSchema,
  productSchema,
  shadeSchema,
  type CatalogManifest,
} from '../../../contracts/catalog';
import { idSchema } from '../../../contracts/common';
import { commonErrors } from '../../../contracts/errors';
import { syncShadeProfiles } from '../matching/syncShadeProfiles';
import type { ServerServices } from '../services/ServerServices';

const MANIFEST_PATH = 'catalog/meta';
/** Keeps a batch of large products under Firestore's 10 MiB request limit. */
const BATCH_SIZE = 25;

/** A sync holds the whole catalog in memory and decodes several reference photos at once. */
export const CATALOG_SYNC_OPTIONS = { memory: '1GiB', timeoutSeconds: 540 } as const;

type CollectionName = keyof CatalogManifest;

interface Change {
  id: string;
  /** `null` removes the document. */
  document: { contentHash: string } | null;
}

/** A malformed item keeps its last valid copy, and does not block the others. */
function findChanges(
  items: unknown[],
  schema: z.ZodType<{ id: string }>,
  storedHashes: Record<string, string>,
): Change[] {
  const changes: Change[] = [];
  const removedIds = new Set(Object.keys(storedHashes));
  for (const item of items) {
    const id = z.object({ id: idSchema }).safeParse(item).data?.id ?? '(no id)';
    removedIds.delete(id);
    const result = schema.safeParse(item);
    if (!result.success) {
      logger.warn(`Skipped catalog item ${id}: ${z.prettifyError(result.error)}`);
      continue;
    }
    const contentHash = createHash('sha256')
      .update(JSON.stringify(result.data))
      .digest('hex')
      .slice(0, 16);
    if (contentHash !== storedHashes[id]) {
      changes.push({ id, document: { ...result.data, contentHash } });
    }
  }
  return [...changes, ...[...removedIds].map(id => ({ id, document: null }))];
}

/** Each batch holds documents and their manifest entries, so the two always agree. */
async function writeChanges(
  firestore: Firestore,
  collectionName: CollectionName,
  changes: Change[],
): Promise<void> {
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    const hashes: Record<string, string | FieldValue> = {};
    for (const { id, document } of changes.slice(start, start + BATCH_SIZE)) {
      const reference = firestore.collection(collectionName).doc(id);
      if (document) {
        batch.set(reference, document);
      } else {
        batch.delete(reference);
      }
      hashes[id] = document?.contentHash ?? FieldValue.delete();
    }
    batch.set(firestore.doc(MANIFEST_PATH), { [collectionName]: hashes }, { merge: true });
    await batch.commit();
  }
}

/** Copies the store's products and shades to Firestore, writing only what changed. */
export async function syncCatalog(services: ServerServices): Promise<void> {
  const { firestore, store } = services;
  const [products, shades, manifestSnapshot] = await Promise.all([
    store.listProducts(),
    store.listShades(),
    firestore.doc(MANIFEST_PATH).get(),
  ]);
  if (products.length === 0) {
    throw commonErrors.create('store_unavailable', 'listProducts returned 0 items; catalog kept');
  }
  const manifest = catalogManifestSchema.parse(manifestSnapshot.data() ?? {});
  await writeChanges(firestore, 'shades', findChanges(shades, shadeSchema, manifest.shades));
  await writeChanges(
    firestore,
    'products',
    findChanges(products, productSchema, manifest.products),
  );
  await syncShadeProfiles(services);
}
