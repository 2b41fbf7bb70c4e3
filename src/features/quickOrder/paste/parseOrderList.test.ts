import { parseOrderList } from './parseOrderList';

const EXPECTED_ITEMS = [
  { sku: 'VW-1B-22', quantity: 2 },
  { sku: 'KT-613-20', quantity: 12 },
];

function parseItems(text: string) {
  const { lines, errors } = parseOrderList(text);
  return { items: lines.map(({ sku, quantity }) => ({ sku, quantity })), errors };
}

test.each([
  ['tabs', 'VW-1B-22\t2\nKT-613-20\t12'],
  ['commas', 'VW-1B-22,2\nKT-613-20,12'],
  ['semicolons', 'VW-1B-22;2\nKT-613-20;12'],
  ['a different delimiter on each line', 'VW-1B-22, 2;\nKT-613-20\t12'],
  ['"SKU x 3"', 'VW-1B-22 x 2\nKT-613-20 X12'],
  ['a multiplication sign or no spaces', 'VW-1B-22 × 2\nKT-613-20x12'],
  ['the quantity first', '2 x VW-1B-22\n12,KT-613-20'],
  ['bullets, a colon, a space and units', '- VW-1B-22: 2 packs\n• KT-613-20 12'],
  ['lower case', 'vw-1b-22,2\nKt-613-20,12'],
  ['stray spaces', ' VW-1B-22 ,\u00a02 \n\tKT-613-20\u200b, "12"'],
  ['empty rows', '\nVW-1B-22,2\n,,\n \nKT-613-20,12\n\n'],
  ['a byte order mark and Windows line ends', '\ufeffSKU,Qty\r\nVW-1B-22,2\r\nKT-613-20,12\r\n'],
  ['whole numbers with decimals', 'VW-1B-22;2,0\nKT-613-20;12.00'],
  ['scientific notation and full-width digits', 'VW-1B-22,2.00E+00\nKT-613-20,１２'],
  ['dashes from a word processor', 'VW–1B–22,2\nKT‑613‑20,12'],
  ['a title', 'Spring restock, 2027\nVW-1B-22,2\nKT-613-20,12'],
  ['a title in capitals', 'SPRING RESTOCK\nVW-1B-22,2\nKT-613-20,12'],
  ['a title and a header', 'PO-1042,,\nOrder,7\n\nSKU,Quantity\nVW-1B-22,2\nKT-613-20,12'],
  ['reordered columns', 'Length\tQty\tItem\tSKU\n22\t2\tWeft\tVW-1B-22\n20\t12\tTip\tKT-613-20'],
  ['a stock column', 'SKU,Qty on hand,Order qty\nVW-1B-22,7,2\nKT-613-20,9,12'],
  ['a repeated header', 'SKU,Qty\nVW-1B-22,2\nQty,SKU\n12,KT-613-20'],
  ['delimiters in notes', 'Note,SKU,Qty\n"soft, dark",VW-1B-22,2\nrush; call,KT-613-20,12'],
  ['inch marks', 'Size\tSKU\tQty\n22"\tVW-1B-22\t2\n20"\tKT-613-20\t12'],
  ['a name column without a header', 'VW-1B-22,Soft Black,2\nKT-613-20,"Pale; cool",12'],
  ['a typed line below a table', 'Qty\tSKU\n2\tVW-1B-22\nKT-613-20 x 12'],
  ['a Markdown table', '```\n| SKU | Qty |\n|---|---|\n| VW-1B-22 | 2 |\n| KT-613-20 | 12 |\n```'],
  ['a repeated SKU', 'VW-1B-22,1\nKT-613-20,12\nvw-1b-22 x 1'],
])('reads a list with %s', (_, text) => {
  expect(parseItems(text)).toEqual({ items: EXPECTED_ITEMS, errors: [] });
});

test.each([
  ['TI-2-18', 'The quantity of TI-2-18 is missing'],
  ['TI-2-18,', 'The quantity of TI-2-18 is missing'],
  ['TI-2-18,two', '“two” isn’t a quantity'],
  ['TI-2-18 x 2.5', '“2.5” isn’t a whole number'],
  ['TI-2-18;1.000', '“1.000” could be a decimal or thousands'],
  ['TI-2-18,0', 'must be from 1 to 99'],
  ['TI-2-18,-3', 'must be from 1 to 99'],
  ['TI-2-18,100', 'must be from 1 to 99'],
  ['TI-2-18,2,5', 'can’t tell which value'],
  ['TI-2-18,TI-4-18,5', 'can’t tell which value'],
  ['TI-2-18 x 2, TI-4-18 x 5', 'isn’t a SKU'],
  ['Honey Melt,3', '“Honey Melt” isn’t a SKU'],
  ['"TI-2-18,3', 'isn’t a SKU'],
  ['Total,14', 'This is a total'],
])('reports the first line %j and reads the others', (line, expectedMessage) => {
  expect(parseItems(`${line}\nVW-1B-22,2\nKT-613-20,12`)).toEqual({
    items: EXPECTED_ITEMS,
    errors: [{ lineNumber: 1, message: expect.stringContaining(expectedMessage) }],
  });
});

test('counts empty rows and line breaks inside a cell in line numbers', () => {
  const { errors } = parseOrderList('SKU\tQty\tNote\n\nVW-1B-22\t2\t"rush,\nplease"\nTI-2-18\t?');
  expect(errors.map(error => error.lineNumber)).toEqual([5]);
});

test('returns the title and the header as headings', () => {
  const { headings } = parseOrderList('Restock\nSKU,Qty\nVW-1B-22,2');
  expect(headings.map(heading => heading.text)).toEqual(['Restock', 'SKU,Qty']);
});

test('reports a row with more columns than the header', () => {
  expect(parseItems('SKU,Qty\nVW-1B-22,2,5')).toEqual({
    items: [],
    errors: [{ lineNumber: 2, message: expect.stringContaining('more columns than the header') }],
  });
});

test.each([
  ['no quantity column', 'SKU,Price\nBEAD-BLK,18.00'],
  ['two quantity columns', 'SKU,Qty,Quantity\nBEAD-BLK,1,2'],
])('adds nothing below a header with %s', (_, text) => {
  expect(parseItems(text)).toEqual({
    items: [],
    errors: [
      { lineNumber: 1, message: 'The header needs exactly one column named “Quantity”.' },
      { lineNumber: 2, message: 'Fix the header on line 1 first.' },
    ],
  });
});

test('reports the repeat that takes a SKU past 99', () => {
  expect(parseItems('VW-1B-22,60\nVW-1B-22,40')).toEqual({
    items: [{ sku: 'VW-1B-22', quantity: 60 }],
    errors: [{ lineNumber: 2, message: expect.stringContaining('VW-1B-22 to 100') }],
  });
});

test('reports text that has no item', () => {
  expect(parseOrderList('Please send the usual').errors).toHaveLength(1);
});

function createList(lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `SKU-${index},1\n`).join('');
}

test('reads 2,000 lines', () => {
  expect(parseOrderList(createList(2000)).lines).toHaveLength(2000);
});

test.each([
  ['over 2,000 lines', createList(2001)],
  ['over 200 KB', `VW-1B-22,2,${'é'.repeat(103_000)}`],
  ['isn’t plain text', 'V\0W\0'],
])('refuses a whole list with the message "%s"', (expectedMessage, text) => {
  expect(parseItems(text)).toEqual({
    items: [],
    errors: [expect.objectContaining({ message: expect.stringContaining(expectedMessage) })],
  });
});
