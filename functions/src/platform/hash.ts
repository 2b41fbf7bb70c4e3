import { createHmac } from 'node:crypto';

/** Returns a hex HMAC of `parts`, which cannot be reversed by guessing without `key`. */
export function computeKeyedHash(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}
