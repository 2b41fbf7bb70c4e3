import { z } from 'zod';
import { entrySchema, type ClientDocument, type Entry } from '../../../../contracts/clients';
import { idSchema } from '../../../../contracts/common';
import type { DeviceStorage, StoredValue } from '../../../core/storage/DeviceStorage';

const SHARD_COUNT = 32;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

const manifestSchema = z.object({ salonId: idSchema, cursor: z.number(), isComplete: z.boolean() });
const shardSchema = z.array(entrySchema);

/** Written after the shards, so that its cursor is never ahead of them. */
const STORED_MANIFEST: StoredValue<z.infer<typeof manifestSchema>> = {
  name: 'clientMirror',
  formatVersion: 1,
  schema: manifestSchema,
};

function getStoredShard(index: number): StoredValue<Entry[]> {
  return { name: `clientMirror-${index}`, formatVersion: 1, schema: shardSchema };
}

function getShardIndex(clientId: string): number {
  return [...clientId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % SHARD_COUNT;
}

export async function eraseMirror(storage: DeviceStorage): Promise<void> {
  await Promise.all([
    storage.remove(STORED_MANIFEST),
    ...SHARD_INDEXES.map(index => storage.remove(getStoredShard(index))),
  ]).catch(() => console.warn('Could not erase the client mirror'));
}

/** The phone's copy of one salon's entries, stored in shards by client. */
export class Mirror {
  /** Every change whose `updatedAt` is at most this has been merged. */
  cursor = 0;
  /** True once the whole salon has been received. */
  isComplete = false;

  private readonly entriesByClientId = new Map<string, Map<string, Entry>>();
  private readonly clientIdsByShard = SHARD_INDEXES.map(() => new Set<string>());
  private readonly dirtyShardIndexes = new Set(SHARD_INDEXES);
  private lastSave = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: DeviceStorage,
    readonly salonId: string,
  ) {}

  /** Reads the stored copy. One that is damaged or belongs to another salon is erased instead. */
  async load(): Promise<void> {
    const manifest = await this.storage.read(STORED_MANIFEST);
    const entries = manifest?.salonId === this.salonId ? await this.readShards() : null;
    if (!manifest || !entries) {
      return this.isClosed ? undefined : eraseMirror(this.storage);
    }
    this.merge(entries);
    this.dirtyShardIndexes.clear();
    this.cursor = manifest.cursor;
    this.isComplete = manifest.isComplete;
  }

  listClientIds(): string[] {
    return [...this.entriesByClientId.keys()];
  }

  listEntries(clientId: string): Entry[] {
    return [...(this.entriesByClientId.get(clientId)?.values() ?? [])];
  }

  /** Keeps the newer version of each document. */
  merge(documents: ClientDocument[]): void {
    for (const document of documents) {
      const { id, clientId } = document;
      const entries = this.entriesByClientId.get(clientId) ?? new Map<string, Entry>();
      if (document.updatedAt < (entries.get(id)?.updatedAt ?? 0)) {
        continue;
      }
      if (document.kind !== 'tombstone') {
        entries.set(id, document);
      } else if (id === clientId) {
        entries.clear();
      } else {
        entries.delete(id);
      }
      const shardIndex = getShardIndex(clientId);
      this.entriesByClientId.set(clientId, entries);
      this.clientIdsByShard[shardIndex]?.add(clientId);
      this.dirtyShardIndexes.add(shardIndex);
    }
  }

  /** Writes the changed shards. After a failure they stay dirty and the stored cursor stays behind. */
  save(): Promise<void> {
    this.lastSave = this.lastSave
      .then(() => this.writeChanges())
      .catch(() => console.warn('Could not store the client mirror'));
    return this.lastSave;
  }

  /** Stops further writes, which would otherwise follow an erase. */
  close(): void {
    this.isClosed = true;
  }

  /** Reads one shard at a time, so that the reads of a launching screen are not queued behind all. */
  private async readShards(): Promise<Entry[] | null> {
    const shards: Entry[][] = [];
    for (const index of SHARD_INDEXES) {
      const shard = await this.storage.read(getStoredShard(index));
      if (!shard) {
        return null;
      }
      shards.push(shard);
    }
    return shards.flat();
  }

  private async writeChanges(): Promise<void> {
    const manifest = { salonId: this.salonId, cursor: this.cursor, isComplete: this.isComplete };
    for (const index of [...this.dirtyShardIndexes]) {
      const clientIds = [...(this.clientIdsByShard[index] ?? [])];
      const entries = clientIds.flatMap(clientId => this.listEntries(clientId));
      this.dirtyShardIndexes.delete(index);
      await this.write(getStoredShard(index), entries).catch((error: unknown) => {
        this.dirtyShardIndexes.add(index);
        throw error;
      });
    }
    await this.write(STORED_MANIFEST, manifest);
  }

  private async write<Value>(value: StoredValue<Value>, data: Value): Promise<void> {
    if (!this.isClosed) {
      await this.storage.write(value, data);
    }
  }
}
