import { customAlphabet } from 'nanoid/non-secure';

/** Returns an ID that satisfies `idSchema`. It is predictable, so it must not be used as a secret. */
export const createId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);
