import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: tagName => tagName === 'Contents',
});

const xmlSchema = z.string().transform((xml): unknown => xmlParser.parse(xml));

/** With `encoding-type=url`, S3 encodes a space as `+`. */
const encodedKeySchema = z.string().transform(key => decodeURIComponent(key.replaceAll('+', ' ')));

const objectListSchema = z
  .object({
    Contents: z.array(z.object({ Key: encodedKeySchema })).default([]),
    IsTruncated: z.stringbool(),
    NextContinuationToken: z.string().optional(),
  })
  .refine(list => !list.IsTruncated || Boolean(list.NextContinuationToken));

export const listReplySchema = xmlSchema.pipe(z.object({ ListBucketResult: objectListSchema }));

/** S3 can answer a failed copy with status 200 and an `Error` body. */
export const copyReplySchema = xmlSchema.pipe(
  z.object({ CopyObjectResult: z.object({ ETag: z.string() }) }),
);

/** A missing bucket also has status 404, and must not be mistaken for a missing object. */
export const missingKeyReplySchema = xmlSchema.pipe(
  z.object({ Error: z.object({ Code: z.literal('NoSuchKey') }) }),
);

export const writeHeadersSchema = z.object({ etag: z.string() });

export const readHeadersSchema = writeHeadersSchema.extend({ 'content-length': z.coerce.number() });

export const removeStatusSchema = z.literal(204);
