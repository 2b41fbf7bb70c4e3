import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../contracts/callable';
import releaseSettings from '../../release.settings.json';
import type { AppServices } from '../core/services/AppServices';
import { createNativeServices } from '../native/createNativeServices';
import { parseReleaseSettings } from './parseReleaseSettings';

export function createProductionServices(): AppServices {
  const app = initializeApp(parseReleaseSettings(releaseSettings).firebase);
  return createNativeServices(persistence => ({
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  }));
}
