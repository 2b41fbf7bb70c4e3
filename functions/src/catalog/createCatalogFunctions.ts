import { onSchedule } from 'firebase-functions/scheduler';
import { getPrices } from '../../../contracts/prices';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { getAccountPrices } from './getAccountPrices';
import { CATALOG_SYNC_OPTIONS, syncCatalog } from './syncCatalog';

export function createCatalogFunctions(getServices: GetServices): FunctionGroup {
  return {
    getPrices: createCallable(getServices, getPrices, getAccountPrices),
    syncCatalog: onSchedule({ schedule: 'every 15 minutes', ...CATALOG_SYNC_OPTIONS }, () =>
      syncCatalog(getServices()),
    ),
  };
}
