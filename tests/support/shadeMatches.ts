import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createUploadUrl, getUploadPrefix } from '../../contracts/media';
import { analyzePhoto, getQuotaDate } from '../../contracts/shadeMatches';
import { STATE_DIRECTORY } from '../../dev/backend/paths';
import { firestore } from './backend';
import { callAs } from './callAs';

/** The code of Honey Melt, the default shade of `createHairPhoto`. */
export const HONEY_MELT_CODE = 'B4/27';

/** Returns a JPEG of a demo shade. It is the swatch, which is not one of the shade's references. */
export async function createHairPhoto(imageName = 'honey-melt') {
  const swatch = await readFile(`dev/seed/images/swatches/${imageName}.webp`);
  return sharp(swatch).jpeg({ quality: 95 }).toBuffer();
}

export function createDarkPhoto() {
  return sharp({ create: { width: 300, height: 400, channels: 3, background: '#080706' } })
    .jpeg()
    .toBuffer();
}

/** Uploads `photo` as the app does, and returns the request that analyzes it. */
export async function uploadPhoto(
  user: { id: string },
  photo: Buffer,
  key = `${getUploadPrefix(user.id)}${randomUUID()}.jpg`,
) {
  const mediaType = 'image/jpeg';
  const { url } = await callAs(user, createUploadUrl, { key, mediaType, byteCount: photo.length });
  const body = new Uint8Array(photo);
  await fetch(url, { method: 'PUT', body, headers: { 'content-type': mediaType } });
  return { uploadKey: key, hasConsent: true };
}

/** Analyzes a photo of a demo shade through the callable, and returns the match. */
export async function createMatch(user: { id: string }, imageName?: string) {
  const request = await uploadPhoto(user, await createHairPhoto(imageName));
  const result = await callAs(user, analyzePhoto, request);
  if (result.outcome !== 'match') throw new Error(`analyzePhoto returned ${result.cause}`);
  return result.match;
}

export async function setQuota(
  user: { id: string },
  { used = 0, attemptCount = used, date = getQuotaDate(Date.now()) },
) {
  const quota = { userId: user.id, date, used, attemptCount };
  await firestore.doc(`matchQuotas/${user.id}_${date}`).set(quota);
}

/** Returns the number of matches that count against today's allowance. */
export async function getUsedCount(user: { id: string }) {
  const quota = await firestore.doc(`matchQuotas/${user.id}_${getQuotaDate(Date.now())}`).get();
  return quota.get('used') ?? 0;
}

/** Writes `photo` to a temporary file, and returns it as the phone's photo picker would. */
export async function createPickedPhoto(photo: Buffer) {
  const uri = path.join(STATE_DIRECTORY, `${randomUUID()}.jpg`);
  await writeFile(uri, photo);
  return { uri, name: 'Photo.jpg', mediaType: 'image/jpeg', byteCount: photo.length };
}
