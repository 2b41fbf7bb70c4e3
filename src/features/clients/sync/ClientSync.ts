import { createStore } from 'zustand/vanilla';
import type { ClientDocument } from '../../../../contracts/clients';
import { MINUTE_MS, SECOND_MS } from '../../../../contracts/durations';
import { commonErrors, type AppError } from '../../../../contracts/errors';
import type { DeviceStorage } from '../../../core/storage/DeviceStorage';
import { buildProfile, type ClientProfile } from './ClientProfile';
import type { ClientRemote } from './ClientRemote';
import { EditQueue, type Rejection } from './EditQueue';
import type { Edit } from './edits';
import { eraseMirror, Mirror } from './Mirror';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

export interface ClientSyncState {
  /** The current salon's clients by ID. */
  profiles: ReadonlyMap<string, ClientProfile>;
  /** `missing` until the salon has been received in full once. */
  mirrorStatus: 'loading' | 'missing' | 'complete';
  /** Why the mirror is not following the server. */
  error: AppError | null;
  /** The waiting edits of every salon, oldest first. */
  edits: Edit[];
  rejections: Rejection[];
}

/** Mirrors the current salon's clients, and replays queued edits once each, in order. */
export class ClientSync {
  readonly store = createStore<ClientSyncState>(() => ({
    profiles: new Map(),
    mirrorStatus: 'loading',
    error: null,
    edits: [],
    rejections: [],
  }));

  private readonly queue: EditQueue;
  private mirror: Mirror | null = null;
  private mirrorLoad = Promise.resolve();
  private isOnline = false;
  private unsubscribe: (() => void) | undefined;
  private lastReplay = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(
    private readonly remote: ClientRemote,
    private readonly storage: DeviceStorage,
  ) {
    this.queue = new EditQueue(storage, () => this.publishQueue());
  }

  /** Follows `salonId`, or no salon when it is `null`. Any other salon's mirror is erased. */
  selectSalon(salonId: string | null): Promise<void> {
    const mirror = this.replaceMirror(salonId);
    this.store.setState({ profiles: new Map(), mirrorStatus: 'loading', error: null });
    this.mirrorLoad = this.loadMirror(mirror);
    return this.mirrorLoad;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    clearTimeout(this.retryTimer);
    void this.refresh();
  }

  /** Resolves when the server has answered, or has failed to. */
  async refresh(): Promise<void> {
    void this.replayEdits();
    await this.subscribe();
  }

  /** Resolves when `edit` is stored on the device. */
  async enqueueEdit(edit: Edit): Promise<void> {
    await this.queue.add(edit);
    void this.replayEdits();
  }

  dismissRejection(editId: string): Promise<void> {
    return this.queue.dismissRejection(editId);
  }

  /** Resolves when the queue is empty, or when its first edit has to wait for a retry. */
  replayEdits(): Promise<void> {
    this.lastReplay = this.lastReplay
      .then(() => this.commitQueuedEdits())
      .catch(() => this.scheduleRetry());
    return this.lastReplay;
  }

  private async loadMirror(mirror: Mirror | null): Promise<void> {
    await this.queue.waitUntilIdle();
    await (mirror ? mirror.load() : eraseMirror(this.storage));
    if (mirror && mirror === this.mirror) {
      this.store.setState({ mirrorStatus: mirror.isComplete ? 'complete' : 'missing' });
      this.publishProfiles([...mirror.listClientIds(), ...listClientIds(this.queue.state.edits)]);
      void this.subscribe();
    }
  }

  private async commitQueuedEdits(): Promise<void> {
    await this.queue.waitUntilIdle();
    while (this.isOnline && this.queue.state.edits[0]) {
      const edit = this.queue.state.edits[0];
      const result = await this.remote.commitEdit(this.queue.state.id, edit);
      // The mirror gets the result before the queue loses the edit, so the change never disappears.
      await this.mirrorLoad;
      if (edit.salonId === this.mirror?.salonId) {
        await this.mergeDocuments(this.mirror, result.documents);
      }
      await this.queue.complete(edit, result.rejectionReason);
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.isOnline) {
      this.retryTimer = setTimeout(() => void this.replayEdits(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  private isMirrorLoading(): boolean {
    return this.store.getState().mirrorStatus === 'loading';
  }

  private replaceMirror(salonId: string | null): Mirror | null {
    this.unsubscribe?.();
    this.mirror?.close();
    this.mirror = salonId === null ? null : new Mirror(this.storage, salonId);
    return this.mirror;
  }

  /** Restarts the subscription. Resolves at its first result, or when it ends without one. */
  private subscribe(): Promise<void> {
    this.unsubscribe?.();
    const { mirror } = this;
    if (!mirror || !this.isOnline || this.isMirrorLoading()) {
      return Promise.resolve();
    }
    this.store.setState({ error: null });
    return new Promise(resolve => {
      const unsubscribe = this.remote.subscribe(mirror.salonId, mirror.cursor, {
        onDocuments: documents => {
          mirror.isComplete = true;
          void this.mergeDocuments(mirror, documents);
          this.store.setState({ mirrorStatus: 'complete', error: null });
          resolve();
        },
        onCursor: cursor => {
          mirror.cursor = cursor;
          void mirror.save();
        },
        onError: error => {
          this.handleSubscriptionError(mirror, error);
          resolve();
        },
      });
      this.unsubscribe = () => {
        unsubscribe();
        resolve();
      };
    });
  }

  private handleSubscriptionError(mirror: Mirror, error: AppError): void {
    if (commonErrors.matches(error, 'forbidden')) {
      this.replaceMirror(mirror.salonId);
      void eraseMirror(this.storage);
      this.store.setState({ profiles: new Map(), mirrorStatus: 'missing' });
    }
    this.store.setState({ error });
  }

  private mergeDocuments(mirror: Mirror, documents: ClientDocument[]): Promise<void> {
    mirror.merge(documents);
    this.publishProfiles(listClientIds(documents));
    return mirror.save();
  }

  private publishQueue(): void {
    const { edits, rejections } = this.queue.state;
    const removedEdits = new Set(this.store.getState().edits);
    const addedEdits = edits.filter(edit => !removedEdits.has(edit));
    edits.forEach(edit => removedEdits.delete(edit));
    this.publishProfiles(listClientIds([...addedEdits, ...removedEdits]));
    this.store.setState({ edits, rejections });
  }

  /** Rebuilds only the profiles of `clientIds`, so that the others keep their identity. */
  private publishProfiles(clientIds: string[]): void {
    const { mirror } = this;
    if (!mirror || this.isMirrorLoading() || clientIds.length === 0) {
      return;
    }
    const salonEdits = this.queue.state.edits.filter(edit => edit.salonId === mirror.salonId);
    const profiles = new Map(this.store.getState().profiles);
    for (const clientId of new Set(clientIds)) {
      const edits = salonEdits.filter(edit => edit.clientId === clientId);
      const profile = buildProfile(mirror.listEntries(clientId), edits);
      if (profile) {
        profiles.set(clientId, profile);
      } else {
        profiles.delete(clientId);
      }
    }
    this.store.setState({ profiles });
  }
}

function listClientIds(items: { clientId: string }[]): string[] {
  return items.map(item => item.clientId);
}
