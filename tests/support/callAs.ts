import type { z } from 'zod';
import type { Callable } from '../../contracts/callable';
import { AppError } from '../../contracts/errors';
import { functionsUrl } from '../../dev/environment';

/** The Functions emulator accepts unsigned tokens. */
function createIdToken(userId: string) {
  const parts = [{ alg: 'none', typ: 'JWT' }, { sub: userId }];
  return `${parts.map(part => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;
}

/** Calls the emulated function over HTTP as `user`, or as a guest when `user` is `null`. */
export async function callAs<Request extends z.ZodType, Response extends z.ZodType>(
  user: { id: string } | null,
  callable: Callable<Request, Response>,
  request: z.input<Request>,
): Promise<z.output<Response>> {
  const response = await fetch(`${functionsUrl}/${callable.name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      connection: 'close',
      ...(user && { authorization: `Bearer ${createIdToken(user.id)}` }),
    },
    body: JSON.stringify({ data: request }),
  });
  const { result, error } = await response.json();
  if (error) {
    throw new AppError(error.details ?? { code: error.status, userMessage: '' }, error.message);
  }
  return callable.response.parse(result);
}
