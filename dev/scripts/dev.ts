import path from 'node:path';
import { DEV_HOST, getLoopbackUrl, METRO_PORT } from '../addresses';
import { assertPortsFree } from '../backend/prerequisites';
import { runScript, startProcess } from '../backend/runScript';
import { startBackend } from '../backend/startBackend';
import { EMULATOR_LOG_PATH } from '../backend/startEmulators';
import { startLivePreview } from '../backend/startPreview';
import { consoleUrl, previewUrl, storeUrl } from '../environment';
import { createDevServices } from '../functions/createDevServices';
import { seedTestAccounts } from '../seed/seedTestAccounts';
import { TEST_ACCOUNTS } from '../testAccounts';

const isMetroEnabled = !process.argv.includes('--no-metro');

runScript(async () => {
  if (isMetroEnabled) {
    await assertPortsFree({ Metro: METRO_PORT });
  }
  console.log('Starting the emulators. This takes about 30 seconds.');
  await startBackend({ isWatching: true });
  await seedTestAccounts(createDevServices());
  await startLivePreview();
  if (isMetroEnabled) {
    startProcess('npx', ['react-native', 'start', '--no-interactive', `--host=${DEV_HOST}`], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  console.log(`
Weftline is ready. Ctrl-C stops everything.

  Browser preview  ${consoleUrl}/phone  (unframed: ${previewUrl})
  Dev console      ${consoleUrl}  (test accounts, inbox, orders, reviews, faults)
  Dev store        ${storeUrl}
  Metro            ${isMetroEnabled ? getLoopbackUrl(METRO_PORT) : 'off'}
  Function logs    ${path.relative('.', EMULATOR_LOG_PATH)}

Sign in as ${TEST_ACCOUNTS.owner.email}. The code arrives in the dev console.`);
  return new Promise<never>(() => {});
});
