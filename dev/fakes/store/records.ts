import { randomInt } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';

export const STORE_CURRENCY = 'USD';

/** Returns a decimal ID above 2^53, which breaks any code that treats an ID as a number. */
export function createStoreId(): string {
  return `${Date.now()}${randomInt(1e8, 1e9)}`;
}

/** Answers 404 when `records` has no `id`. */
export function getRecord<Value>(records: Map<string, Value>, id: string, kind: string): Value {
  const record = records.get(id);
  if (record === undefined) {
    throw new HTTPException(404, { message: `No ${kind} has ID ${id}.` });
  }
  return record;
}
