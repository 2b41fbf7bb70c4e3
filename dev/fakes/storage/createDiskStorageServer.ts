import { createHash } from 'node:crypto';
import escapeXml from 'escape-html';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { injectFaults, type FaultRegistry } from '../faults';
import { DiskBucket } from './DiskBucket';
import { isRequestAuthorized } from './isRequestAuthorized';

function createXmlResponse(xml: string, status = 200): Response {
  return new Response(xml, { status, headers: { 'content-type': 'application/xml' } });
}

function createErrorResponse(code: string, status: number): Response {
  return createXmlResponse(`<Error><Code>${code}</Code></Error>`, status);
}

function computeEtag(bytes: Buffer): string {
  return `"${createHash('md5').update(bytes).digest('hex')}"`;
}

/** Always applies `encoding-type=url`. The continuation token is the next page's first key. */
function listObjects(bucket: DiskBucket, query: Record<string, string>): Response {
  const { prefix = '', 'continuation-token': continuationToken = '' } = query;
  const pageSize = Number(query['max-keys'] ?? 1000);
  const keys = bucket.listKeys().filter(key => key.startsWith(prefix) && key >= continuationToken);
  const nextKey = keys[pageSize];
  const elements = [
    `<IsTruncated>${nextKey !== undefined}</IsTruncated>`,
    nextKey ? `<NextContinuationToken>${escapeXml(nextKey)}</NextContinuationToken>` : '',
    ...keys
      .slice(0, pageSize)
      .map(key => `<Contents><Key>${encodeURIComponent(key)}</Key></Contents>`),
  ];
  return createXmlResponse(`<ListBucketResult>${elements.join('')}</ListBucketResult>`);
}

function getObject(bucket: DiskBucket, key: string): Response {
  const object = bucket.read(key);
  if (!object) {
    return createErrorResponse('NoSuchKey', 404);
  }
  const headers = {
    'content-type': object.mediaType,
    'content-length': String(object.bytes.length),
    etag: computeEtag(object.bytes),
  };
  return new Response(new Uint8Array(object.bytes), { headers });
}

/** `copySource` is `/{bucket}/{URL-encoded key}`. */
function copyObject(bucket: DiskBucket, copySource: string, destinationKey: string): Response {
  const object = bucket.read(decodeURIComponent(copySource.replace(/^\/[^/]+\//, '')));
  if (!object) {
    return createErrorResponse('NoSuchKey', 404);
  }
  bucket.write(destinationKey, object);
  const etag = computeEtag(object.bytes);
  return createXmlResponse(`<CopyObjectResult><ETag>${etag}</ETag></CopyObjectResult>`);
}

/** Serves the part of S3 that `createS3Storage` uses. Its mount path is the bucket name. */
export function createDiskStorageServer(options: {
  directory: string;
  faults: FaultRegistry;
}): Hono {
  const bucket = new DiskBucket(options.directory);
  const app = new Hono();

  app.use(cors({ allowMethods: ['GET', 'PUT'] }));
  app.use(injectFaults(options.faults, 'storage'));
  app.use(async (context, next) =>
    (await isRequestAuthorized(context.req)) ? next() : createErrorResponse('AccessDenied', 403),
  );

  app.get('/', ({ req }) => listObjects(bucket, req.query()));

  app.get('/:key{.+}', ({ req }) => getObject(bucket, req.param('key')));

  app.put('/:key{.+}', async ({ req }) => {
    const copySource = req.header('x-amz-copy-source');
    if (copySource) {
      return copyObject(bucket, copySource, req.param('key'));
    }
    const bytes = Buffer.from(await req.arrayBuffer());
    const mediaType = req.header('content-type') ?? 'application/octet-stream';
    bucket.write(req.param('key'), { mediaType, bytes });
    return new Response(null, { headers: { etag: computeEtag(bytes) } });
  });

  app.delete('/:key{.+}', context => {
    bucket.remove(context.req.param('key'));
    return context.body(null, 204);
  });

  return app;
}
