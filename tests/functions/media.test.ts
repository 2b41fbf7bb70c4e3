import { randomUUID } from 'node:crypto';
import {
  handleCreateUploadUrl,
  handleGetDownloadUrl,
  handleRemoveUpload,
  MAX_DAILY_UPLOAD_COUNT,
} from '../../functions/src/media/mediaHandlers';
import { services } from '../support/server';

const BYTES = Buffer.from('photo');
const FORBIDDEN = { code: 'forbidden' };

let userId;
let uploadKey;

function requestUploadUrl(key) {
  const request = { key, mediaType: 'image/jpeg', byteCount: BYTES.length };
  return handleCreateUploadUrl(services, userId, request);
}

async function downloadAfterWrite(key) {
  await services.storage.write(key, BYTES, 'image/jpeg');
  const { url } = await handleGetDownloadUrl(services, userId, { key });
  return (await fetch(url)).text();
}

async function createSalonKey({ proStatus, memberIds }) {
  await services.firestore.doc(`users/${userId}`).set({ proStatus });
  const salon = await services.firestore.collection('salons').add({ memberIds });
  return `salons/${salon.id}/photo.jpg`;
}

beforeEach(() => {
  userId = randomUUID();
  uploadKey = `uploads/${userId}/photo.jpg`;
});

describe('createUploadUrl', () => {
  it('returns a URL that stores the file', async () => {
    const { url } = await requestUploadUrl(uploadKey);
    await fetch(url, { method: 'PUT', body: BYTES, headers: { 'content-type': 'image/jpeg' } });

    expect(await services.storage.read(uploadKey)).toEqual(BYTES);
  });

  it('refuses another user’s prefix that starts with the caller’s ID', async () => {
    await expect(requestUploadUrl(`uploads/${userId}2/photo.jpg`)).rejects.toMatchObject(FORBIDDEN);
  });

  it('refuses the caller’s permanent prefix', async () => {
    await expect(requestUploadUrl(`users/${userId}/photo.jpg`)).rejects.toMatchObject(FORBIDDEN);
  });

  it('refuses an upload above the daily limit', async () => {
    for (let index = 0; index < MAX_DAILY_UPLOAD_COUNT; index++) {
      await requestUploadUrl(uploadKey);
    }

    await expect(requestUploadUrl(uploadKey)).rejects.toMatchObject({
      code: 'upload_limit_reached',
    });
  });
});

describe('getDownloadUrl', () => {
  it.each(['uploads', 'users'])('serves the caller’s file under %s/', async root => {
    expect(await downloadAfterWrite(`${root}/${userId}/photo.jpg`)).toBe('photo');
  });

  it.each(['uploads', 'users', 'salons'])('refuses an unknown owner under %s/', async root => {
    await expect(downloadAfterWrite(`${root}/${userId}2/photo.jpg`)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  it('serves a salon’s file to an approved member', async () => {
    const key = await createSalonKey({ proStatus: 'approved', memberIds: [userId] });

    expect(await downloadAfterWrite(key)).toBe('photo');
  });

  it('refuses a salon’s file to a member who is not approved', async () => {
    const key = await createSalonKey({ proStatus: 'rejected', memberIds: [userId] });

    await expect(downloadAfterWrite(key)).rejects.toMatchObject(FORBIDDEN);
  });

  it('refuses a salon’s file to an approved user who is not a member', async () => {
    const key = await createSalonKey({ proStatus: 'approved', memberIds: [randomUUID()] });

    await expect(downloadAfterWrite(key)).rejects.toMatchObject(FORBIDDEN);
  });
});

describe('removeUpload', () => {
  it('removes the caller’s upload', async () => {
    await services.storage.write(uploadKey, BYTES, 'image/jpeg');
    await handleRemoveUpload(services, userId, { key: uploadKey });

    expect(await services.storage.listKeys(uploadKey)).toEqual([]);
  });

  it('refuses the caller’s permanent file', async () => {
    const key = `users/${userId}/evidence.pdf`;

    await expect(handleRemoveUpload(services, userId, { key })).rejects.toMatchObject(FORBIDDEN);
  });
});
