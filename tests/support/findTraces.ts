import { DEV_PROJECT_ID, getLoopbackUrl } from '../../dev/addresses';
import { ports } from '../../dev/environment';
import { services } from './server';

const DOCUMENTS_URL = `${getLoopbackUrl(ports.firestore)}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

/** Uses the emulator's REST API, because the Admin SDK cannot query all collections at once. */
async function listAllDocuments() {
  const response = await fetch(`${DOCUMENTS_URL}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const results = await response.json();
  return results.map(({ document }) => ({
    path: document.name.split('/documents/')[1],
    text: JSON.stringify(document),
  }));
}

/** Scans all of Firestore and storage, and returns the paths and keys that contain `value`. */
export async function findTraces(value: string) {
  const [documents, keys] = await Promise.all([listAllDocuments(), services.storage.listKeys('')]);
  return {
    documentPaths: documents.filter(({ text }) => text.includes(value)).map(({ path }) => path),
    fileKeys: keys.filter(key => key.includes(value)),
  };
}
