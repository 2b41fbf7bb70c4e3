import { stopUpload, uploadFiles } from '@dr.pogodin/react-native-fs';
import { fileUploader, UPLOAD_IDLE_TIMEOUT_MS } from './fileUploader';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stopUpload: jest.fn(), uploadFiles: jest.fn() }));

const file = {
  uri: 'file:///cache/My%20Files/a.pdf',
  name: 'a.pdf',
  mediaType: 'application/pdf',
  byteCount: 200,
};
const STORAGE_UNAVAILABLE = { code: 'storage_unavailable' };

function startUpload() {
  const job = { onProgress: jest.fn() };
  uploadFiles.mockImplementation(options => ({
    jobId: 7,
    promise: new Promise((resolve, reject) => Object.assign(job, { options, resolve, reject })),
  }));
  job.upload = fileUploader.upload('https://storage.test/a', file, job.onProgress);
  return job;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('fileUploader', () => {
  it('sends the bytes at the decoded path as the body of a PUT', () => {
    expect(startUpload().options).toMatchObject({
      toUrl: 'https://storage.test/a',
      method: 'PUT',
      binaryStreamOnly: true,
      headers: { 'Content-Type': 'application/pdf' },
      files: [{ filepath: '/cache/My Files/a.pdf', filetype: 'application/pdf' }],
    });
  });

  it('reports progress as a fraction', () => {
    const job = startUpload();
    job.options.progress({ totalBytesSent: 50 });
    expect(job.onProgress).toHaveBeenCalledWith(0.25);
  });

  it.each([307, undefined])('rejects the status code %s', async statusCode => {
    const job = startUpload();
    job.resolve({ statusCode });
    await expect(job.upload).rejects.toMatchObject(STORAGE_UNAVAILABLE);
  });

  it('rejects when the library fails', async () => {
    const job = startUpload();
    job.reject(new Error('Forbidden'));
    await expect(job.upload).rejects.toMatchObject(STORAGE_UNAVAILABLE);
  });

  it('stops an upload that makes no progress', async () => {
    const job = startUpload();
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS);
    await expect(job.upload).rejects.toMatchObject(STORAGE_UNAVAILABLE);
    expect(stopUpload).toHaveBeenCalledWith(7);
  });

  it('completes a slow upload that keeps making progress', async () => {
    const job = startUpload();
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    job.options.progress({ totalBytesSent: 50 });
    jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
    job.resolve({ statusCode: 200 });
    await expect(job.upload).resolves.toBeUndefined();
  });
});
