import { productSchema, shadeSchema } from '../../../contracts/catalog';
import { CATALOG_SCALES, createDemoCatalog } from './createDemoCatalog';

const imageBaseUrl = 'https://images.weftline.test';
const catalog = createDemoCatalog({ imageBaseUrl });
const largeCatalog = createDemoCatalog({ imageBaseUrl, scale: CATALOG_SCALES.large });
const hairProducts = catalog.products.filter(product => product.category === 'hair');
const variants = catalog.products.flatMap(product => product.variants);
const largeVariants = largeCatalog.products.flatMap(product => product.variants);

test('products and shades satisfy the contracts', () => {
  expect(productSchema.array().parse(largeCatalog.products)).toEqual(largeCatalog.products);
  expect(shadeSchema.array().parse(largeCatalog.shades)).toEqual(largeCatalog.shades);
});

test('each of 42 shades is sold in seven methods and six lengths', () => {
  const variantCounts = catalog.shades.map(
    shade => variants.filter(variant => variant.shadeCode === shade.code).length,
  );
  expect(variantCounts).toEqual(Array(42).fill(7 * 6));
});

test('the first product starts with Honey Melt at its fixed stock and prices', () => {
  const rows = catalog.products[0].variants
    .slice(0, 6)
    .map(({ id, sku, available, stockCount }) => [
      sku,
      available,
      stockCount,
      catalog.wholesaleAmounts[id],
    ]);
  expect(rows).toEqual([
    ['VW-B427-18', true, null, 26000],
    ['VW-B427-20', true, null, 32000],
    ['VW-B427-22', true, 4, 39000],
    ['VW-B427-24', true, null, 47000],
    ['VW-B427-26', true, null, 57000],
    ['VW-B427-28', false, 0, 68000],
  ]);
});

test('every variant costs more at retail than at wholesale', () => {
  const { retailAmounts, wholesaleAmounts } = catalog;
  expect(variants.every(({ id }) => retailAmounts[id] > wholesaleAmounts[id])).toBe(true);
});

test('a few percent of variants are low or sold out', () => {
  const ratio = variants.filter(variant => variant.stockCount !== null).length / variants.length;
  expect(ratio).toBeGreaterThan(0.02);
  expect(ratio).toBeLessThan(0.08);
});

test.each(['method', 'shadeFamily'])('adjacent products in a two-column grid differ in %s', key => {
  const duplicates = hairProducts.filter((product, index) =>
    hairProducts.slice(index + 1, index + 3).some(neighbor => neighbor[key] === product[key]),
  );
  expect(duplicates).toEqual([]);
});

test('the large scale has at least 20,000 variants', () => {
  expect(largeVariants.length).toBeGreaterThanOrEqual(20_000);
});

test('a larger scale keeps the standard products unchanged', () => {
  expect(largeCatalog.products.slice(0, catalog.products.length)).toEqual(catalog.products);
});

const ids = [...largeCatalog.shades, ...largeCatalog.products, ...largeVariants].map(
  ({ id }) => id,
);

test.each([
  ['IDs', ids],
  ['SKUs', largeVariants.map(variant => variant.sku)],
  ['shade codes', largeCatalog.shades.map(shade => shade.code)],
  ['titles', largeCatalog.products.map(product => product.title)],
])('%s are unique', (_, values) => {
  expect(new Set(values).size).toBe(values.length);
});

test('IDs exceed 2^53', () => {
  expect(ids.filter(id => BigInt(id) <= 2n ** 53n)).toEqual([]);
});

test.each([0, 1.5])('a scale of %d is rejected', scale => {
  expect(() => createDemoCatalog({ imageBaseUrl, scale })).toThrow('positive integer');
});
