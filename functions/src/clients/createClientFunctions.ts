import { onSchedule } from 'firebase-functions/scheduler';
import { copyOwnClients, countOwnClients, saveMatchToClient } from '../../../contracts/clients';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { handleCopyOwnClients, handleCountOwnClients } from './copyOwnClients';
import { purgeDeletedClients } from './purgeDeletedClients';
import { handleSaveMatchToClient } from './saveMatchToClient';

export function createClientFunctions(getServices: GetServices): FunctionGroup {
  return {
    saveMatchToClient: createCallable(getServices, saveMatchToClient, handleSaveMatchToClient),
    countOwnClients: createCallable(getServices, countOwnClients, handleCountOwnClients),
    copyOwnClients: createCallable(getServices, copyOwnClients, handleCopyOwnClients),
    purgeDeletedClients: onSchedule({ schedule: 'every 24 hours', timeoutSeconds: 540 }, () =>
      purgeDeletedClients(getServices()),
    ),
  };
}
