import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { commonErrors } from '../../../contracts/errors';
import { hasErrorCode } from './errors';

/** Returns the validated document with its `id`. Throws `not_found` when it does not exist. */
export function parseDocument<Schema extends z.ZodType>(
  snapshot: DocumentSnapshot,
  schema: Schema,
): z.output<Schema> {
  if (!snapshot.exists) {
    throw commonErrors.create('not_found', `${snapshot.ref.path} does not exist`);
  }
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Returns false, and changes nothing, when the document already exists. */
export async function createDocumentOnce(
  reference: DocumentReference,
  data: DocumentData,
): Promise<boolean> {
  try {
    await reference.create(data);
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) {
      return false;
    }
    throw error;
  }
}
