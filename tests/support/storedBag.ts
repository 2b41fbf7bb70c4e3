import { z } from 'zod';
import type { KeyValueStorage } from '../../src/core/services/deviceServices';
import { DeviceStorage } from '../../src/core/storage/DeviceStorage';
import { listStockedVariants } from './backend';

/** Stores a bag of `lineCount` lines, as an earlier launch would have left it. */
export function storeBag(storage: KeyValueStorage, userId: string, lineCount: number) {
  const lines = listStockedVariants(lineCount).map(({ id, sku }) => ({
    variantId: id,
    quantity: 1,
    label: sku,
  }));
  return new DeviceStorage(storage, `user-${userId}`).write(
    { name: 'bag', formatVersion: 1, schema: z.unknown(), isKeptAfterSignOut: true },
    { lines, appliedOrderIds: [] },
  );
}
