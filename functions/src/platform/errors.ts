import { commonErrors } from '../../../contracts/errors';

/** A rejection handler that returns `null` for `not_found` and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (!commonErrors.matches(error, 'not_found')) {
    throw error;
  }
  return null;
}

/** Compares the `code` of an Admin SDK error: a `GrpcStatus`, or a string for Auth. */
export function hasErrorCode(error: unknown, code: number | string): boolean {
  return (error as { code?: unknown }).code === code;
}
