import type { ClientDocument } from '../../../../contracts/clients';
import type { AppError } from '../../../../contracts/errors';
import type { Edit } from './edits';

export const REJECTION_REASONS = ['denied', 'deleted'] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export interface CommitResult {
  /** `null` when the edit is on the server. */
  rejectionReason: RejectionReason | null;
  /** The edit's entry and its client, as the server has them afterwards. */
  documents: ClientDocument[];
}

export interface RemoteListener {
  /** First called with everything after the cursor, even if that is nothing, then with each change. */
  onDocuments(documents: ClientDocument[]): void;
  /** Every document whose `updatedAt` is at most `cursor` has been delivered. */
  onCursor(cursor: number): void;
  /** `forbidden` means that the user has lost access to the salon. */
  onError(error: AppError): void;
}

/** The server, as the sync engine sees it. */
export interface ClientRemote {
  /** Returns the unsubscribe function. */
  subscribe(salonId: string, cursor: number, listener: RemoteListener): () => void;
  /**
   * Applies `edit` unless it is the last one that `queueId` committed. Rejects when the outcome is
   * unknown, and can then be called again with the same arguments.
   */
  commitEdit(queueId: string, edit: Edit): Promise<CommitResult>;
}
