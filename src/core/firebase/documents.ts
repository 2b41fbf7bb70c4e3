import type { DocumentSnapshot, FirestoreError } from 'firebase/firestore';
import type { z } from 'zod';
import { AppError, commonErrors } from '../../../contracts/errors';

/** Returns the validated document with its `id`. */
export function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id });
}

/** Converts the rejection of a Firestore call to an error that a screen can show. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { code } = error as Partial<FirestoreError>;
  const message = `Firestore request failed with code=${code}`;
  switch (code) {
    case 'permission-denied':
      return commonErrors.create('forbidden', message, error);
    case 'unavailable':
    case 'deadline-exceeded':
      return commonErrors.create('unreachable', message, error);
    default:
      return commonErrors.create('unexpected', message, error);
  }
}
