import { MINUTE_MS } from '../../contracts/durations';
import type { ProUser } from '../../contracts/users';
import { createProUser, firestore, waitUntil } from '../../tests/support/backend';
import { runScript } from '../backend/runScript';
import { startBackend } from '../backend/startBackend';
import { findCountMismatches } from '../load/findCountMismatches';
import { orderUnderFaults } from '../load/orderUnderFaults';

const ACCOUNT_COUNT = 50;
const TIMEOUT_MS = 10 * MINUTE_MS;

async function createAccounts(): Promise<ProUser[]> {
  const users: ProUser[] = [];
  while (users.length < ACCOUNT_COUNT) {
    const user = await createProUser();
    await firestore.doc(`users/${user.id}`).update({ pushOptIn: true });
    users.push(user);
  }
  return users;
}

runScript(async () => {
  await startBackend();
  setTimeout(() => {
    throw new Error(`The load test exceeded TIMEOUT_MS=${TIMEOUT_MS}`);
  }, TIMEOUT_MS);
  const users = await createAccounts();

  console.log(`${ACCOUNT_COUNT} accounts are ordering at once, with store faults on.`);
  const results = await Promise.allSettled(users.map(orderUnderFaults));
  // A webhook that is still queued could add a duplicate after the count.
  await waitUntil(async () => (await firestore.collection('storeEvents').get()).empty, TIMEOUT_MS);

  let passedCount = 0;
  for (const [index, user] of users.entries()) {
    const result = results[index];
    const failures = await findCountMismatches(user);
    if (result?.status === 'rejected') {
      failures.push(String(result.reason));
    }
    failures.forEach(failure => console.error(`Account ${index}: ${failure}`));
    passedCount += failures.length === 0 ? 1 : 0;
  }
  console.log(`${passedCount} of ${ACCOUNT_COUNT} have exactly one order and one confirmation.`);
  return passedCount === ACCOUNT_COUNT ? 0 : 1;
});
