import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { syncCatalog } from '../../functions/src/catalog/syncCatalog';
import { demoCatalog } from '../support/backend';
import { services } from '../support/server';

const [firstProduct, secondProduct] = demoCatalog.products;

// Other test files use the shared catalog, so each test here syncs into a project of its own.
let firestore: Firestore;
beforeEach(() => {
  const projectId = `demo-sync-${randomUUID().slice(0, 8)}`;
  firestore = getFirestore(initializeApp({ projectId }, projectId));
});
afterEach(() => firestore.terminate());

function syncProducts(products: unknown[]) {
  const store = {
    ...services.store,
    listProducts: async () => products,
    listShades: async () => [],
  };
  return syncCatalog({ ...services, firestore, store });
}

function getProduct(productId: string) {
  return firestore.doc(`products/${productId}`).get();
}

async function listManifestIds() {
  return Object.keys((await firestore.doc('catalog/meta').get()).get('products'));
}

test('a changed product is updated', async () => {
  await syncProducts([firstProduct]);

  await syncProducts([{ ...firstProduct, title: 'Renamed' }]);

  expect((await getProduct(firstProduct.id)).get('title')).toBe('Renamed');
});

test('the manifest holds the hash of the stored document', async () => {
  await syncProducts([firstProduct]);

  const manifest = await firestore.doc('catalog/meta').get();

  expect(manifest.get('products')).toEqual({
    [firstProduct.id]: (await getProduct(firstProduct.id)).get('contentHash'),
  });
});

test('a removed product leaves the collection and the manifest', async () => {
  await syncProducts([firstProduct, secondProduct]);

  await syncProducts([firstProduct]);

  expect((await getProduct(secondProduct.id)).exists).toBe(false);
  expect(await listManifestIds()).toEqual([firstProduct.id]);
});

test('a malformed product does not block the others', async () => {
  await syncProducts([
    null,
    { id: '../escape' },
    { ...firstProduct, variants: 'none' },
    secondProduct,
  ]);

  expect(await listManifestIds()).toEqual([secondProduct.id]);
});

test('a product that becomes malformed keeps its last valid copy', async () => {
  await syncProducts([firstProduct]);

  await syncProducts([{ ...firstProduct, title: null }]);

  expect((await getProduct(firstProduct.id)).get('title')).toBe(firstProduct.title);
});

test('an empty product list does not erase the catalog', async () => {
  await syncProducts([firstProduct]);

  await expect(syncProducts([])).rejects.toMatchObject({ code: 'store_unavailable' });

  expect(await listManifestIds()).toEqual([firstProduct.id]);
});

test('a price that the store includes in a product is not published', async () => {
  const variants = firstProduct.variants.map(variant => ({ ...variant, wholesalePrice: 39_000 }));

  await syncProducts([{ ...firstProduct, variants }]);

  expect(JSON.stringify((await getProduct(firstProduct.id)).data())).not.toContain(
    'wholesalePrice',
  );
});
