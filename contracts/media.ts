import { z } from 'zod';
import { defineCallable } from './callable';
import { emptySchema, httpUrlSchema } from './common';
import { defineErrors } from './errors';

export const MAX_UPLOAD_BYTE_COUNT = 10 * 1024 * 1024;

export const MEDIA_TYPES = ['image/jpeg', 'application/pdf'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

/** The only prefix that the app can write to. The server copies an upload out before using it. */
export function getUploadPrefix(userId: string): string {
  return `uploads/${userId}/`;
}

/** Files that belong to one user and are deleted with the account. */
export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

/** Files that belong to a salon and outlive the account of their author. */
export function getSalonPrefix(salonId: string): string {
  return `salons/${salonId}/`;
}

export const mediaErrors = defineErrors({
  upload_too_large: 'That file is larger than 10 MB. Choose a smaller one.',
  upload_empty: 'That file is empty. Choose another one.',
  upload_limit_reached: 'You’ve reached today’s upload limit. Try again tomorrow.',
});

/** No segment is empty or starts with a dot, so a key cannot resolve outside its prefix. */
export const mediaKeySchema = z
  .string()
  .max(200)
  .regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)+$/);

export const DOWNLOAD_URL_LIFETIME_SECONDS = 60 * 60;

export const createUploadUrl = defineCallable({
  name: 'createUploadUrl',
  request: z.object({
    key: mediaKeySchema,
    mediaType: z.enum(MEDIA_TYPES),
    byteCount: z.int().min(1).max(MAX_UPLOAD_BYTE_COUNT),
  }),
  response: z.object({ url: httpUrlSchema }),
});

export const getDownloadUrl = defineCallable({
  name: 'getDownloadUrl',
  request: z.object({ key: mediaKeySchema }),
  response: z.object({ url: httpUrlSchema }),
});

export const removeUpload = defineCallable({
  name: 'removeUpload',
  request: z.object({ key: mediaKeySchema }),
  response: emptySchema,
});
