import { randomUUID } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { idSchema } from '../../../contracts/common';
import { linkAccountRequestSchema } from '../../../contracts/storeApi';
import { parseDocument } from '../platform/documents';
import { ignoreNotFound } from '../platform/errors';
import type { ServerServices } from '../services/ServerServices';
import type { StoreClient } from '../services/StoreClient';
import { loadContext, updateReview, type ApplicationContext } from './ApplicationContext';
import { recordDecision } from './recordDecision';
import { enqueueTask } from './tasks';

const operationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('link'),
    idempotencyKey: z.string(),
    request: linkAccountRequestSchema,
  }),
  z.object({ kind: z.literal('unlink'), idempotencyKey: z.string(), customerId: idSchema }),
]);
type Operation = z.infer<typeof operationSchema>;

/**
 * `storeLinks/{userId}`. A decision changes only `target`. A store call is recorded in `operation`
 * before it is sent, and is repeated with the same key until it succeeds. Only then does the next
 * one start, so a revocation cannot precede a link call that is in flight or lost its response.
 */
const storeLinkSchema = z.object({
  applicationId: idSchema,
  /** `null` when the account must be unlinked. */
  target: linkAccountRequestSchema.nullable(),
  /** Set while the store has the account linked. */
  customerId: idSchema.nullable().default(null),
  operation: operationSchema.nullable().default(null),
});
type StoreLink = z.infer<typeof storeLinkSchema>;

function getLinkReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`storeLinks/${userId}`);
}

function setTarget(context: ApplicationContext, target: StoreLink['target']): void {
  const { firestore, transaction, application, user } = context;
  transaction.set(
    getLinkReference(firestore, user.id),
    {
      userId: user.id,
      applicationId: application.id,
      target,
      ...(user.storeCustomerId && { customerId: user.storeCustomerId }),
    },
    { merge: true },
  );
  updateReview(context, { storeAccount: target ? 'Linking' : 'Unlinking' });
  enqueueTask(context, user.id, { kind: 'syncStoreLink' });
}

export function requestStoreLink(context: ApplicationContext): void {
  const { applicantName, businessName, role } = context.application;
  const { id, email } = context.user;
  setTarget(context, { externalId: id, email, name: applicantName, businessName, role });
}

export function requestStoreUnlink(context: ApplicationContext): void {
  setTarget(context, null);
}

function planOperation({ target, customerId }: StoreLink): Operation | null {
  if (target && !customerId) {
    return { kind: 'link', idempotencyKey: randomUUID(), request: target };
  }
  if (!target && customerId) {
    return { kind: 'unlink', idempotencyKey: randomUUID(), customerId };
  }
  return null;
}

function publishLink(context: ApplicationContext, customerId: string | null): void {
  const { firestore, transaction, application, user } = context;
  transaction.update(firestore.doc(`users/${user.id}`), { storeCustomerId: customerId });
  updateReview(context, { storeAccount: customerId ? 'Linked' : 'Not linked' });
  if (application.status === 'auto_verified') {
    recordDecision(context, 'approved', null);
    updateReview(context, {}, 'approved automatically');
  }
}

/**
 * Records `result` unless a concurrent run already did, and returns the operation to send next.
 * When the store matches the target, it publishes the link to the user and returns `null`.
 */
function advanceLink(
  firestore: Firestore,
  userId: string,
  result?: { idempotencyKey: string; customerId: string | null },
): Promise<Operation | null> {
  const reference = getLinkReference(firestore, userId);
  return firestore.runTransaction(async transaction => {
    const stored = parseDocument(await transaction.get(reference), storeLinkSchema);
    const link =
      result && result.idempotencyKey === stored.operation?.idempotencyKey
        ? { ...stored, customerId: result.customerId, operation: null }
        : stored;
    const operation = link.operation ?? planOperation(link);
    if (!operation) {
      publishLink(await loadContext(firestore, transaction, link.applicationId), link.customerId);
    }
    transaction.update(reference, { customerId: link.customerId, operation });
    return operation;
  });
}

/** Returns the linked customer ID, or `null` after an unlink. */
async function sendOperation(store: StoreClient, operation: Operation): Promise<string | null> {
  if (operation.kind === 'link') {
    return store.linkAccount(operation.request, operation.idempotencyKey);
  }
  // A customer that the store no longer has is not linked.
  await store.unlinkAccount(operation.customerId, operation.idempotencyKey).catch(ignoreNotFound);
  return null;
}

/** Calls the store until it matches the user's target. Safe to repeat and to run concurrently. */
export async function syncStoreLink(
  { firestore, store }: ServerServices,
  userId: string,
): Promise<void> {
  let operation = await advanceLink(firestore, userId);
  while (operation) {
    const customerId = await sendOperation(store, operation);
    const { idempotencyKey } = operation;
    operation = await advanceLink(firestore, userId, { idempotencyKey, customerId });
  }
}
