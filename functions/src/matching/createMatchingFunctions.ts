import { onSchedule } from 'firebase-functions/scheduler';
import { analyzePhoto, confirmShade, deleteShadeMatch } from '../../../contracts/shadeMatches';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { handleAnalyzePhoto } from './handleAnalyzePhoto';
import { closeAbandonedAttempts } from './matchAttempts';
import { handleConfirmShade, handleDeleteShadeMatch } from './matchHandlers';

export function createMatchingFunctions(getServices: GetServices): FunctionGroup {
  return {
    // The default of 80 concurrent requests could decode more pixels than fit in memory.
    analyzePhoto: createCallable(getServices, analyzePhoto, handleAnalyzePhoto, {
      memory: '1GiB',
      concurrency: 8,
    }),
    confirmShade: createCallable(getServices, confirmShade, handleConfirmShade),
    deleteShadeMatch: createCallable(getServices, deleteShadeMatch, handleDeleteShadeMatch),
    closeAbandonedMatchAttempts: onSchedule(
      { schedule: 'every 15 minutes', timeoutSeconds: 540 },
      () => closeAbandonedAttempts(getServices()),
    ),
  };
}
