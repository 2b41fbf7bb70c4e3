import { mkdir, rm } from 'node:fs/promises';
import { syncCatalog } from '../../functions/src/catalog/syncCatalog';
import { ports } from '../environment';
import { createDevServices } from '../functions/createDevServices';
import { STATE_DIRECTORY } from './paths';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';
import { startEmulators } from './startEmulators';
import { startFakes } from './startFakes';

/** Starts the emulators and the fakes with the demo catalog. They stop when the script ends. */
export async function startBackend({ isWatching = false } = {}): Promise<void> {
  assertEmulatorPrerequisites();
  await assertPortsFree(ports);
  await rm(STATE_DIRECTORY, { recursive: true, force: true });
  await mkdir(STATE_DIRECTORY, { recursive: true });
  await startFakes();
  await startEmulators(isWatching);
  await syncCatalog(createDevServices());
}
