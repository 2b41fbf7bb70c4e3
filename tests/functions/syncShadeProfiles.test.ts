import { randomUUID } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { Hono } from 'hono';
import { adminApp } from '../../dev/adminApp';
import { serveOnLoopback } from '../../dev/fakes/serveOnLoopback';
import { syncCatalog } from '../../functions/src/catalog/syncCatalog';
import { MAX_REFERENCE_BYTE_COUNT } from '../../functions/src/matching/downloadReference';
import {
  loadReferenceShades,
  PROFILE_MANIFEST_PATH,
} from '../../functions/src/matching/referenceShades';
import { demoCatalog } from '../support/backend';
import { BLONDE, renderHair } from '../support/hairImages';
import { services } from '../support/server';

let imageServer;
let photo;
let firestore;
let downloadedNames;
let responsesByName;

beforeAll(async () => {
  photo = await renderHair({ color: BLONDE }).toBuffer();
  const app = new Hono().get('/:name', context => {
    const name = context.req.param('name');
    downloadedNames.push(name);
    return responsesByName[name] ?? new Response(photo);
  });
  imageServer = await serveOnLoopback(app);
});
afterAll(() => imageServer.close());

// Each test has its own database, because other test files read the shared catalog.
beforeEach(() => {
  firestore = getFirestore(adminApp, `sync-${randomUUID()}`);
  downloadedNames = [];
  responsesByName = {};
});
afterEach(() => firestore.terminate());

function createShade(code: string, photoNames: string[], name = code) {
  const swatchUrl = `${imageServer.url}/swatch`;
  const referencePhotoUrls = photoNames.map(photoName => `${imageServer.url}/${photoName}`);
  return { id: code, code, name, family: 'solid', swatchUrl, referencePhotoUrls };
}

function syncShades(...shades) {
  const store = {
    listProducts: async () => demoCatalog.products.slice(-1),
    listShades: async () => shades,
  };
  return syncCatalog({ ...services, firestore, store });
}

async function getProfileCounts() {
  const shades = await loadReferenceShades(firestore);
  return Object.fromEntries(shades.map(({ code, profiles }) => [code, profiles.length]));
}

it('measures every reference photo of a shade', async () => {
  await syncShades(createShade('A', ['first', 'second']));

  expect(await getProfileCounts()).toEqual({ A: 2 });
});

it('measures the swatch of a shade without reference photos', async () => {
  await syncShades(createShade('A', []));

  expect(downloadedNames).toEqual(['swatch']);
});

it('downloads a URL once for all shades that list it', async () => {
  await syncShades(...Array.from({ length: 20 }, (_, index) => createShade(`S${index}`, ['same'])));

  expect(downloadedNames).toEqual(['same']);
  expect(Object.values(await getProfileCounts())).toEqual(Array(20).fill(1));
});

it('measures only the new URL of a changed shade', async () => {
  await syncShades(createShade('A', ['kept', 'replaced']));

  await syncShades(createShade('A', ['kept', 'added'], 'New name'));

  expect(downloadedNames).toEqual(['kept', 'replaced', 'added']);
  expect(await getProfileCounts()).toEqual({ A: 2 });
});

it('measures again a profile of another version', async () => {
  await syncShades(createShade('A', ['first']));
  const [reference] = (await firestore.doc('shadeProfiles/A').get()).get('references');
  const references = [{ ...reference, profile: { ...reference.profile, version: 0 } }];
  await firestore.doc('shadeProfiles/A').update({ references });
  const revision = (await firestore.doc(PROFILE_MANIFEST_PATH).get()).get('revisions.A');
  await firestore.doc(PROFILE_MANIFEST_PATH).update('revisions.A', revision.replace(/^\d+/, '0'));

  await syncShades(createShade('A', ['first']));

  expect(downloadedNames).toEqual(['first', 'first']);
  expect(await getProfileCounts()).toEqual({ A: 1 });
});

it('stops suggesting a removed shade', async () => {
  await syncShades(createShade('A', ['first']), createShade('B', ['first']));
  await loadReferenceShades(firestore);

  await syncShades(createShade('B', ['first']));

  expect(await getProfileCounts()).toEqual({ B: 1 });
});

it.each([
  ['is missing', () => new Response('', { status: 404 })],
  ['is not an image', () => new Response('<html></html>')],
  ['is too large', () => new Response(Buffer.concat([photo], MAX_REFERENCE_BYTE_COUNT + 1))],
])('skips only a reference that %s', async (_, createResponse) => {
  responsesByName = { broken: createResponse() };

  await syncShades(createShade('A', ['broken', 'first']), createShade('B', ['second']));

  expect(await getProfileCounts()).toEqual({ A: 1, B: 1 });
});

it('retries a failed reference at the next sync', async () => {
  responsesByName = { flaky: new Response('', { status: 503 }) };
  await syncShades(createShade('A', ['flaky', 'first']));
  responsesByName = {};

  await syncShades(createShade('A', ['flaky', 'first']));

  expect(downloadedNames).toEqual(['flaky', 'first', 'flaky']);
  expect(await getProfileCounts()).toEqual({ A: 2 });
});

it('reuses the loaded profiles after a sync that changed nothing', async () => {
  await syncShades(createShade('A', ['first']));
  const shades = await loadReferenceShades(firestore);

  await syncShades(createShade('A', ['first']));

  expect(await loadReferenceShades(firestore)).toBe(shades);
});
