import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { usePullToRefresh } from '../../ui/usePullToRefresh';
import { usePrices } from '../prices/usePrices';
import { useCatalog } from './useCatalog';

/** Returns a `refreshControl` that reloads the stock and the account's prices. */
export function useCatalogRefresh(): ReactElement<RefreshControlProps> {
  const { refetch: refetchCatalog } = useCatalog();
  const { refetch: refetchPrices, isEnabled: hasPrices } = usePrices();
  return usePullToRefresh(() => Promise.all([refetchCatalog(), hasPrices && refetchPrices()]));
}
