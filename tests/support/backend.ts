import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { auth, firestore } from '../../dev/adminApp';
import { consoleUrl, storeUrl } from '../../dev/environment';
import type { FaultInput } from '../../dev/fakes/faults';
import type { InboxMessage } from '../../dev/fakes/inbox/startInbox';
import { createStoreControl } from '../../dev/fakes/store/storeControl';
import { createDemoCatalog } from '../../dev/seed/catalog/createDemoCatalog';
import { createAccount, type AccountOptions } from '../../dev/seed/createAccount';
import type { ProUser } from '../../contracts/users';

// Test files share one backend and run in parallel, so each test works on accounts of its own.

export { auth, firestore };

export const storeControl = createStoreControl(storeUrl);

export const demoCatalog = createDemoCatalog({ imageBaseUrl: `${storeUrl}/images` });

export function getVariant(sku: string) {
  const variants = demoCatalog.products.flatMap(product => product.variants);
  const variant = variants.find(candidate => candidate.sku === sku);
  if (!variant) throw new Error(`The demo catalog has no SKU ${sku}`);
  return variant;
}

/** Returns `count` variants with unlimited stock. */
export function listStockedVariants(count: number) {
  return demoCatalog.products
    .flatMap(product => product.variants)
    .filter(variant => variant.available && variant.stockCount === null)
    .slice(0, count);
}

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@weftline.test`;
}

/** Creates a user who has signed in and not applied. */
export function createUser(options: Partial<AccountOptions> = {}) {
  return createAccount({ email: createEmail(), ...options });
}

/** Creates an approved user who is linked in the store and owns a salon. */
export async function createProUser(options: Partial<AccountOptions> = {}) {
  return (await createUser({ proStatus: 'approved', ...options })) as ProUser & { salonId: string };
}

/** Repeats `check` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(check: () => Promise<Value> | Value, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await check();
    if (value) return value;
    await sleep(50);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${check}`);
}

/** Returns the emails sent to `address`, newest first. */
export async function listEmails(address: string): Promise<InboxMessage[]> {
  const response = await fetch(`${consoleUrl}/inbox/messages?to=${encodeURIComponent(address)}`);
  return response.json();
}

export async function getSignInCode(address: string) {
  const email = await waitUntil(async () => (await listEmails(address))[0]);
  return email.subject.slice(0, 6);
}

/** Adds a fault and returns its remover. `match` must limit it to the calling test's requests. */
export async function addFault(fault: FaultInput & { match: string[] }) {
  const response = await fetch(`${consoleUrl}/api/faults`, {
    method: 'POST',
    body: JSON.stringify(fault),
  });
  const { id } = await response.json();
  return () => fetch(`${consoleUrl}/api/faults/${id}`, { method: 'DELETE' });
}

/** Returns the documents of a top-level collection that belong to `userId`. */
export async function listUserDocuments(collectionName: string, userId: string) {
  const snapshot = await firestore.collection(collectionName).where('userId', '==', userId).get();
  return snapshot.docs.map(document => ({ ...document.data(), id: document.id }));
}
