import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';
import type { Callable } from '../../../contracts/callable';
import { AppError, commonErrors, type ErrorDetails } from '../../../contracts/errors';
import type { GetServices, ServerServices } from '../services/ServerServices';

type CloudCallable = CallableFunction<unknown, Promise<unknown>>;

/** `caller` is the user ID for a signed-in callable, and the IP address for a public one. */
type Handler<Request extends z.ZodType, Response extends z.ZodType> = (
  services: ServerServices,
  caller: string,
  request: z.output<Request>,
) => Promise<z.input<Response>>;

type CreateCallable = <Request extends z.ZodType, Response extends z.ZodType>(
  getServices: GetServices,
  callable: Callable<Request, Response>,
  handler: Handler<Request, Response>,
  options?: CallableOptions,
) => CloudCallable;

function getUserId(request: CallableRequest): string {
  if (!request.auth) {
    throw commonErrors.create('unauthenticated', 'request.auth is missing');
  }
  return request.auth.uid;
}

/** Google's front end appends the peer's address. The caller controls every earlier entry. */
function getIpAddress({ rawRequest }: CallableRequest): string {
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? rawRequest.socket.remoteAddress ?? 'unknown';
}

function parseRequest<Request extends z.ZodType>(
  schema: Request,
  data: unknown,
): z.output<Request> {
  const result = schema.safeParse(data);
  if (!result.success) {
    const paths = result.error.issues.slice(0, 5).map(issue => issue.path.join('.') || '(root)');
    throw commonErrors.create('invalid_request', `Invalid request fields: ${paths.join(', ')}`);
  }
  return result.data;
}

function defineCallableFactory(getCaller: (request: CallableRequest) => string): CreateCallable {
  return (getServices, callable, handler, options = {}) =>
    onCall(options, async request => {
      try {
        const caller = getCaller(request);
        return await handler(getServices(), caller, parseRequest(callable.request, request.data));
      } catch (error) {
        if (!(error instanceof AppError)) {
          throw error;
        }
        logger.info(`${callable.name} failed with ${error.code}: ${error.message}`);
        const details: ErrorDetails = { code: error.code, userMessage: error.userMessage };
        throw new HttpsError('failed-precondition', error.code, details);
      }
    });
}

/** Builds a callable that validates its request and refuses a caller who is not signed in. */
export const createCallable = defineCallableFactory(getUserId);

/** Builds a callable that validates its request and accepts any caller. */
export const createPublicCallable = defineCallableFactory(getIpAddress);
