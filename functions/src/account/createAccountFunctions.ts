import { onSchedule } from 'firebase-functions/scheduler';
import { cancelDeletion, requestDeletion } from '../../../contracts/account';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { deleteDueAccounts } from './deleteDueAccounts';
import { handleCancelDeletion, handleRequestDeletion } from './deletionRequests';

export function createAccountFunctions(getServices: GetServices): FunctionGroup {
  return {
    requestDeletion: createCallable(getServices, requestDeletion, handleRequestDeletion),
    cancelDeletion: createCallable(getServices, cancelDeletion, handleCancelDeletion),
    deleteDueAccounts: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
      deleteDueAccounts(getServices()),
    ),
  };
}
