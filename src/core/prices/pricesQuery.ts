import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';
import { MINUTE_MS } from '../../../contracts/durations';
import { getPrices, priceListSchema, type PriceList } from '../../../contracts/prices';
import type { AccountScope } from '../session/AccountScope';
import type { Access, UserStore } from '../session/userStore';
import type { DeviceStorage, StoredValue } from '../storage/DeviceStorage';

export const PRICES_QUERY_KEY = ['prices'];

const storedPricesSchema = z.object({
  access: z.string(),
  fetchedAt: z.number(),
  priceList: priceListSchema,
});

const STORED_PRICES: StoredValue<z.infer<typeof storedPricesSchema>> = {
  name: 'prices',
  formatVersion: 1,
  schema: storedPricesSchema,
};

function getQueryKey(access: Access): string[] {
  return [...PRICES_QUERY_KEY, access];
}

/** Puts the account's last prices in the cache, and erases them whenever its access changes. */
export async function restorePrices(
  queryClient: QueryClient,
  storage: DeviceStorage,
  userStore: UserStore,
): Promise<void> {
  const stored = await storage.read(STORED_PRICES);
  const { access } = userStore.getState();
  if (stored?.access === access) {
    queryClient.setQueryData(getQueryKey(access), stored.priceList, {
      updatedAt: stored.fetchedAt,
    });
    await queryClient.invalidateQueries({ queryKey: PRICES_QUERY_KEY });
  }
  userStore.subscribe((state, previousState) => {
    if (state.access !== previousState.access) {
      queryClient.removeQueries({ queryKey: getQueryKey(previousState.access) });
      void storage.remove(STORED_PRICES);
    }
  });
}

export function createPricesQuery(scope: AccountScope, access: Access): UseQueryOptions<PriceList> {
  return {
    queryKey: getQueryKey(access),
    enabled: access !== 'guest',
    staleTime: 5 * MINUTE_MS,
    queryFn: async () => {
      const priceList = await scope.callFunction(getPrices, {});
      if (scope.userStore.getState().access === access) {
        scope.storage.writeCache(STORED_PRICES, { access, fetchedAt: Date.now(), priceList });
      }
      return priceList;
    },
  };
}
