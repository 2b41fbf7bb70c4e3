import type {
  Client,
  EditableValues,
  Entry,
  EntryKind,
  EntryValues,
} from '../../../../contracts/clients';
import { createId } from '../../../core/createId';
import type { ClientSync } from './ClientSync';
import { listChangedFields, pickValues, type Edit } from './edits';

type EditDraft = Pick<Edit, 'action' | 'salonId' | 'clientId' | 'entryId' | 'kind'> &
  Partial<Pick<Edit, 'values' | 'baseValues'>>;

function getTarget({ salonId, clientId, id, kind }: Entry): Omit<EditDraft, 'action'> {
  return { salonId, clientId, entryId: id, kind };
}

/** Turns a user's changes into queued edits. Each method resolves when its edit is on the device. */
export class ClientEditor {
  constructor(
    private readonly sync: ClientSync,
    private readonly author: { id: string; displayName: string },
  ) {}

  /** Resolves with the new client's ID. */
  async createClient(salonId: string, values: EntryValues): Promise<string> {
    const clientId = createId();
    await this.enqueue({
      action: 'create',
      kind: 'client',
      salonId,
      clientId,
      entryId: clientId,
      values,
    });
    return clientId;
  }

  createRecord(client: Client, kind: EntryKind, values: EntryValues): Promise<void> {
    return this.enqueue({
      ...getTarget(client),
      action: 'create',
      kind,
      entryId: createId(),
      values,
    });
  }

  /** `baseEntry` is the entry as the user saw it when they started to edit. */
  async updateEntry(baseEntry: Entry, values: EditableValues): Promise<void> {
    const fields = listChangedFields(baseEntry, values);
    if (fields.length > 0) {
      await this.enqueue({
        ...getTarget(baseEntry),
        action: 'update',
        values: pickValues(values, fields),
        baseValues: pickValues(baseEntry, fields),
      });
    }
  }

  deleteEntry(entry: Entry): Promise<void> {
    return this.enqueue({ ...getTarget(entry), action: 'delete' });
  }

  restoreEntry(entry: Entry): Promise<void> {
    return this.enqueue({ ...getTarget(entry), action: 'restore' });
  }

  private enqueue({ values = {}, baseValues = {}, ...draft }: EditDraft): Promise<void> {
    const client = this.sync.store.getState().profiles.get(draft.clientId)?.client;
    return this.sync.enqueueEdit({
      ...draft,
      values,
      baseValues,
      id: createId(),
      authorId: this.author.id,
      authorName: this.author.displayName,
      clientName: client?.name ?? values.name ?? '',
      queuedAt: Date.now(),
    });
  }
}
