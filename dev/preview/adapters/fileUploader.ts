import { commonErrors } from '../../../contracts/errors';
import type { FileUploader } from '../../../src/core/services/deviceServices';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Uses `XMLHttpRequest`, because `fetch` reports no upload progress. */
export const fileUploader: FileUploader = {
  async upload(url, file, onProgress) {
    const body = await (await fetch(file.uri)).blob();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('Content-Type', file.mediaType);
    request.upload.addEventListener('progress', event => onProgress(event.loaded / event.total));
    await new Promise(resolve => {
      request.addEventListener('loadend', resolve);
      request.send(body);
    });
    if (request.status < 200 || request.status >= 300) {
      throw commonErrors.create(
        'storage_unavailable',
        `Upload ended with status ${request.status}`,
      );
    }
  },
};
