import type { ClientDocument, Entry } from '../../contracts/clients';
import { commonErrors } from '../../contracts/errors';
import { DeviceStorage } from '../../src/core/storage/DeviceStorage';
import { ClientEditor } from '../../src/features/clients/sync/ClientEditor';
import type { ClientRemote, RemoteListener } from '../../src/features/clients/sync/ClientRemote';
import { ClientSync } from '../../src/features/clients/sync/ClientSync';
import { applyEdit, planWrites, type Edit } from '../../src/features/clients/sync/edits';
import { createMemoryStorage } from './memoryStorage';

export const SALON_ID = 'salon';
export const CLIENT_VALUES = {
  name: 'Maya R.',
  phone: '',
  email: '',
  notes: '',
  moveUpWeeks: null,
};

export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** An in-memory server that commits edits with the production `planWrites`. */
export class SimulatedServer {
  readonly documents = new Map<string, ClientDocument & { salonId: string }>();
  /** Every applied edit, with the entry that it replaced. */
  readonly history: { edit: Edit; previousEntry: Entry | undefined }[] = [];
  readonly deniedUserIds = new Set<string>();
  private readonly receipts = new Map<string, string>();
  private readonly subscribers = new Set<() => void>();
  private time = 0;

  getEntry(id: string) {
    const document = this.documents.get(id);
    return document?.kind === 'tombstone' ? undefined : document;
  }

  put(document) {
    this.documents.set(document.id, { ...document, updatedAt: ++this.time });
    this.subscribers.forEach(deliverChanges => void Promise.resolve().then(deliverChanges));
  }

  subscribe(salonId: string, initialCursor: number, listener: RemoteListener) {
    let cursor = initialCursor;
    const deliverChanges = () => {
      if (!this.subscribers.has(deliverChanges)) return;
      const changes = [...this.documents.values()].filter(
        document => document.salonId === salonId && document.updatedAt > cursor,
      );
      cursor = this.time;
      listener.onDocuments(changes);
      listener.onCursor(cursor);
    };
    this.subscribers.add(deliverChanges);
    void Promise.resolve().then(deliverChanges);
    return () => void this.subscribers.delete(deliverChanges);
  }

  commitEdit(queueId: string, edit: Edit) {
    if (this.deniedUserIds.has(edit.authorId)) {
      return { rejectionReason: 'denied' as const, documents: [] };
    }
    const previousEntry = this.getEntry(edit.entryId);
    const isReplay = this.receipts.get(queueId) === edit.id;
    const writes = isReplay ? [] : planWrites(edit, previousEntry, this.getEntry(edit.clientId));
    if (writes?.length) {
      writes.forEach(write => this.put(applyEdit(this.getEntry(write.entryId), write, this.time)));
      this.receipts.set(queueId, edit.id);
      this.history.push({ edit, previousEntry });
    }
    const documents = [edit.entryId, edit.clientId].flatMap(id => this.documents.get(id) ?? []);
    return { rejectionReason: writes ? null : ('deleted' as const), documents };
  }
}

/** The sync engine of one user, on storage that survives `restart`. */
export class SimulatedPhone {
  readonly keyValues = createMemoryStorage();
  sync: ClientSync;
  editor: ClientEditor;
  storage: DeviceStorage;
  isOnline = true;
  /** Commits reach the server, and then reject. */
  isLosingResponses = false;
  private process = { isRunning: false };

  constructor(
    private readonly server: SimulatedServer,
    readonly userId: string,
  ) {}

  get state() {
    return this.sync.store.getState();
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.sync.setOnline(isOnline);
  }

  /** Kills the process: a write that it has not started never happens. */
  kill() {
    this.process.isRunning = false;
    this.sync?.setOnline(false);
  }

  async restart() {
    this.kill();
    const process = { isRunning: true };
    this.process = process;
    const setMany = entries =>
      process.isRunning ? this.keyValues.setMany(entries) : new Promise<void>(() => {});
    this.storage = new DeviceStorage({ ...this.keyValues, setMany }, this.userId);
    this.sync = new ClientSync(this.createRemote(), this.storage);
    this.editor = new ClientEditor(this.sync, { id: this.userId, displayName: this.userId });
    const mirrorLoad = this.sync.selectSalon(SALON_ID);
    this.sync.setOnline(this.isOnline);
    await mirrorLoad;
  }

  private createRemote(): ClientRemote {
    return {
      subscribe: (salonId, cursor, listener) => {
        if (!this.server.deniedUserIds.has(this.userId)) {
          return this.server.subscribe(salonId, cursor, listener);
        }
        listener.onError(commonErrors.create('forbidden', `${this.userId} is denied`));
        return () => {};
      },
      commitEdit: async (queueId, edit) => {
        const result = this.server.commitEdit(queueId, edit);
        if (this.isLosingResponses) throw new Error('The response was lost');
        return result;
      },
    };
  }
}

/** Returns two synced phones that share one client. */
export async function createSimulation() {
  const server = new SimulatedServer();
  const phones = [new SimulatedPhone(server, 'first'), new SimulatedPhone(server, 'second')];
  await Promise.all(phones.map(phone => phone.restart()));
  const clientId = await phones[0].editor.createClient(SALON_ID, CLIENT_VALUES);
  await flushPromises();
  return { server, phones, clientId };
}
