import type { MediaType } from '../../../contracts/media';

const MAX_CONCURRENT_REMOVAL_COUNT = 10;

/** Private file storage. A timeout or an error status rejects with `storage_unavailable`. */
export interface ObjectStorage {
  /** Returns a URL that accepts a PUT of exactly `byteCount` bytes of `mediaType`. */
  createUploadUrl(key: string, mediaType: MediaType, byteCount: number): Promise<string>;
  createDownloadUrl(key: string, lifetimeSeconds: number): Promise<string>;
  /** Rejects with `not_found` when `key` does not exist. */
  read(key: string): Promise<Buffer>;
  write(key: string, bytes: Buffer, mediaType: MediaType): Promise<void>;
  /** Rejects with `not_found` when `sourceKey` does not exist. */
  copy(sourceKey: string, destinationKey: string): Promise<void>;
  /** Succeeds when `key` does not exist. */
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export async function removeObjects(storage: ObjectStorage, prefix: string): Promise<void> {
  const keys = await storage.listKeys(prefix);
  for (let start = 0; start < keys.length; start += MAX_CONCURRENT_REMOVAL_COUNT) {
    const batch = keys.slice(start, start + MAX_CONCURRENT_REMOVAL_COUNT);
    await Promise.all(batch.map(key => storage.remove(key)));
  }
}
