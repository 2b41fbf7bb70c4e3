import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useAccount, useIsOnline } from '../session/sessionHooks';
import type { Catalog } from './Catalog';
import { createCatalogQuery } from './catalogQuery';

/** Call it once in a screen and pass `data` down: each call is a subscription. */
export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery(
    createCatalogQuery(useServices().firestore, useAccount().sharedStorage, useIsOnline()),
  );
}
