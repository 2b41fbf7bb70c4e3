import type { z } from 'zod';

/** One Cloud Function. The server validates the request and the app validates the response. */
export interface Callable<Request extends z.ZodType, Response extends z.ZodType> {
  name: string;
  request: Request;
  response: Response;
}

export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  callable: Callable<Request, Response>,
): Callable<Request, Response> {
  return callable;
}

export const FUNCTIONS_REGION = 'us-central1';
