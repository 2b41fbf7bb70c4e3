import { FirebaseError } from 'firebase/app';
import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';
import type { z } from 'zod';
import type { Callable } from '../../../contracts/callable';
import { SECOND_MS } from '../../../contracts/durations';
import { AppError, commonErrors, errorDetailsSchema } from '../../../contracts/errors';

const CALL_TIMEOUT_MS = 45 * SECOND_MS;

/** Calls a Cloud Function and validates its response. Rejects with an `AppError`. */
export type CallFunction = <Request extends z.ZodType, Response extends z.ZodType>(
  callable: Callable<Request, Response>,
  request: z.input<Request>,
) => Promise<z.output<Response>>;

function toCallError(name: string, error: unknown): AppError {
  const details = errorDetailsSchema.safeParse((error as FunctionsError).details);
  if (details.success) {
    return new AppError(details.data, `${name} failed with ${details.data.code}`);
  }
  const code = error instanceof FirebaseError ? error.code : 'unknown';
  return commonErrors.create('unreachable', `${name} failed with ${code}`, error);
}

export function createCallFunction(functions: Functions, isOnline: () => boolean): CallFunction {
  return async (callable, request) => {
    if (!isOnline()) {
      throw commonErrors.create('offline', `${callable.name} needs a connection`);
    }
    const call = httpsCallable(functions, callable.name, { timeout: CALL_TIMEOUT_MS });
    const { data } = await call(request).catch((error: unknown) => {
      throw toCallError(callable.name, error);
    });
    const response = callable.response.safeParse(data);
    if (!response.success) {
      throw commonErrors.create('unexpected', `${callable.name} returned an invalid response`);
    }
    return response.data;
  };
}
