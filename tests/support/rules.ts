import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';
import { DEV_HOST } from '../../dev/addresses';
import { ports } from '../../dev/environment';

// Each rules test file gets a project of its own, which is emptied before each test.
let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: DEV_HOST,
      port: ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

const databases = new Map<string | null, Firestore>();

/** Returns the database as seen by `userId`, or by a guest when it is `null`. */
export function getDatabase(userId: string | null): Firestore {
  if (!databases.has(userId)) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    databases.set(userId, context.firestore());
  }
  return databases.get(userId);
}

/** Writes documents by path, bypassing the rules. */
export function seedDocuments(documents: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) => setDoc(doc(database, path), data)),
    );
  });
}
