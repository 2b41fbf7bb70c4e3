import { z } from 'zod';

/** The part of an `AppError` that is sent from the server to the app. */
export const errorDetailsSchema = z.object({ code: z.string(), userMessage: z.string() });
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** An expected failure. `message` is for logs and `userMessage` is for the screen. */
export class AppError extends Error {
  readonly code: string;
  readonly userMessage: string;
  readonly cause: unknown;

  constructor(details: ErrorDetails, message: string, cause?: unknown) {
    super(message);
    this.name = 'AppError';
    this.code = details.code;
    this.userMessage = details.userMessage;
    this.cause = cause;
  }
}

export interface ErrorSet<Code extends string> {
  create(code: Code, message: string, cause?: unknown): AppError;
  matches(error: unknown, code: Code): boolean;
  userMessages: Record<Code, string>;
}

/** Declares the error codes of one domain, each with the text that users see. */
export function defineErrors<Code extends string>(
  userMessages: Record<Code, string>,
): ErrorSet<Code> {
  return {
    create: (code, message, cause) =>
      new AppError({ code, userMessage: userMessages[code] }, message, cause),
    matches: (error, code) => error instanceof AppError && error.code === code,
    userMessages,
  };
}

export const commonErrors = defineErrors({
  offline: 'You’re offline. Check your connection and try again.',
  unreachable: 'We couldn’t reach Weftline. Try again in a moment.',
  unexpected: 'Something went wrong on our side. Try again in a moment.',
  invalid_request: 'Something in that request isn’t right. Check it and try again.',
  unauthenticated: 'Sign in to continue.',
  pro_access_required: 'This needs Pro Access. Apply from your account.',
  forbidden: 'You don’t have access to this.',
  not_found: 'We couldn’t find that. It may have been removed.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  store_unavailable: 'The store isn’t answering right now. Try again in a moment.',
  storage_unavailable: 'We couldn’t transfer that file. Try again in a moment.',
  email_unavailable: 'We couldn’t send the email. Try again in a moment.',
});

export function getUserMessage(error: unknown): string {
  return error instanceof AppError ? error.userMessage : commonErrors.userMessages.unexpected;
}
