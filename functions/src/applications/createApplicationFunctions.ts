import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { answerInfoRequest, submitApplication } from '../../../contracts/applications';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { handleAnswerInfoRequest, handleSubmitApplication } from './applicantHandlers';
import { applyReview, hasStaffRequest } from './applyReview';
import { retryTasks, runTask } from './runTasks';
import { TASK_COLLECTION } from './tasks';

/** One request holds up to 50 MB of evidence in memory. */
const EVIDENCE_OPTIONS = { concurrency: 2 };

export function createApplicationFunctions(getServices: GetServices): FunctionGroup {
  return {
    submitApplication: createCallable(
      getServices,
      submitApplication,
      handleSubmitApplication,
      EVIDENCE_OPTIONS,
    ),
    answerInfoRequest: createCallable(
      getServices,
      answerInfoRequest,
      handleAnswerInfoRequest,
      EVIDENCE_OPTIONS,
    ),
    applyReview: onDocumentUpdated(
      { document: 'reviewQueue/{applicationId}', retry: true },
      async ({ data, params }) => {
        if (hasStaffRequest(data?.after.data())) {
          await applyReview(getServices(), params.applicationId);
        }
      },
    ),
    runApplicationTask: onDocumentCreated(`${TASK_COLLECTION}/{taskId}`, ({ params }) =>
      runTask(getServices(), params.taskId),
    ),
    retryApplicationTasks: onSchedule({ schedule: 'every 2 minutes', timeoutSeconds: 110 }, () =>
      retryTasks(getServices()),
    ),
  };
}
