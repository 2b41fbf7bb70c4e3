import { AwsV4Signer } from 'aws4fetch';
import { addSeconds, isFuture, parseISO } from 'date-fns';
import type { HonoRequest } from 'hono';
import { DEV_STORAGE_CREDENTIALS } from './credentials';

/** Checks the expiry and the query signature, which covers the method, URL and signed headers. */
export async function isRequestAuthorized(request: HonoRequest): Promise<boolean> {
  const url = new URL(request.url);
  const signature = url.searchParams.get('X-Amz-Signature');
  const datetime = url.searchParams.get('X-Amz-Date') ?? '';
  const lifetimeSeconds = Number(url.searchParams.get('X-Amz-Expires'));
  if (!isFuture(addSeconds(parseISO(datetime), lifetimeSeconds))) {
    return false;
  }

  // S3 requires a signature on every x-amz header. Otherwise an upload URL could copy any object.
  const signedHeaderNames = url.searchParams.get('X-Amz-SignedHeaders')?.split(';') ?? [];
  const headers = Object.entries(request.header()).filter(
    ([name]) => signedHeaderNames.includes(name) || name.startsWith('x-amz-'),
  );
  url.searchParams.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    ...DEV_STORAGE_CREDENTIALS,
    service: 's3',
    method: request.method,
    url: url.href,
    headers,
    datetime,
    signQuery: true,
    allHeaders: true,
  });
  return (await signer.signature()) === signature;
}
