import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../contracts/callable';
import { createFunctions } from './createFunctions';
import { createServerServices } from './services/createServerServices';
import { SODA_BASE_URLS } from './services/sodaRegistry';
import { readSettings, SECRET_NAMES } from './settings';

setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', secrets: SECRET_NAMES });

const app = initializeApp();

export = createFunctions(() =>
  createServerServices(app, readSettings(process.env), SODA_BASE_URLS),
);
