import { MAX_LINE_QUANTITY } from '../../../../contracts/lines';
import type { Columns } from './readHeader';

export interface OrderListItem {
  /** In upper case. */
  sku: string;
  quantity: number;
}

export type ItemResult = OrderListItem | { problem: string };

const MAX_QUOTED_LENGTH = 40;
const SKU_PATTERN = /^[A-Z0-9][A-Z0-9._/#+-]{0,63}$/;
/** Captures the number of "3", "2.0", "2.00E+00", "x3" and "3 packs". */
const QUANTITY_PATTERN =
  /^(?:[x×] ?)?([+-]?\d[\d.,]*(?:e[+-]\d+)?) ?(?:[x×]|packs?|pks?|pcs?\.?|units?|ea\.?|each)?$/i;

function quoteValue(value: string): string {
  return `“${value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value}”`;
}

export function isQuantityLike(text: string): boolean {
  return QUANTITY_PATTERN.test(text);
}

/** True for "VW-1B-22", and false for a word or a number. */
export function isCodeLike(text: string): boolean {
  return SKU_PATTERN.test(text.toUpperCase()) && /[a-z]/i.test(text) && /[\d-]/.test(text);
}

/** True for a code, and for one word in capitals such as "BRUSH". */
export function isSkuLike(text: string): boolean {
  return isCodeLike(text) || /^[A-Z]+$/.test(text);
}

function readQuantity(text: string): number | { problem: string } {
  const numberText = QUANTITY_PATTERN.exec(text)?.[1];
  if (numberText === undefined) {
    return { problem: `${quoteValue(text)} isn’t a quantity. Use a whole number, like 3.` };
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText)) {
    return {
      problem: `${quoteValue(text)} could be a decimal or thousands. Use a whole number, like 3.`,
    };
  }
  const quantity = Number(numberText.replace(',', '.'));
  if (!Number.isInteger(quantity)) {
    return { problem: `${quoteValue(text)} isn’t a whole number of packs.` };
  }
  if (quantity < 1 || quantity > MAX_LINE_QUANTITY) {
    return { problem: `The quantity ${quoteValue(text)} must be from 1 to ${MAX_LINE_QUANTITY}.` };
  }
  return quantity;
}

function createItem(skuText = '', quantityText = ''): ItemResult {
  const sku = skuText.toUpperCase();
  if (sku === '') {
    return { problem: 'The SKU is missing.' };
  }
  if (/^(SUB|GRAND )?TOTALS?:?$/.test(sku)) {
    return { problem: 'This is a total, so it isn’t added.' };
  }
  if (!SKU_PATTERN.test(sku)) {
    return { problem: `${quoteValue(skuText)} isn’t a SKU. Write each line like VW-1B-22, 3.` };
  }
  if (quantityText === '') {
    return { problem: `The quantity of ${sku} is missing.` };
  }
  const quantity = readQuantity(quantityText);
  return typeof quantity === 'number' ? { sku, quantity } : quantity;
}

/** Splits "SKU x 3", "3 x SKU", "SKU: 3" and "SKU 3" in two. Other text stays whole. */
function splitTypedLine(line: string): string[] {
  const text = line.replace(/^[-•*] /, '');
  const match =
    /^(.+?)(?: [x×*-] | ?[×*] ?|: ?| x(?=\d))(.+)$/i.exec(text) ?? /^(\S*\d)x ?(\d+)$/i.exec(text);
  if (match) {
    return match.slice(1);
  }
  const [firstWord = '', ...otherWords] = text.split(' ');
  const remainder = otherWords.join(' ');
  const hasSku = isQuantityLike(firstWord) ? isCodeLike(remainder) : isCodeLike(firstWord);
  return hasSku && remainder !== '' ? [firstWord, remainder] : [text];
}

/** Returns the values of a row that has no header to name its columns. */
export function listValues(cells: string[]): string[] {
  const values = cells.filter(Boolean);
  return values.length === 1 ? values.flatMap(splitTypedLine) : values;
}

function readUnlabeledItem(values: string[]): ItemResult {
  const [first = '', second = ''] = values;
  if (values.length <= 2) {
    const isQuantityFirst = isQuantityLike(first) && !isQuantityLike(second);
    return isQuantityFirst ? createItem(second, first) : createItem(first, second);
  }
  const [quantity, ...otherQuantities] = values.filter(isQuantityLike);
  const [sku, ...otherSkus] = values.filter(value => !isQuantityLike(value) && isSkuLike(value));
  if (!sku || !quantity || otherSkus.length > 0 || otherQuantities.length > 0) {
    return {
      problem:
        'We can’t tell which value is the SKU and which is the quantity. Keep one item a line, or add a header row with “SKU” and “Quantity”.',
    };
  }
  return createItem(sku, quantity);
}

/** `columns` comes from the header above the row, or is `null` when there is none. */
export function readItem(cells: string[], columns: Columns | null): ItemResult {
  if (!columns || cells.length === 1) {
    return readUnlabeledItem(listValues(cells));
  }
  if (cells.slice(columns.columnCount).some(Boolean)) {
    return { problem: 'This line has more columns than the header. Check it for an extra comma.' };
  }
  return createItem(cells[columns.skuIndex], cells[columns.quantityIndex]);
}
