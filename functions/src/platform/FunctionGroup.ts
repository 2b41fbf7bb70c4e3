import type { CloudFunction, CloudEvent } from 'firebase-functions';
import type { HttpsFunction } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

/** Cloud Functions by deployed name. */
export type FunctionGroup = Record<
  string,
  HttpsFunction | ScheduleFunction | CloudFunction<CloudEvent<unknown>>
>;
