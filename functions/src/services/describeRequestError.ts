import { HTTPError } from 'ky';
import { z } from 'zod';

/** Describes a failed request without its URL, which can hold a signature or personal data. */
export function describeRequestError(error: unknown): string {
  if (error instanceof HTTPError) {
    return `status ${error.response.status}`;
  }
  if (error instanceof z.ZodError) {
    return `invalid reply at "${error.issues[0]?.path.join('.')}"`;
  }
  return error instanceof Error ? error.name : 'unknown error';
}
