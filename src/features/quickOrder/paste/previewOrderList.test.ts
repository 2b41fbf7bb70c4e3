import { createDemoCatalog } from '../../../../dev/seed/catalog/createDemoCatalog';
import { buildCatalog, createLine } from '../../../core/catalog/Catalog';
import { parseOrderList } from './parseOrderList';
import { previewOrderList } from './previewOrderList';

const { products, shades } = createDemoCatalog({ imageBaseUrl: 'https://store.test' });
const catalog = buildCatalog(products, shades);
const items = [...catalog.itemsByVariantId.values()].filter(item => item.variant.available);

function previewText(text: string, draftLines = []) {
  const linesByVariantId = new Map(draftLines.map(line => [line.variantId, line]));
  return previewOrderList(parseOrderList(text), catalog, linesByVariantId);
}

test('reports every line of an unknown SKU', () => {
  expect(previewText('ZZ-1,2\nVW-B427-18,1\nzz-1,3').errors).toEqual([
    { lineNumber: 1, message: 'ZZ-1 isn’t in the catalog.' },
    { lineNumber: 3, message: 'ZZ-1 isn’t in the catalog.' },
  ]);
});

test('names a sold-out item', () => {
  expect(previewText('VW-B427-28,1')).toMatchObject({
    additions: [],
    errors: [{ lineNumber: 1, message: 'Honey Melt · 28″ · Volume weft is sold out.' }],
  });
});

test('reports a line that would take the draft past 99', () => {
  expect(previewText(`${items[0].variant.sku},10`, [createLine(items[0], 90)])).toMatchObject({
    additions: [],
    errors: [{ message: expect.stringContaining('already has 90') }],
  });
});

test('adds to an existing line of a full draft, and reports a new one', () => {
  const fullDraft = items.slice(0, 250).map(item => createLine(item, 1));
  const text = `${items[250].variant.sku},1\n${items[0].variant.sku},2`;

  expect(previewText(text, fullDraft)).toMatchObject({
    additions: [{ item: items[0], quantity: 2, draftQuantity: 1 }],
    errors: [{ lineNumber: 1, message: expect.stringContaining('up to 250 items') }],
  });
});
