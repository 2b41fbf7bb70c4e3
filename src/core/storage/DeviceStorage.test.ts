import { z } from 'zod';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { DeviceStorage } from './DeviceStorage';

const NOTE = { name: 'note', formatVersion: 1, schema: z.string() };
const KEPT_NOTE = { ...NOTE, isKeptAfterSignOut: true };
const LONG_TEXT = '💇'.repeat(500_000);

function createStorage() {
  const keyValues = createMemoryStorage();
  return { keyValues, storage: new DeviceStorage(keyValues, 'first') };
}

test('a large value is stored in parts under 1 MB', async () => {
  const { keyValues, storage } = createStorage();

  await storage.write(NOTE, '″'.repeat(1_000_000));

  const byteCounts = [...keyValues.entries.values()].map(text => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('a large value survives storage as UTF-8', async () => {
  const { keyValues, storage } = createStorage();
  await storage.write(NOTE, LONG_TEXT);

  keyValues.entries.forEach((text, key) =>
    keyValues.entries.set(key, Buffer.from(text).toString()),
  );

  expect((await storage.read(NOTE)) === LONG_TEXT).toBe(true);
});

test('a shorter value leaves nothing of the longer one', async () => {
  const { keyValues, storage } = createStorage();
  await storage.write(NOTE, LONG_TEXT);

  await storage.write(NOTE, 'short');

  expect([...keyValues.entries.values()].some(text => text.includes('💇'))).toBe(false);
});

test('the last of several unawaited writes wins', async () => {
  const { storage } = createStorage();

  ['first', 'second', 'third'].forEach(text => storage.write(NOTE, text));

  expect(await storage.read(NOTE)).toBe('third');
});

test.each(['{broken', '42', 'null'])('a value corrupted to %s reads as missing', async text => {
  const { keyValues, storage } = createStorage();
  await storage.write(NOTE, 'text');

  keyValues.entries.forEach((_text, key) => keyValues.entries.set(key, text));

  expect(await storage.read(NOTE)).toBeNull();
});

test('another namespace does not see the value', async () => {
  const { keyValues, storage } = createStorage();
  await storage.write(NOTE, 'text');

  expect(await new DeviceStorage(keyValues, 'second').read(NOTE)).toBeNull();
});

test('closing erases all but the values kept after sign-out', async () => {
  const { storage } = createStorage();
  await storage.write(NOTE, 'prices');
  await storage.write(KEPT_NOTE, 'bag');

  await storage.close();

  expect([await storage.read(NOTE), await storage.read(KEPT_NOTE)]).toEqual([null, 'bag']);
});

test('a write after closing is dropped', async () => {
  const { keyValues, storage } = createStorage();
  await storage.close();

  await storage.write(NOTE, 'late response');

  expect(keyValues.entries.size).toBe(0);
});
