import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { evidenceFileSchema, MAX_FILE_NAME_LENGTH } from '../../../contracts/applications';
import { commonErrors, getUserMessage } from '../../../contracts/errors';
import { getUploadPrefix, MAX_UPLOAD_BYTE_COUNT, mediaErrors } from '../../../contracts/media';
import { createId } from '../../core/createId';
import type { LocalFile } from '../../core/services/deviceServices';
import type { AccountScope } from '../../core/session/AccountScope';

export const attachmentSchema = evidenceFileSchema.extend({
  /** The file on the device, until the server has it. */
  pendingUri: z.string().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export type Transfer = { fraction: number } | { errorMessage: string };

interface EvidenceState {
  attachments: Attachment[];
  /** By key. A pending attachment without one was interrupted by a restart. */
  transfers: Record<string, Transfer>;
  /** Throws when the file's size is out of range. A failed upload is reported in `transfers`. */
  addFile: (file: LocalFile) => void;
  uploadAttachment: (attachment: Attachment) => Promise<void>;
  removeAttachment: (key: string) => void;
}
export type EvidenceStore = StoreApi<EvidenceState>;

export function isEvidenceReady(attachments: Attachment[]): boolean {
  return attachments.length > 0 && attachments.every(({ pendingUri }) => pendingUri === null);
}

/** Every camera photo has the same name, and the server's errors refer to a file by name. */
function createUniqueName(name: string, attachments: Attachment[]): string {
  const shortName = name.slice(-(MAX_FILE_NAME_LENGTH - ' 2'.length));
  let uniqueName = shortName;
  for (let copyNumber = 2; attachments.some(file => file.name === uniqueName); copyNumber++) {
    uniqueName = shortName.replace(/(\.\w+)?$/, ` ${copyNumber}$1`);
  }
  return uniqueName;
}

export function createEvidenceStore(
  { userId, mediaStore }: Pick<AccountScope, 'userId' | 'mediaStore'>,
  initialAttachments: Attachment[],
): EvidenceStore {
  function discardUpload(key: string): void {
    mediaStore.remove(key).catch(() => console.warn('Could not remove an evidence upload'));
  }

  return createStore<EvidenceState>((set, get) => ({
    attachments: initialAttachments,
    transfers: {},

    addFile: ({ uri, name, mediaType, byteCount }) => {
      if (userId === null) {
        throw commonErrors.create('unauthenticated', 'A guest has no upload prefix');
      }
      if (byteCount === 0 || byteCount > MAX_UPLOAD_BYTE_COUNT) {
        const code = byteCount === 0 ? 'upload_empty' : 'upload_too_large';
        throw mediaErrors.create(code, `byteCount=${byteCount} is out of range`);
      }
      const { attachments, uploadAttachment } = get();
      const attachment = {
        key: `${getUploadPrefix(userId)}${createId()}`,
        name: createUniqueName(name, attachments),
        mediaType,
        byteCount,
        pendingUri: uri,
      };
      set({ attachments: [...attachments, attachment] });
      void uploadAttachment(attachment);
    },

    uploadAttachment: async ({ key, pendingUri, ...file }) => {
      if (pendingUri === null) {
        return;
      }
      const setTransfer = (transfer: Transfer): void =>
        set(({ transfers }) => ({ transfers: { ...transfers, [key]: transfer } }));
      setTransfer({ fraction: 0 });
      try {
        await mediaStore.put(key, { ...file, uri: pendingUri }, fraction =>
          setTransfer({ fraction }),
        );
      } catch (error) {
        setTransfer({ errorMessage: getUserMessage(error) });
        return;
      }
      const { attachments } = get();
      if (!attachments.some(attachment => attachment.key === key)) {
        discardUpload(key);
        return;
      }
      set({
        attachments: attachments.map(attachment =>
          attachment.key === key ? { ...attachment, pendingUri: null } : attachment,
        ),
      });
    },

    removeAttachment: key => {
      set(({ attachments }) => ({ attachments: attachments.filter(file => file.key !== key) }));
      // A file that is already part of the application is removed by the server, on sending.
      if (userId !== null && key.startsWith(getUploadPrefix(userId))) {
        discardUpload(key);
      }
    },
  }));
}
