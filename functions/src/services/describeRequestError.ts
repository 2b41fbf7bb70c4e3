import { HTTPError } from 'ky';

/** Describes a failed request without its URL, which can hold a signature or personal data. */
export function describeRequestError(error: unknown): string {
  if (error instanceof HTTPError) {
    return `HTTP ${error.response.status}`;
  }
  return error instanceof Error ? error.name : 'unknown error';
}
