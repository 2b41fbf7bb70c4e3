import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DAY_MS, HOUR_MS } from '../../contracts/durations';
import { getUploadPrefix, getUserPrefix } from '../../contracts/media';
import {
  analyzePhoto,
  confirmShade,
  deleteShadeMatch,
  getQuotaDate,
} from '../../contracts/shadeMatches';
import {
  ANALYSIS_TIMEOUT_MS,
  handleAnalyzePhoto,
} from '../../functions/src/matching/handleAnalyzePhoto';
import { closeAbandonedAttempts } from '../../functions/src/matching/matchAttempts';
import {
  handleConfirmShade,
  handleDeleteShadeMatch,
} from '../../functions/src/matching/matchHandlers';
import { MAX_UNMATCHED_ATTEMPT_COUNT } from '../../functions/src/matching/matchQuota';
import { addFault, firestore, listUserDocuments, waitUntil } from '../support/backend';
import { callAs } from '../support/callAs';
import { BLONDE, renderFabric } from '../support/hairImages';
import { services } from '../support/server';
import {
  createDarkPhoto,
  createHairPhoto,
  createMatch,
  getUsedCount,
  HONEY_MELT_CODE,
  setQuota,
} from '../support/shadeMatches';

let user;
let hairPhoto;

beforeAll(async () => {
  hairPhoto = await createHairPhoto();
});
beforeEach(() => {
  user = { id: randomUUID() };
});
afterEach(() => jest.restoreAllMocks());

async function storeUpload(photo = hairPhoto, key = `${randomUUID()}.jpg`) {
  const uploadKey = getUploadPrefix(user.id) + key;
  await services.storage.write(uploadKey, photo, 'image/jpeg');
  return { uploadKey, hasConsent: true };
}

async function analyzeUpload(photo = hairPhoto, overrides = {}) {
  return handleAnalyzePhoto({ ...services, ...overrides }, user.id, await storeUpload(photo));
}

async function listStoredKeys() {
  const prefixes = [getUploadPrefix(user.id), getUserPrefix(user.id)];
  return (await Promise.all(prefixes.map(prefix => services.storage.listKeys(prefix)))).flat();
}

async function expectNothingCountedOrKept() {
  expect(await getUsedCount(user)).toBe(0);
  expect(await listUserDocuments('shadeMatches', user.id)).toEqual([]);
  expect(await listStoredKeys()).toEqual([]);
}

describe('a match', () => {
  it('suggests the shade in the photo first', async () => {
    const match = await createMatch(user);

    expect(match.suggestions).toHaveLength(3);
    expect(match.suggestions[0].shadeCode).toBe(HONEY_MELT_CODE);
  });

  it('keeps one photo, under the prefix of the user', async () => {
    const { match } = await analyzeUpload();

    expect(match.photoKey.startsWith(getUserPrefix(user.id))).toBe(true);
    expect(await listStoredKeys()).toEqual([match.photoKey]);
  });

  it('keeps the photo without metadata and at most 1600 px long', async () => {
    const photo = await sharp(hairPhoto)
      .resize(1600, 2000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
      .toBuffer();
    const { match } = await analyzeUpload(photo);

    const { exif, height } = await sharp(await services.storage.read(match.photoKey)).metadata();
    expect({ exif, height }).toEqual({ exif: undefined, height: 1600 });
  });
});

describe('a request is refused when it', () => {
  it('comes from a guest', async () => {
    await expect(callAs(null, analyzePhoto, await storeUpload())).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('has no consent', async () => {
    const request = { ...(await storeUpload()), hasConsent: false };

    await expect(callAs(user, analyzePhoto, request)).rejects.toMatchObject({
      code: 'consent_required',
    });
  });

  it('names the upload of another user, which is left in place', async () => {
    const request = await storeUpload();

    await expect(callAs({ id: randomUUID() }, analyzePhoto, request)).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(await listStoredKeys()).toEqual([request.uploadKey]);
  });
});

describe('the allowance', () => {
  it('gives 10 matches to 12 concurrent requests', async () => {
    const requests = await Promise.all(Array.from({ length: 12 }, () => storeUpload()));
    // An immediate analysis makes the requests reach the quota together.
    const suggestions = [{ shadeCode: HONEY_MELT_CODE, confidence: 0.8 }];
    const shadeAnalyzer = {
      preparePhoto: async bytes => bytes,
      analyzePhoto: async () => ({ outcome: 'match', suggestions }),
    };

    const results = await Promise.allSettled(
      requests.map(request => handleAnalyzePhoto({ ...services, shadeAnalyzer }, user.id, request)),
    );

    const errorCodes = results.flatMap(result => result.reason?.code ?? []);
    expect(errorCodes).toEqual(['match_allowance_reached', 'match_allowance_reached']);
    expect(await listUserDocuments('shadeMatches', user.id)).toHaveLength(10);
    expect(await listStoredKeys()).toHaveLength(10);
  });

  it('ignores the matches of the previous UTC day', async () => {
    await setQuota(user, { used: 10, date: getQuotaDate(Date.now() - DAY_MS) });

    await analyzeUpload();

    expect(await getUsedCount(user)).toBe(1);
  });

  it('returns the same match to a retry, even of the last allowed request', async () => {
    await setQuota(user, { used: 9 });
    const first = await callAs(user, analyzePhoto, await storeUpload(hairPhoto, 'retried.jpg'));

    const retry = await callAs(user, analyzePhoto, await storeUpload(hairPhoto, 'retried.jpg'));

    expect(retry).toEqual(first);
    expect(await getUsedCount(user)).toBe(10);
  });

  it('counts concurrent duplicates once', async () => {
    const request = await storeUpload();

    const [first, second] = await Promise.all([
      handleAnalyzePhoto(services, user.id, request),
      handleAnalyzePhoto(services, user.id, request),
    ]);

    expect(second).toEqual(first);
    expect(await getUsedCount(user)).toBe(1);
    expect(await listStoredKeys()).toEqual([first.match.photoKey]);
  });

  it('caps the attempts that end without a match', async () => {
    await setQuota(user, { attemptCount: MAX_UNMATCHED_ATTEMPT_COUNT - 1 });
    await analyzeUpload(await createDarkPhoto());

    await expect(analyzeUpload()).rejects.toMatchObject({ code: 'match_attempts_exceeded' });
  });
});

describe('an attempt is not counted and keeps no photo', () => {
  it.each([
    ['too_dark', createDarkPhoto],
    ['not_hair', () => renderFabric(BLONDE).toBuffer()],
  ])('without a confident match: %s', async (cause, createPhoto) => {
    expect(await analyzeUpload(await createPhoto())).toEqual({ outcome: 'no_match', cause });
    await expectNothingCountedOrKept();
  });

  it('when the file is not an image', async () => {
    await expect(analyzeUpload(Buffer.from('%PDF-1.7'))).rejects.toMatchObject({
      code: 'photo_unreadable',
    });
    await expectNothingCountedOrKept();
  });

  it.each(['error', 'nonsense'])('after a provider fault: %s', async mode => {
    // This size makes the provider request differ from that of every other test.
    const photo = await sharp(hairPhoto).resize(331, 417).toBuffer();
    const preparedPhoto = Buffer.from(await services.shadeAnalyzer.preparePhoto(photo));
    const match = [preparedPhoto.toString('base64').slice(-400)];
    const removeFault = await addFault({ service: 'vision', mode, match });

    await expect(analyzeUpload(photo).finally(removeFault)).rejects.toMatchObject({
      code: 'vision_provider_failed',
    });
    await expectNothingCountedOrKept();
  });

  it.each([
    ['error', 'GET', getUploadPrefix],
    ['lost_response', 'PUT', getUserPrefix],
  ])('after a storage fault: %s on %s', async (mode, method, getPrefix) => {
    const match = [`${method} http`, getPrefix(user.id)];
    const removeFault = await addFault({ service: 'storage', mode, match });

    await expect(analyzeUpload().finally(removeFault)).rejects.toMatchObject({
      code: 'storage_unavailable',
    });
    await expectNothingCountedOrKept();
  });

  it('after a timeout', async () => {
    async function writeSlowly(...parameters) {
      await services.storage.write(...parameters);
      jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + ANALYSIS_TIMEOUT_MS);
    }
    const storage = { ...services.storage, write: writeSlowly };

    await expect(analyzeUpload(hairPhoto, { storage })).rejects.toMatchObject({
      code: 'match_timeout',
    });
    await expectNothingCountedOrKept();
  });
});

describe('the scheduled cleanup', () => {
  /** Leaves a request stopped between writing its photo and creating its match. */
  async function simulateCrash() {
    const write = (...parameters) =>
      services.storage.write(...parameters).then(() => new Promise(() => {}));
    void analyzeUpload(hairPhoto, { storage: { ...services.storage, write } });
    await waitUntil(async () => (await listStoredKeys()).length === 2);
  }

  async function ageAttempt() {
    const [{ id }] = await listUserDocuments('matchAttempts', user.id);
    const startedAt = new Date(Date.now() - HOUR_MS);
    await firestore.doc(`matchAttempts/${id}`).update({ startedAt });
  }

  it('removes the photos of a crashed request', async () => {
    await simulateCrash();
    await ageAttempt();

    await closeAbandonedAttempts(services);

    await expectNothingCountedOrKept();
  });

  it('leaves a request that may still be running', async () => {
    await simulateCrash();

    await closeAbandonedAttempts(services);

    expect(await listStoredKeys()).toHaveLength(2);
  });

  it('removes only the upload of a match whose cleanup failed', async () => {
    const remove = () => Promise.reject(new Error('remove failed'));
    const { match } = await analyzeUpload(hairPhoto, { storage: { ...services.storage, remove } });
    await ageAttempt();

    await closeAbandonedAttempts(services);

    expect(await listStoredKeys()).toEqual([match.photoKey]);
  });
});

describe('a past match', () => {
  let matchId;

  beforeEach(async () => {
    matchId = (await analyzeUpload()).match.id;
  });

  it('can be confirmed as a shade that was not suggested', async () => {
    await callAs(user, confirmShade, { matchId, shadeCode: '613' });

    expect(await listUserDocuments('shadeMatches', user.id)).toMatchObject([
      { confirmedShadeCode: '613' },
    ]);
  });

  it('cannot be confirmed as a shade outside the catalog', async () => {
    await expect(
      handleConfirmShade(services, user.id, { matchId, shadeCode: 'UNKNOWN' }),
    ).rejects.toMatchObject({ code: 'shade_discontinued' });
  });

  it('cannot be confirmed by another user', async () => {
    await expect(
      handleConfirmShade(services, randomUUID(), { matchId, shadeCode: HONEY_MELT_CODE }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is deleted with its photo, and still counts', async () => {
    await callAs(user, deleteShadeMatch, { matchId });

    expect(await listUserDocuments('shadeMatches', user.id)).toEqual([]);
    expect(await listStoredKeys()).toEqual([]);
    expect(await getUsedCount(user)).toBe(1);
  });

  it('cannot be deleted by another user', async () => {
    await handleDeleteShadeMatch(services, randomUUID(), { matchId });

    expect(await listUserDocuments('shadeMatches', user.id)).toHaveLength(1);
  });
});
