import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { catalogManifestSchema, shadeDocumentSchema } from '../../../contracts/catalog';
import { MINUTE_MS } from '../../../contracts/durations';
import { AppError } from '../../../contracts/errors';
import { describeRequestError } from '../services/describeRequestError';
import type { ServerServices } from '../services/ServerServices';
import type { ShadeAnalyzer } from '../services/ShadeAnalyzer';
import { SHADE_PROFILE_VERSION, type ShadeProfile } from './analysis/shadeProfile';
import { downloadReference } from './downloadReference';
import { measuredShadeSchema, PROFILE_MANIFEST_PATH, type MeasuredShade } from './referenceShades';

/** Also the number of concurrent downloads, because each shade downloads one photo at a time. */
const BATCH_SIZE = 8;
/** No batch starts after this duration. The next sync measures the remaining shades. */
const MAX_SYNC_DURATION_MS = 4 * MINUTE_MS;
const INCOMPLETE_PREFIX = 'incomplete:';

/** Resolves to `null` when the photo cannot be downloaded or decoded. */
type MeasureUrl = (url: string) => Promise<ShadeProfile | null>;

interface ProfileChange {
  shadeId: string;
  /** `null` removes the document. */
  update: { document: MeasuredShade; revision: string } | null;
}

function formatRevision(contentHash: string): string {
  return `${SHADE_PROFILE_VERSION}:${contentHash}`;
}

/** The returned function measures each URL once, however many shades list it. */
function createUrlMeasurer(shadeAnalyzer: ShadeAnalyzer): MeasureUrl {
  const profilesByUrl = new Map<string, Promise<ShadeProfile | null>>();

  async function measureUrl(url: string): Promise<ShadeProfile | null> {
    try {
      return await shadeAnalyzer.measureReference(await downloadReference(url));
    } catch (error) {
      const reason = error instanceof AppError ? error.message : describeRequestError(error);
      logger.warn(`Skipped reference photo ${new URL(url).pathname}: ${reason}`);
      return null;
    }
  }

  return url => {
    const profile = profilesByUrl.get(url) ?? measureUrl(url);
    profilesByUrl.set(url, profile);
    return profile;
  };
}

async function measureShade(
  firestore: Firestore,
  measureUrl: MeasureUrl,
  shadeId: string,
): Promise<ProfileChange> {
  const [shadeSnapshot, profileSnapshot] = await Promise.all([
    firestore.doc(`shades/${shadeId}`).get(),
    firestore.doc(`shadeProfiles/${shadeId}`).get(),
  ]);
  if (!shadeSnapshot.exists) {
    return { shadeId, update: null };
  }
  const shade = shadeDocumentSchema.parse(shadeSnapshot.data());
  const urls = shade.referencePhotoUrls.length > 0 ? shade.referencePhotoUrls : [shade.swatchUrl];
  const storedShade = measuredShadeSchema.safeParse(profileSnapshot.data()).data;

  const references: MeasuredShade['references'] = [];
  for (const url of urls) {
    const storedReference = storedShade?.references.find(reference => reference.url === url);
    const profile = storedReference?.profile ?? (await measureUrl(url));
    if (profile) {
      references.push({ url, profile });
    }
  }

  // An incomplete revision never equals the expected one, so the next sync retries the shade.
  const prefix = references.length < urls.length ? `${INCOMPLETE_PREFIX}${references.length}:` : '';
  const revision = prefix + formatRevision(shade.contentHash);
  const document = { code: shade.code, name: shade.name, references };
  return { shadeId, update: { document, revision } };
}

async function writeProfiles(firestore: Firestore, changes: ProfileChange[]): Promise<void> {
  const batch = firestore.batch();
  const revisions: Record<string, string | FieldValue> = {};
  for (const { shadeId, update } of changes) {
    const reference = firestore.doc(`shadeProfiles/${shadeId}`);
    if (update) {
      batch.set(reference, update.document);
    } else {
      batch.delete(reference);
    }
    revisions[shadeId] = update?.revision ?? FieldValue.delete();
  }
  await batch.set(firestore.doc(PROFILE_MANIFEST_PATH), { revisions }, { merge: true }).commit();
}

/** Removed shades come first and retries last, so that failing URLs cannot delay other work. */
async function listOutdatedShadeIds(firestore: Firestore): Promise<string[]> {
  const [catalogManifest, profileManifest] = await Promise.all([
    firestore.doc('catalog/meta').get(),
    firestore.doc(PROFILE_MANIFEST_PATH).get(),
  ]);
  const contentHashes = catalogManifestSchema.parse(catalogManifest.data() ?? {}).shades;
  const revisions: Record<string, string> = profileManifest.get('revisions') ?? {};
  const removedIds = Object.keys(revisions).filter(shadeId => !(shadeId in contentHashes));
  const changedIds = Object.entries(contentHashes)
    .filter(([shadeId, contentHash]) => revisions[shadeId] !== formatRevision(contentHash))
    .map(([shadeId]) => shadeId);
  const isRetry = (shadeId: string): boolean =>
    revisions[shadeId]?.startsWith(INCOMPLETE_PREFIX) ?? false;
  return [...removedIds, ...changedIds.filter(id => !isRetry(id)), ...changedIds.filter(isRetry)];
}

/** Updates `shadeProfiles` from the cached catalog, measuring only photos that have no profile. */
export async function syncShadeProfiles({
  firestore,
  shadeAnalyzer,
}: ServerServices): Promise<void> {
  const deadline = Date.now() + MAX_SYNC_DURATION_MS;
  const shadeIds = await listOutdatedShadeIds(firestore);
  const measureUrl = createUrlMeasurer(shadeAnalyzer);
  for (let start = 0; start < shadeIds.length && Date.now() < deadline; start += BATCH_SIZE) {
    const batchIds = shadeIds.slice(start, start + BATCH_SIZE);
    const changes = await Promise.all(batchIds.map(id => measureShade(firestore, measureUrl, id)));
    await writeProfiles(firestore, changes);
  }
}
