import type { HonoRequest } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { IDEMPOTENCY_KEY_HEADER } from '../../../contracts/storeApi';

/** The results of one endpoint's writes, by idempotency key. */
export class IdempotencyLog<Result> {
  private readonly entries = new Map<string, { inputJson: string; result: Result }>();

  /** Calls `write` unless the request's key has a result. A `write` that throws leaves none. */
  runOnce(request: HonoRequest, input: unknown, write: () => Result): Result {
    const key = request.header(IDEMPOTENCY_KEY_HEADER);
    if (!key) {
      throw new HTTPException(400, { message: `Header ${IDEMPOTENCY_KEY_HEADER} is required.` });
    }
    const inputJson = JSON.stringify(input);
    const entry = this.entries.get(key) ?? { inputJson, result: write() };
    if (entry.inputJson !== inputJson) {
      throw new HTTPException(409, {
        message: 'The idempotency key was used for another request.',
      });
    }
    this.entries.set(key, entry);
    return entry.result;
  }
}
