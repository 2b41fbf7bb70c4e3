import { z } from 'zod';
import { defineCallable } from './callable';
import { emailSchema, emptySchema } from './common';
import { defineErrors } from './errors';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_WRONG_ENTRY_COUNT = 5;

export const authErrors = defineErrors({
  wrong_code: 'Wrong code. Check the latest email and try again.',
  code_expired: 'Code expired. Request a new one.',
  too_many_attempts: 'Too many attempts. Request a new code.',
});

export const requestCode = defineCallable({
  name: 'requestCode',
  request: z.object({ email: emailSchema }),
  response: emptySchema,
});

export const verifyCode = defineCallable({
  name: 'verifyCode',
  request: z.object({ email: emailSchema, code: z.string().length(CODE_LENGTH).regex(/^\d+$/) }),
  response: z.object({ customToken: z.string() }),
});
