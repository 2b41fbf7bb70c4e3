import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Hono } from 'hono';
import { MAX_UPLOAD_BYTE_COUNT } from '../../../contracts/media';
import { removeObjects } from '../../../functions/src/services/ObjectStorage';
import { createS3Storage } from '../../../functions/src/services/s3Storage';
import { FaultRegistry } from '../faults';
import { serveOnLoopback } from '../serveOnLoopback';
import { createDiskStorageServer } from './createDiskStorageServer';
import { DEV_STORAGE_CREDENTIALS } from './credentials';
import { DiskBucket } from './DiskBucket';

const BYTES = Buffer.from([0xff, 0xd8, 0xff, 0x00, 0x80, 0xfe]);

const faults = new FaultRegistry();
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'weftline-storage-'));
const directory = path.join(temporaryDirectory, 'bucket');
let server;
let prefix;
let key;

function getDiskSettings() {
  return { bucketUrl: `${server.url}/storage`, ...DEV_STORAGE_CREDENTIALS };
}

const realSettings = {
  bucketUrl: process.env.TEST_S3_BUCKET_URL,
  region: 'us-east-1',
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
};

const targets = [{ name: 'the disk fake', getSettings: getDiskSettings }];
if (Object.values(realSettings).every(Boolean)) {
  targets.push({ name: 'a real S3 server', getSettings: () => realSettings });
}

function putObject(url, body, headers = {}) {
  return fetch(url, { method: 'PUT', body, headers: { 'content-type': 'image/jpeg', ...headers } });
}

beforeAll(async () => {
  const app = new Hono().route('/storage', createDiskStorageServer({ directory, faults }));
  server = await serveOnLoopback(app);
});

beforeEach(() => {
  prefix = `tests/${randomUUID()}/`;
  key = `${prefix}photo.jpg`;
});

afterAll(() => {
  server.close();
  rmSync(temporaryDirectory, { recursive: true });
});

describe.each(targets)('ObjectStorage on $name', ({ getSettings }) => {
  let storage;

  beforeAll(() => {
    storage = createS3Storage(getSettings());
  });

  afterEach(() => removeObjects(storage, prefix));

  it('reads the bytes that were written', async () => {
    await storage.write(key, BYTES, 'image/jpeg');

    expect(await storage.read(key)).toEqual(BYTES);
  });

  it('rejects a read of a missing key with not_found', async () => {
    await expect(storage.read(key)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('reads an object of exactly the size limit', async () => {
    await storage.write(key, Buffer.alloc(MAX_UPLOAD_BYTE_COUNT), 'application/pdf');

    expect((await storage.read(key)).length).toBe(MAX_UPLOAD_BYTE_COUNT);
  });

  it('refuses to read an object above the size limit', async () => {
    await storage.write(key, Buffer.alloc(MAX_UPLOAD_BYTE_COUNT + 1), 'application/pdf');

    await expect(storage.read(key)).rejects.toMatchObject({ code: 'upload_too_large' });
  });

  it('keeps a copy unchanged when its source is overwritten', async () => {
    await storage.write(key, BYTES, 'image/jpeg');
    await storage.copy(key, `${prefix}copy.jpg`);
    await storage.write(key, Buffer.from('replaced'), 'image/jpeg');

    expect(await storage.read(`${prefix}copy.jpg`)).toEqual(BYTES);
  });

  it('rejects a copy of a missing key with not_found', async () => {
    await expect(storage.copy(key, `${prefix}copy.jpg`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('removes an object', async () => {
    await storage.write(key, BYTES, 'image/jpeg');
    await storage.remove(key);

    expect(await storage.listKeys(prefix)).toEqual([]);
  });

  it('accepts the removal of a missing key', async () => {
    await expect(storage.remove(key)).resolves.toBeUndefined();
  });

  it('lists only the keys under the prefix', async () => {
    await storage.write(`${prefix}a/nested/1.jpg`, BYTES, 'image/jpeg');
    await storage.write(`${prefix}ab/2.jpg`, BYTES, 'image/jpeg');

    expect(await storage.listKeys(`${prefix}a/`)).toEqual([`${prefix}a/nested/1.jpg`]);
  });

  it('lists more keys than fit on one page', async () => {
    const keys = ['a', 'b', 'c', 'd', 'e'].map(name => prefix + name);
    for (const pagedKey of keys) {
      await storage.write(pagedKey, BYTES, 'image/jpeg');
    }

    const pagedStorage = createS3Storage({ ...getSettings(), listPageSize: 2 });
    expect(await pagedStorage.listKeys(prefix)).toEqual(keys);
  });

  it('preserves reserved characters in a key', async () => {
    const reservedKey = `${prefix}Zoë's & co+1 <50%>?#.jpg`;
    await storage.write(reservedKey, BYTES, 'image/jpeg');
    await storage.copy(reservedKey, `${reservedKey}2`);

    expect(await storage.listKeys(prefix)).toEqual([reservedKey, `${reservedKey}2`]);
  });

  it('refuses a key with a dot segment', async () => {
    await expect(storage.read(`${prefix}../photo.jpg`)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('rejects a wrong secret with storage_unavailable', async () => {
    const unauthorizedStorage = createS3Storage({ ...getSettings(), secretAccessKey: 'wrong' });

    await expect(unauthorizedStorage.listKeys(prefix)).rejects.toMatchObject({
      code: 'storage_unavailable',
    });
  });

  describe('an upload URL', () => {
    let url;

    beforeEach(async () => {
      url = await storage.createUploadUrl(key, 'image/jpeg', BYTES.length);
    });

    it('stores a body of the signed length and type', async () => {
      await putObject(url, BYTES);

      expect(await storage.read(key)).toEqual(BYTES);
    });

    it('refuses another length', async () => {
      expect((await putObject(url, Buffer.concat([BYTES, BYTES]))).status).toBe(403);
    });

    it('refuses another type', async () => {
      expect((await putObject(url, BYTES, { 'content-type': 'text/html' })).status).toBe(403);
    });

    it('refuses another key', async () => {
      expect((await putObject(url.replace('photo.jpg', 'other.jpg'), BYTES)).status).toBe(403);
    });

    it('refuses a download', async () => {
      expect((await fetch(url)).status).toBe(403);
    });
  });

  describe('a download URL', () => {
    beforeEach(() => storage.write(key, BYTES, 'image/jpeg'));

    it('serves the object with its media type', async () => {
      const response = await fetch(await storage.createDownloadUrl(key, 60));

      expect(response.headers.get('content-type')).toBe('image/jpeg');
      expect(Buffer.from(await response.arrayBuffer())).toEqual(BYTES);
    });

    it('is refused without its signature', async () => {
      const [unsignedUrl] = (await storage.createDownloadUrl(key, 60)).split('?');

      expect((await fetch(unsignedUrl)).status).toBe(403);
    });

    it('is refused after its lifetime', async () => {
      jest.useFakeTimers({ now: Date.now() - 120_000, advanceTimers: true });
      const url = await storage.createDownloadUrl(key, 60).finally(() => jest.useRealTimers());

      expect((await fetch(url)).status).toBe(403);
    });
  });
});

describe('createS3Storage with a failing server', () => {
  const operations = {
    read: storage => storage.read(key),
    write: storage => storage.write(key, BYTES, 'image/jpeg'),
    copy: storage => storage.copy(key, `${key}.copy`),
    remove: storage => storage.remove(key),
    listKeys: storage => storage.listKeys(prefix),
  };

  afterEach(() => faults.list().forEach(fault => faults.remove(fault.id)));

  describe.each(['error', 'nonsense'])('fault %s', mode => {
    it.each(Object.keys(operations))('rejects %s with storage_unavailable', async name => {
      faults.add({ service: 'storage', mode });

      await expect(operations[name](createS3Storage(getDiskSettings()))).rejects.toMatchObject({
        code: 'storage_unavailable',
      });
    });
  });

  it('rejects with storage_unavailable after the timeout', async () => {
    faults.add({ service: 'storage', mode: 'hang' });
    const storage = createS3Storage({ ...getDiskSettings(), timeoutMs: 100 });

    await expect(storage.read(key)).rejects.toMatchObject({ code: 'storage_unavailable' });
  });

  it('retries a write once', async () => {
    faults.add({ service: 'storage', mode: 'error', remainingCount: 1 });
    const storage = createS3Storage(getDiskSettings());
    await storage.write(key, BYTES, 'image/jpeg');

    expect(await storage.read(key)).toEqual(BYTES);
  });
});

describe('the disk fake', () => {
  it('allows a cross-origin upload', async () => {
    const response = await fetch(`${server.url}/storage/${key}`, {
      method: 'OPTIONS',
      headers: { origin: server.url, 'access-control-request-method': 'PUT' },
    });

    expect(response.headers.get('access-control-allow-origin')).toBe('*');
    expect(response.headers.get('access-control-allow-methods')).toContain('PUT');
  });

  it('keeps a key with a dot segment inside its directory', () => {
    new DiskBucket(directory).write('../outside', { mediaType: 'image/jpeg', bytes: BYTES });

    expect(readdirSync(temporaryDirectory)).toEqual(['bucket']);
  });
});
