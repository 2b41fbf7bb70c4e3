import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { z } from 'zod';
import { productDocumentSchema, shadeDocumentSchema } from '../../../contracts/catalog';
import { MINUTE_MS } from '../../../contracts/durations';
import { commonErrors } from '../../../contracts/errors';
import { toAppError } from '../firebase/documents';
import type { DeviceStorage, StoredValue } from '../storage/DeviceStorage';
import { buildCatalog, type Catalog } from './Catalog';
import { fetchCatalog } from './fetchCatalog';

export const CATALOG_QUERY_KEY = ['catalog'];

const storedCatalogSchema = z.object({
  products: z.array(productDocumentSchema),
  shades: z.array(shadeDocumentSchema),
});

const STORED_CATALOG: StoredValue<z.infer<typeof storedCatalogSchema>> = {
  name: 'catalog',
  formatVersion: 1,
  schema: storedCatalogSchema,
};

/** Puts the device's copy in the cache as stale data, so that it shows while it is checked. */
export async function restoreCatalog(
  queryClient: QueryClient,
  storage: DeviceStorage,
): Promise<void> {
  queryClient.setQueryDefaults(CATALOG_QUERY_KEY, { structuralSharing: false });
  const stored = await storage.read(STORED_CATALOG);
  if (stored) {
    queryClient.setQueryData(CATALOG_QUERY_KEY, buildCatalog(stored.products, stored.shades), {
      updatedAt: 0,
    });
  }
}

export function createCatalogQuery(
  firestore: Firestore,
  storage: DeviceStorage,
  isOnline: boolean,
): UseQueryOptions<Catalog> {
  const isTransient = (error: unknown): boolean =>
    isOnline && commonErrors.matches(error, 'unreachable');
  return {
    queryKey: CATALOG_QUERY_KEY,
    staleTime: 5 * MINUTE_MS,
    retry: (failureCount, error) => failureCount === 0 && isTransient(error),
    queryFn: async ({ client }) => {
      const cached = client.getQueryData<Catalog>(CATALOG_QUERY_KEY);
      const catalog = await fetchCatalog(firestore, cached).catch(async (cause: unknown) => {
        const error = toAppError(cause);
        if (isTransient(error)) {
          // After a failed stream, Firestore refuses reads for up to 60 s unless it is reconnected.
          await disableNetwork(firestore);
          await enableNetwork(firestore);
        }
        throw error;
      });
      if (catalog !== cached) {
        storage.writeCache(STORED_CATALOG, { products: catalog.products, shades: catalog.shades });
      }
      return catalog;
    },
  };
}
