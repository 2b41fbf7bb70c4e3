import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
  type CollectionReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import {
  catalogManifestSchema,
  productDocumentSchema,
  shadeDocumentSchema,
} from '../../../contracts/catalog';
import { commonErrors } from '../../../contracts/errors';
import { parseDocument } from '../firebase/documents';
import { buildCatalog, type Catalog } from './Catalog';

/** Firestore's limit for an `in` filter. */
const MAX_IDS_PER_QUERY = 30;

interface HashedDocument {
  id: string;
  contentHash: string;
}

function createIdQueries(documents: CollectionReference, ids: string[]): Query[] {
  const queries: Query[] = [];
  for (let start = 0; start < ids.length; start += MAX_IDS_PER_QUERY) {
    queries.push(
      query(documents, where(documentId(), 'in', ids.slice(start, start + MAX_IDS_PER_QUERY))),
    );
  }
  return queries;
}

/** Returns `cached` itself when it already matches `hashes`. */
async function fetchChangedDocuments<Value extends HashedDocument>(
  documents: CollectionReference,
  schema: z.ZodType<Value>,
  hashes: Record<string, string>,
  cached: Value[] = [],
): Promise<Value[]> {
  const unchanged = cached.filter(({ id, contentHash }) => hashes[id] === contentHash);
  const unchangedIds = new Set(unchanged.map(({ id }) => id));
  const changedIds = Object.keys(hashes).filter(id => !unchangedIds.has(id));
  if (changedIds.length === 0 && unchanged.length === cached.length) {
    return cached;
  }
  const queries = unchanged.length === 0 ? [documents] : createIdQueries(documents, changedIds);
  const snapshots = await Promise.all(
    queries.map(documentQuery => getDocsFromServer(documentQuery)),
  );
  const changed = snapshots.flatMap(({ docs }) =>
    docs.map(snapshot => parseDocument(snapshot, schema)),
  );
  return [...unchanged, ...changed];
}

/** Reads the manifest, then only the documents that differ. Returns `cached` when none do. */
export async function fetchCatalog(firestore: Firestore, cached?: Catalog): Promise<Catalog> {
  const manifestSnapshot = await getDocFromServer(doc(firestore, 'catalog/meta'));
  if (!manifestSnapshot.exists()) {
    throw commonErrors.create('store_unavailable', 'catalog/meta does not exist');
  }
  const manifest = catalogManifestSchema.parse(manifestSnapshot.data());
  const [products, shades] = await Promise.all([
    fetchChangedDocuments(
      collection(firestore, 'products'),
      productDocumentSchema,
      manifest.products,
      cached?.products,
    ),
    fetchChangedDocuments(
      collection(firestore, 'shades'),
      shadeDocumentSchema,
      manifest.shades,
      cached?.shades,
    ),
  ]);
  const isUnchanged = products === cached?.products && shades === cached.shades;
  return isUnchanged ? cached : buildCatalog(products, shades);
}
