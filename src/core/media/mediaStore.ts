import {
  createUploadUrl,
  getDownloadUrl,
  MAX_UPLOAD_BYTE_COUNT,
  mediaErrors,
  removeUpload,
} from '../../../contracts/media';
import type { CallFunction } from '../firebase/callFunction';
import type { FileUploader, LocalFile } from '../services/deviceServices';

/** Private files. `put` and `remove` accept only keys under the user's `getUploadPrefix`. */
export interface MediaStore {
  /** `onProgress` receives 0 to 1. */
  put(key: string, file: LocalFile, onProgress: (fraction: number) => void): Promise<void>;
  /** The URL expires after `DOWNLOAD_URL_LIFETIME_SECONDS`. */
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}

export function createMediaStore(
  callFunction: CallFunction,
  fileUploader: FileUploader,
): MediaStore {
  return {
    async put(key, file, onProgress) {
      const { mediaType, byteCount } = file;
      if (byteCount === 0) {
        throw mediaErrors.create('upload_empty', 'file.byteCount is 0');
      }
      if (byteCount > MAX_UPLOAD_BYTE_COUNT) {
        const message = `file.byteCount ${byteCount} exceeds ${MAX_UPLOAD_BYTE_COUNT}`;
        throw mediaErrors.create('upload_too_large', message);
      }
      const { url } = await callFunction(createUploadUrl, { key, mediaType, byteCount });
      await fileUploader.upload(url, file, onProgress);
    },

    async getUrl(key) {
      const { url } = await callFunction(getDownloadUrl, { key });
      return url;
    },

    async remove(key) {
      await callFunction(removeUpload, { key });
    },
  };
}
