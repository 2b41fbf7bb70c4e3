import { AwsV4Signer } from 'aws4fetch';
import ky, { HTTPError } from 'ky';
import { AppError, commonErrors } from '../../../contracts/errors';
import { MAX_UPLOAD_BYTE_COUNT, mediaErrors } from '../../../contracts/media';
import { bindBodyToSignal } from './bindBodyToSignal';
import { describeRequestError } from './describeRequestError';
import type { ObjectStorage } from './ObjectStorage';
import {
  copyReplySchema,
  listReplySchema,
  missingKeyReplySchema,
  readHeadersSchema,
  removeStatusSchema,
  writeHeadersSchema,
} from './s3Replies';

const UPLOAD_URL_LIFETIME_SECONDS = 15 * 60;
const REQUEST_URL_LIFETIME_SECONDS = 5 * 60;

export interface S3Settings {
  /** Path style: `https://{host}/{bucket}`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Applies to each request, including its retry and its response body. */
  timeoutMs?: number;
  listPageSize?: number;
}

interface S3Request {
  method: 'GET' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: BodyInit;
}

/** URL parsing resolves dot segments, so a key that contains one would address another object. */
function encodeKey(key: string): string {
  const segments = key.split('/');
  if (segments.some(segment => ['', '.', '..'].includes(segment))) {
    throw commonErrors.create('invalid_request', 'key has an empty or dot segment');
  }
  return segments.map(encodeURIComponent).join('/');
}

async function isMissingKeyError(error: unknown): Promise<boolean> {
  if (!(error instanceof HTTPError) || error.response.status !== 404) {
    return false;
  }
  return error.response
    .text()
    .then(body => missingKeyReplySchema.safeParse(body).success)
    .catch(() => false);
}

async function readObjectBody(response: Response): Promise<Buffer> {
  const byteCount = readHeadersSchema.parse(Object.fromEntries(response.headers))['content-length'];
  if (byteCount > MAX_UPLOAD_BYTE_COUNT) {
    await response.body?.cancel();
    const message = `Object size ${byteCount} exceeds ${MAX_UPLOAD_BYTE_COUNT} bytes`;
    throw mediaErrors.create('upload_too_large', message);
  }
  return Buffer.from(await response.arrayBuffer());
}

export function createS3Storage(settings: S3Settings): ObjectStorage {
  const {
    region,
    accessKeyId,
    secretAccessKey,
    timeoutMs = 10_000,
    listPageSize = 1000,
  } = settings;
  const bucketUrl = settings.bucketUrl.replace(/\/$/, '');
  const bucketPath = new URL(bucketUrl).pathname;
  if (bucketPath === '/') {
    throw new Error('bucketUrl must be path style: https://{host}/{bucket}');
  }

  function getObjectUrl(key: string): string {
    return `${bucketUrl}/${encodeKey(key)}`;
  }

  async function signUrl(request: S3Request, lifetimeSeconds: number): Promise<string> {
    const url = new URL(request.url);
    url.searchParams.set('X-Amz-Expires', String(lifetimeSeconds));
    const signer = new AwsV4Signer({
      method: request.method,
      url: url.href,
      headers: request.headers,
      service: 's3',
      region,
      accessKeyId,
      secretAccessKey,
      signQuery: true,
      allHeaders: true,
    });
    return (await signer.sign()).url.href;
  }

  async function sendRequest<Result>(
    request: S3Request,
    parseResponse: (response: Response) => Result | Promise<Result>,
  ): Promise<Result> {
    const { method, headers, body } = request;
    const url = await signUrl(request, REQUEST_URL_LIFETIME_SECONDS);
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const retry = { limit: 1, maxRetryAfter: 1000 };
      const response = await ky(url, { method, headers, body, signal, retry, timeout: false });
      return await parseResponse(bindBodyToSignal(response, signal));
    } catch (error) {
      if (error instanceof AppError) {
        throw error;
      }
      if (await isMissingKeyError(error)) {
        throw commonErrors.create('not_found', `S3 ${method} failed: NoSuchKey`);
      }
      const reason = signal.aborted ? `timeout after ${timeoutMs} ms` : describeRequestError(error);
      throw commonErrors.create('storage_unavailable', `S3 ${method} failed: ${reason}`);
    }
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys: string[] = [];
    const query = new URLSearchParams({
      'list-type': '2',
      'encoding-type': 'url',
      'max-keys': String(listPageSize),
      prefix,
    });
    while (true) {
      const { ListBucketResult: page } = await sendRequest(
        { method: 'GET', url: `${bucketUrl}?${query}` },
        async response => listReplySchema.parse(await response.text()),
      );
      keys.push(...page.Contents.map(object => object.Key));
      if (!page.IsTruncated || !page.NextContinuationToken) {
        return keys;
      }
      query.set('continuation-token', page.NextContinuationToken);
    }
  }

  return {
    async createUploadUrl(key, mediaType, byteCount) {
      const headers = { 'content-type': mediaType, 'content-length': String(byteCount) };
      const url = getObjectUrl(key);
      return signUrl({ method: 'PUT', url, headers }, UPLOAD_URL_LIFETIME_SECONDS);
    },

    async createDownloadUrl(key, lifetimeSeconds) {
      return signUrl({ method: 'GET', url: getObjectUrl(key) }, lifetimeSeconds);
    },

    async read(key) {
      return sendRequest({ method: 'GET', url: getObjectUrl(key) }, readObjectBody);
    },

    async write(key, bytes, mediaType) {
      const headers = { 'content-type': mediaType };
      await sendRequest(
        { method: 'PUT', url: getObjectUrl(key), headers, body: new Uint8Array(bytes) },
        response => writeHeadersSchema.parse(Object.fromEntries(response.headers)),
      );
    },

    async copy(sourceKey, destinationKey) {
      const headers = { 'x-amz-copy-source': `${bucketPath}/${encodeKey(sourceKey)}` };
      await sendRequest(
        { method: 'PUT', url: getObjectUrl(destinationKey), headers },
        async response => copyReplySchema.parse(await response.text()),
      ).catch(async (error: unknown) => {
        // Servers disagree on the error for a missing source: SeaweedFS answers 400, not 404.
        const hasSource = (await listKeys(sourceKey)).includes(sourceKey);
        throw hasSource ? error : commonErrors.create('not_found', 'sourceKey does not exist');
      });
    },

    async remove(key) {
      await sendRequest({ method: 'DELETE', url: getObjectUrl(key) }, response =>
        removeStatusSchema.parse(response.status),
      );
    },

    listKeys,
  };
}
