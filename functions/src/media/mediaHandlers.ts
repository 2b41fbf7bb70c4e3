import type { Firestore } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../contracts/durations';
import { commonErrors } from '../../../contracts/errors';
import {
  DOWNLOAD_URL_LIFETIME_SECONDS,
  getSalonPrefix,
  getUploadPrefix,
  getUserPrefix,
  mediaErrors,
  type MediaType,
} from '../../../contracts/media';
import { tryConsumeRateLimit } from '../platform/rateLimit';
import type { ServerServices } from '../services/ServerServices';
import { assertOwnUpload } from './assertOwnUpload';

export const MAX_DAILY_UPLOAD_COUNT = 200;

async function canDownload(firestore: Firestore, userId: string, key: string): Promise<boolean> {
  if (key.startsWith(getUploadPrefix(userId)) || key.startsWith(getUserPrefix(userId))) {
    return true;
  }
  const [, salonId = ''] = key.split('/');
  if (!key.startsWith(getSalonPrefix(salonId))) {
    return false;
  }
  const [user, salon] = await Promise.all([
    firestore.doc(`users/${userId}`).get(),
    firestore.doc(`salons/${salonId}`).get(),
  ]);
  const memberIds: string[] = salon.get('memberIds') ?? [];
  return user.get('proStatus') === 'approved' && memberIds.includes(userId);
}

export async function handleCreateUploadUrl(
  services: ServerServices,
  userId: string,
  { key, mediaType, byteCount }: { key: string; mediaType: MediaType; byteCount: number },
): Promise<{ url: string }> {
  assertOwnUpload(userId, key);
  const isAllowed = await tryConsumeRateLimit(services, {
    action: 'upload',
    subject: userId,
    maxCount: MAX_DAILY_UPLOAD_COUNT,
    windowMs: DAY_MS,
  });
  if (!isAllowed) {
    throw mediaErrors.create('upload_limit_reached', `User ${userId} reached the upload limit`);
  }
  return { url: await services.storage.createUploadUrl(key, mediaType, byteCount) };
}

export async function handleGetDownloadUrl(
  { firestore, storage }: ServerServices,
  userId: string,
  { key }: { key: string },
): Promise<{ url: string }> {
  if (!(await canDownload(firestore, userId, key))) {
    throw commonErrors.create('forbidden', `key is outside the prefixes of user ${userId}`);
  }
  return { url: await storage.createDownloadUrl(key, DOWNLOAD_URL_LIFETIME_SECONDS) };
}

export async function handleRemoveUpload(
  { storage }: ServerServices,
  userId: string,
  { key }: { key: string },
): Promise<Record<string, never>> {
  assertOwnUpload(userId, key);
  await storage.remove(key);
  return {};
}
