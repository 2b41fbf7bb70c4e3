import { MAX_UPLOAD_BYTE_COUNT } from '../../../contracts/media';
import { createMediaStore } from './mediaStore';

const KEY = 'uploads/user1/photo.jpg';
const SIGNED_URL = 'https://storage.test/signed';
const FILE = { uri: 'file:///photo.jpg', name: 'photo.jpg', mediaType: 'image/jpeg', byteCount: 5 };

let callFunction;
let upload;
let mediaStore;

beforeEach(() => {
  callFunction = jest.fn().mockResolvedValue({ url: SIGNED_URL });
  upload = jest.fn();
  mediaStore = createMediaStore(callFunction, { upload });
});

it('requests a URL for the type and size of the file', async () => {
  await mediaStore.put(KEY, FILE, jest.fn());

  expect(callFunction).toHaveBeenCalledWith(expect.objectContaining({ name: 'createUploadUrl' }), {
    key: KEY,
    mediaType: 'image/jpeg',
    byteCount: 5,
  });
});

it('uploads the file to the signed URL with the progress listener', async () => {
  const onProgress = jest.fn();
  await mediaStore.put(KEY, FILE, onProgress);

  expect(upload).toHaveBeenCalledWith(SIGNED_URL, FILE, onProgress);
});

it.each([
  [0, 'upload_empty'],
  [MAX_UPLOAD_BYTE_COUNT + 1, 'upload_too_large'],
])('refuses %i bytes with %s before any request', async (byteCount, code) => {
  await expect(mediaStore.put(KEY, { ...FILE, byteCount }, jest.fn())).rejects.toMatchObject({
    code,
  });
  expect(callFunction).not.toHaveBeenCalled();
});
