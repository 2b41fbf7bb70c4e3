import { z } from 'zod';
import { clientErrors } from '../../../../contracts/clients';
import { idSchema } from '../../../../contracts/common';
import { createId } from '../../../core/createId';
import type { DeviceStorage, StoredValue } from '../../../core/storage/DeviceStorage';
import { REJECTION_REASONS, type RejectionReason } from './ClientRemote';
import { editSchema, type Edit } from './edits';

const rejectionSchema = z.object({ edit: editSchema, reason: z.enum(REJECTION_REASONS) });
export type Rejection = z.infer<typeof rejectionSchema>;

const queueSchema = z.object({
  /** Names this queue's receipt on the server. */
  id: idSchema,
  edits: z.array(editSchema),
  rejections: z.array(rejectionSchema),
});
export type QueueState = z.infer<typeof queueSchema>;

const STORED_QUEUE: StoredValue<QueueState> = {
  name: 'clientEdits',
  formatVersion: 1,
  schema: queueSchema,
  isKeptAfterSignOut: true,
};

/** The waiting and the rejected edits. `state` changes only after the change is on the device. */
export class EditQueue {
  state: QueueState = { id: createId(), edits: [], rejections: [] };
  private lastOperation: Promise<unknown> | undefined;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly onChange: () => void,
  ) {}

  /** Resolves when the stored queue has been read and every earlier change has been written. */
  async waitUntilIdle(): Promise<void> {
    await (this.lastOperation ??= this.load());
  }

  add(edit: Edit): Promise<void> {
    return this.update(state => ({ ...state, edits: [...state.edits, edit] }));
  }

  /** Removes `edit`, and keeps it as a rejection when there is a `reason`. */
  complete(edit: Edit, reason: RejectionReason | null): Promise<void> {
    return this.update(state => ({
      ...state,
      edits: state.edits.filter(({ id }) => id !== edit.id),
      rejections: reason ? [...state.rejections, { edit, reason }] : state.rejections,
    }));
  }

  dismissRejection(editId: string): Promise<void> {
    return this.update(state => ({
      ...state,
      rejections: state.rejections.filter(({ edit }) => edit.id !== editId),
    }));
  }

  private async load(): Promise<void> {
    this.state = (await this.storage.read(STORED_QUEUE)) ?? this.state;
    this.onChange();
  }

  private update(getNextState: (state: QueueState) => QueueState): Promise<void> {
    const result = this.waitUntilIdle().then(async () => {
      const state = getNextState(this.state);
      await this.storage.write(STORED_QUEUE, state).catch((error: unknown) => {
        throw clientErrors.create('client_edit_not_stored', 'Could not store the queue', error);
      });
      this.state = state;
      this.onChange();
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
