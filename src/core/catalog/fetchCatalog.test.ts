import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { connectDevFirebase } from '../../../dev/connectDevFirebase';
import { portOffset } from '../../../dev/environment';
import { buildCatalog } from './Catalog';
import { fetchCatalog } from './fetchCatalog';

const { firestore } = connectDevFirebase({ portOffset, persistence: inMemoryPersistence });
afterAll(() => deleteApp(firestore.app));

test('an unchanged catalog is returned as the same object', async () => {
  const cached = await fetchCatalog(firestore);

  expect((await fetchCatalog(firestore, cached)) === cached).toBe(true);
});

test('only the product whose hash differs is replaced', async () => {
  const { products, shades } = await fetchCatalog(firestore);
  const [firstProduct, ...otherProducts] = products;
  const cached = buildCatalog(
    [{ ...firstProduct, title: 'Outdated', contentHash: 'old' }, ...otherProducts],
    shades,
  );

  const catalog = await fetchCatalog(firestore, cached);

  expect(catalog.products.filter(product => !cached.products.includes(product))).toEqual([
    firstProduct,
  ]);
});

test('a product that is not in the manifest is removed', async () => {
  const { products, shades } = await fetchCatalog(firestore);
  const cached = buildCatalog([...products, { ...products[0], id: 'removed' }], shades);

  const catalog = await fetchCatalog(firestore, cached);

  expect(catalog.productsById.has('removed')).toBe(false);
});
