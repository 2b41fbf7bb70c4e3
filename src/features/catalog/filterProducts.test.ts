import { createDemoCatalog } from '../../../dev/seed/catalog/createDemoCatalog';
import { buildCatalog } from '../../core/catalog/Catalog';
import { filterProducts, NO_FILTERS, searchProducts } from './filterProducts';

const { products, shades } = createDemoCatalog({ imageBaseUrl: 'https://images.example.com' });
const catalog = buildCatalog(products, shades);

function searchVariants(query: string) {
  return searchProducts(catalog, query).flatMap(match => match.variants);
}

test.each([
  ['#613', '613'],
  ['# 1b', '1B'],
  ['#1', '1'],
  ['b4/27', 'B4/27'],
  ['  HONEY   melt ', 'B4/27'],
  ['hóney mel', 'B4/27'],
])('"%s" finds only shade %s', (query, shadeCode) => {
  expect(new Set(searchVariants(query).map(variant => variant.shadeCode))).toEqual(
    new Set([shadeCode]),
  );
});

test.each(['vw-b427-22', 'honey melt volume 22"', 'honey melt, volume weft, 22 inch'])(
  '"%s" finds one variant',
  query => {
    expect(searchVariants(query).map(variant => variant.sku)).toEqual(['VW-B427-22']);
  },
);

test.each(['k-tip', 'K tip', 'ktip'])('"%s" finds the K-tip products', query => {
  const hairMatches = filterProducts(searchProducts(catalog, query), {
    ...NO_FILTERS,
    category: 'hair',
  });

  expect(hairMatches.map(({ product }) => product.method)).toEqual(Array(7).fill('k_tip'));
});

test('an accessory is found by its name', () => {
  expect(searchProducts(catalog, 'weaving thread').map(({ product }) => product.title)).toEqual([
    'Weaving thread',
  ]);
});

test('the characters of a regular expression are plain text', () => {
  expect(searchVariants('.*(')).toEqual([]);
});

test.each([
  [{ category: 'accessory' }, 12],
  [{ method: 'tape_in' }, 7],
  [{ lengthIn: 28 }, 49],
  [{ method: 'tape_in', shadeFamily: 'rooted' }, 1],
  [{ category: 'accessory', lengthIn: 18 }, 0],
])('the filters %j leave %i products', (filters, expectedCount) => {
  expect(filterProducts(searchProducts(catalog, ''), { ...NO_FILTERS, ...filters })).toHaveLength(
    expectedCount,
  );
});
