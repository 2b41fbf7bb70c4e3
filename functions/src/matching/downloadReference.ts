import ky from 'ky';
import { SECOND_MS } from '../../../contracts/durations';
import { bindBodyToSignal } from '../services/bindBodyToSignal';
import { analysisErrors } from './analysis/analysisErrors';

const DOWNLOAD_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_REFERENCE_BYTE_COUNT = 15 * 1024 * 1024;

export async function downloadReference(url: string): Promise<Uint8Array> {
  // ky's `timeout` stops at the response headers, so the signal sets the deadline instead.
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await ky(url, { signal, timeout: false, retry: 0 });
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of bindBodyToSignal(response, signal).body ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_REFERENCE_BYTE_COUNT) {
      const message = `Response body exceeds ${MAX_REFERENCE_BYTE_COUNT} bytes`;
      throw analysisErrors.create('photo_too_large', message);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
