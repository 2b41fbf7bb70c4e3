import { MAX_LINE_QUANTITY } from '../../../../contracts/lines';
import { readHeader } from './readHeader';
import {
  isCodeLike,
  isQuantityLike,
  isSkuLike,
  listValues,
  readItem,
  type ItemResult,
  type OrderListItem,
} from './readItem';
import { readRows, type Row } from './readRows';

const MAX_INPUT_LINE_COUNT = 2000;
const MAX_INPUT_BYTE_COUNT = 200 * 1024;
const YEAR_PATTERN = /^20\d\d$/;

export interface OrderListLine extends OrderListItem {
  /** Every line that named the SKU. */
  lineNumbers: number[];
}

export interface OrderListError {
  lineNumber: number;
  message: string;
}

export interface OrderList {
  /** One for each SKU, in order of first appearance. */
  lines: OrderListLine[];
  errors: OrderListError[];
  /** The title and header rows. */
  headings: Pick<Row, 'lineNumber' | 'text'>[];
}

/** Returns the reason for refusing the whole of `text`, or `null`. */
export function findRefusal(text: string): OrderListError | null {
  if (
    text.length > MAX_INPUT_BYTE_COUNT ||
    new TextEncoder().encode(text).length > MAX_INPUT_BYTE_COUNT
  ) {
    return { lineNumber: 1, message: 'This list is over 200 KB. Split it into shorter lists.' };
  }
  if (text.includes('\0')) {
    return {
      lineNumber: 1,
      message: 'This isn’t plain text. Copy the cells, or save as CSV UTF-8.',
    };
  }
  if (splitLines(text).length > MAX_INPUT_LINE_COUNT) {
    return {
      lineNumber: MAX_INPUT_LINE_COUNT + 1,
      message: 'This list is over 2,000 lines. Split it into shorter lists.',
    };
  }
  return null;
}

function splitLines(text: string): string[] {
  return text.trimEnd().split(/\r\n|[\r\n\u2028\u2029]/);
}

/** Any row above a header is a title, unless it is clearly an item. */
function isTitleAboveHeader({ cells }: Row): boolean {
  return 'problem' in readItem(cells, null) || !listValues(cells).some(isSkuLike);
}

/** Without a header, a row that could be a mistyped item is reported instead of skipped. */
function isTitleAboveItems({ text, cells }: Row): boolean {
  const values = listValues(cells);
  const isSentence = cells.filter(Boolean).length === 1 || text.includes(', ');
  const isItemValue = (value: string): boolean =>
    isSkuLike(value) ||
    value.split(' ').some(isCodeLike) ||
    (isQuantityLike(value) && !YEAR_PATTERN.test(value));
  return isSentence && !values.some(isItemValue);
}

/** The last row is never a title, so text without any item gives an error. */
function countTitleRows(rows: Row[]): number {
  const isTitle = rows.some(row => readHeader(row.cells)) ? isTitleAboveHeader : isTitleAboveItems;
  return rows.findIndex(
    (row, index) => index === rows.length - 1 || readHeader(row.cells) || !isTitle(row),
  );
}

/** Adds `item` to the line of its SKU. Returns the problem when the sum is too large. */
function addItem(
  linesBySku: Map<string, OrderListLine>,
  { sku, quantity }: OrderListItem,
  lineNumber: number,
): string | null {
  const line = linesBySku.get(sku) ?? { sku, quantity: 0, lineNumbers: [] };
  if (line.quantity + quantity > MAX_LINE_QUANTITY) {
    return `This would bring ${sku} to ${line.quantity + quantity}. The most for one item is ${MAX_LINE_QUANTITY}.`;
  }
  linesBySku.set(sku, {
    sku,
    quantity: line.quantity + quantity,
    lineNumbers: [...line.lineNumbers, lineNumber],
  });
  return null;
}

/** Reads SKUs and quantities. Every non-empty row ends up in `lines`, `errors` or `headings`. */
export function parseOrderList(text: string): OrderList {
  const refusal = findRefusal(text);
  if (refusal) {
    return { lines: [], errors: [refusal], headings: [] };
  }
  const rows = readRows(splitLines(text));
  const headings = rows.slice(0, countTitleRows(rows));
  const linesBySku = new Map<string, OrderListLine>();
  const errors: OrderListError[] = [];
  let readCells = (cells: string[]): ItemResult => readItem(cells, null);

  for (const row of rows.slice(headings.length)) {
    const { lineNumber, cells } = row;
    const header = readHeader(cells);
    if (header && 'problem' in header) {
      errors.push({ lineNumber, message: header.problem });
      readCells = () => ({ problem: `Fix the header on line ${lineNumber} first.` });
    } else if (header) {
      headings.push(row);
      readCells = itemCells => readItem(itemCells, header);
    } else {
      const item = readCells(cells);
      const message = 'problem' in item ? item.problem : addItem(linesBySku, item, lineNumber);
      if (message) {
        errors.push({ lineNumber, message });
      }
    }
  }
  return { lines: [...linesBySku.values()], errors, headings };
}
