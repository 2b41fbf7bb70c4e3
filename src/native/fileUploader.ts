import { stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';
import { commonErrors } from '../../contracts/errors';
import type { FileUploader, LocalFile } from '../core/services/deviceServices';
import { getFilePath } from './fileUris';

/** The longest time without progress. The library sets no timeout on Android. */
export const UPLOAD_IDLE_TIMEOUT_MS = 60_000;

function putFile(
  url: string,
  file: LocalFile,
  onProgress: (fraction: number) => void,
): Promise<number> {
  return new Promise((resolve, reject) => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const job = uploadFiles({
      toUrl: url,
      method: 'PUT',
      binaryStreamOnly: true,
      // Android sends the header's content type and iOS sends the file's.
      headers: { 'Content-Type': file.mediaType },
      files: [{ filename: file.name, filepath: getFilePath(file.uri), filetype: file.mediaType }],
      progress: ({ totalBytesSent }) => {
        restartTimeout();
        onProgress(totalBytesSent / file.byteCount);
      },
    });

    function restartTimeout(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        stopUpload(job.jobId);
        reject(new Error(`No upload progress for ${UPLOAD_IDLE_TIMEOUT_MS} ms`));
      }, UPLOAD_IDLE_TIMEOUT_MS);
    }

    restartTimeout();
    job.promise
      .then(result => resolve(result.statusCode), reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export const fileUploader: FileUploader = {
  async upload(url, file, onProgress) {
    const statusCode = await putFile(url, file, onProgress).catch((error: unknown) => {
      throw commonErrors.create('storage_unavailable', 'Upload failed', error);
    });
    // After a network failure, iOS resolves without a status code.
    const isSuccessful = statusCode >= 200 && statusCode < 300;
    if (!isSuccessful) {
      throw commonErrors.create('storage_unavailable', `Upload ended with status ${statusCode}`);
    }
  },
};
