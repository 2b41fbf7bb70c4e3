import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { filetypemime } from 'magic-bytes.js';
import { applicationErrors, type EvidenceFile } from '../../../contracts/applications';
import { AppError, commonErrors } from '../../../contracts/errors';
import { getUserPrefix, MEDIA_TYPES, mediaErrors } from '../../../contracts/media';
import { assertOwnUpload } from '../media/assertOwnUpload';
import type { ObjectStorage } from '../services/ObjectStorage';

/** Longer than the signature of each accepted type. */
const SIGNATURE_BYTE_COUNT = 64;

/** The user message starts with the file's name, because a request holds several files. */
function createFileError(
  code: keyof typeof applicationErrors.userMessages,
  { key, name }: EvidenceFile,
): AppError {
  const userMessage = `${name}: ${applicationErrors.userMessages[code]}`;
  return new AppError({ code, userMessage }, `Upload ${key} was refused with ${code}`);
}

/** An upload URL can be reused until it expires, so the bytes are checked at `key`. */
async function copyAndValidateUpload(
  storage: ObjectStorage,
  upload: EvidenceFile,
  key: string,
): Promise<EvidenceFile> {
  const bytes = await storage
    .copy(upload.key, key)
    .then(() => storage.read(key))
    .catch((error: unknown) => {
      if (mediaErrors.matches(error, 'upload_too_large')) {
        throw createFileError('evidence_too_large', upload);
      }
      throw commonErrors.matches(error, 'not_found')
        ? createFileError('evidence_missing', upload)
        : error;
    });
  const detectedTypes = filetypemime(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const mediaType = MEDIA_TYPES.find(type => detectedTypes.includes(type));
  if (!mediaType) {
    throw createFileError('evidence_wrong_type', upload);
  }
  // A file with the wrong extension must still open in the reviewer's browser.
  if (mediaType !== upload.mediaType) {
    await storage.write(key, bytes, mediaType);
  }
  return { key, name: upload.name, mediaType, byteCount: bytes.length };
}

/** Never rejects: account deletion removes any file that remains. */
export async function removeFiles(storage: ObjectStorage, files: { key: string }[]): Promise<void> {
  await Promise.all(
    files.map(({ key }) =>
      storage.remove(key).catch((error: unknown) => logger.warn(`Cannot remove ${key}`, error)),
    ),
  );
}

/**
 * Copies `uploads` to the user's permanent prefix, checks them and passes the copies to `commit`.
 * Success removes the uploads. A failure keeps them, so that the form can be sent again.
 */
export async function importEvidence<Result>(
  storage: ObjectStorage,
  userId: string,
  uploads: EvidenceFile[],
  commit: (evidence: EvidenceFile[]) => Promise<Result>,
): Promise<Result> {
  uploads.forEach(({ key }) => assertOwnUpload(userId, key));
  const copies = uploads.map(upload => ({
    upload,
    key: `${getUserPrefix(userId)}evidence/${randomUUID()}`,
  }));
  const pendingChecks = copies.map(({ upload, key }) =>
    copyAndValidateUpload(storage, upload, key),
  );
  try {
    const result = await commit(await Promise.all(pendingChecks));
    await removeFiles(storage, uploads);
    return result;
  } catch (error) {
    // After any other error the commit may have been applied, and would refer to the copies.
    if (error instanceof AppError) {
      await Promise.allSettled(pendingChecks);
      await removeFiles(storage, copies);
    }
    throw error;
  }
}
