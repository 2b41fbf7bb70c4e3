import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../contracts/callable';
import type { FirebaseClients } from '../src/core/services/AppServices';
import { DEV_HOST, DEV_PROJECT_ID, getDevPorts, getLoopbackUrl } from './addresses';

interface DevFirebaseOptions {
  portOffset: number;
  persistence: Persistence;
  /** Lets one process run several phones, each with its own login. */
  appName?: string;
}

export function connectDevFirebase({
  portOffset,
  persistence,
  appName,
}: DevFirebaseOptions): FirebaseClients {
  const ports = getDevPorts(portOffset);
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'demo-key' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, getLoopbackUrl(ports.auth), { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, DEV_HOST, ports.firestore);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, DEV_HOST, ports.functions);
  return { auth, firestore, functions };
}
