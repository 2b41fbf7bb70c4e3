import { z } from 'zod';
import type { KeyValueStorage } from '../services/deviceServices';

/** At most 3 bytes for each UTF-16 code unit, so a chunk stays under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

const headerSchema = z.object({ formatVersion: z.int(), chunkCount: z.int().min(1).max(1000) });

/** Describes one value on the device. */
export interface StoredValue<Value> {
  name: string;
  /** Changing it makes older data unreadable, so it needs a migration unless the value is a cache. */
  formatVersion: number;
  schema: z.ZodType<Value>;
  /** True for work that the user would lose. Other values are erased at sign-out. */
  isKeptAfterSignOut?: boolean;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
    if (splitsSurrogatePair) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}#${index}`);
}

/** Validated, versioned JSON values of any size in one namespace. Operations run in call order. */
export class DeviceStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly keyValues: KeyValueStorage,
    private readonly namespace: string,
  ) {}

  /** Resolves `null` when the value is missing, corrupt or in another format version. */
  read<Value>(value: StoredValue<Value>): Promise<Value | null> {
    return this.enqueue(async () => {
      const key = this.getKey(value);
      const header = await this.readHeader(key);
      if (header?.formatVersion !== value.formatVersion) {
        return null;
      }
      const chunkKeys = getChunkKeys(key, header.chunkCount);
      const chunks = await this.keyValues.getMany(chunkKeys);
      return value.schema.parse(JSON.parse(chunkKeys.map(chunkKey => chunks[chunkKey]).join('')));
    }).catch(() => null);
  }

  /** Does nothing after `close`, so that a late response cannot store data of a signed-out account. */
  async write<Value>(value: StoredValue<Value>, data: Value): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const key = this.getKey(value);
    const chunks = splitIntoChunks(JSON.stringify(data));
    await this.enqueue(async () => {
      const previousHeader = await this.readHeader(key);
      await this.keyValues.setMany({
        [key]: JSON.stringify({ formatVersion: value.formatVersion, chunkCount: chunks.length }),
        ...Object.fromEntries(chunks.map((chunk, index) => [`${key}#${index}`, chunk])),
      });
      const unusedKeys = getChunkKeys(key, previousHeader?.chunkCount ?? 0).slice(chunks.length);
      if (unusedKeys.length > 0) {
        await this.keyValues.removeMany(unusedKeys);
      }
    });
  }

  /** Writes a copy of server data. A failure, such as a full disk, only costs a later refetch. */
  writeCache<Value>(value: StoredValue<Value>, data: Value): void {
    this.write(value, data).catch(() => console.warn(`Could not cache ${value.name}`));
  }

  remove<Value>(value: StoredValue<Value>): Promise<void> {
    return this.enqueue(async () => {
      const key = this.getKey(value);
      const header = await this.readHeader(key);
      await this.keyValues.removeMany([key, ...getChunkKeys(key, header?.chunkCount ?? 0)]);
    });
  }

  /** Copies every value that is not `isKeptAfterSignOut` to `destination`. */
  copySessionValuesTo(destination: DeviceStorage): Promise<void> {
    return this.enqueue(async () => {
      const entries = Object.entries(await this.keyValues.getMany(await this.listKeys('session/')));
      await this.keyValues.setMany(
        Object.fromEntries(
          entries.map(([key, text]) => [
            key.replace(this.namespace, destination.namespace),
            text ?? '',
          ]),
        ),
      );
    });
  }

  /** Refuses further writes, and erases every value that is not `isKeptAfterSignOut`. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueue(async () => this.keyValues.removeMany(await this.listKeys('session/')));
  }

  /** Erases every value, also those that are `isKeptAfterSignOut`. */
  eraseAll(): Promise<void> {
    return this.enqueue(async () => this.keyValues.removeMany(await this.listKeys('')));
  }

  private getKey<Value>({ name, isKeptAfterSignOut }: StoredValue<Value>): string {
    return `${this.namespace}/${isKeptAfterSignOut ? 'kept' : 'session'}/${name}`;
  }

  private async listKeys(prefix: '' | 'session/'): Promise<string[]> {
    const keys = await this.keyValues.getAllKeys();
    return keys.filter(key => key.startsWith(`${this.namespace}/${prefix}`));
  }

  private async readHeader(key: string): Promise<z.infer<typeof headerSchema> | null> {
    const entries = await this.keyValues.getMany([key]);
    try {
      return headerSchema.parse(JSON.parse(entries[key] ?? ''));
    } catch {
      return null;
    }
  }

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
