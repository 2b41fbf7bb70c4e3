import { Agent } from 'node:http';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DEV_HOST, DEV_PROJECT_ID } from './addresses';
import { ports } from './environment';

// The Admin SDK finds the emulators only through these variables.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${DEV_HOST}:${ports.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${DEV_HOST}:${ports.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

// The Auth emulator closes an idle connection after 5 s, and a busy process would still write to it.
const httpAgent = new Agent({ keepAlive: false });

export const adminApp = initializeApp({ projectId: DEV_PROJECT_ID, httpAgent }, 'dev');
export const auth = getAuth(adminApp);
export const firestore = getFirestore(adminApp);
