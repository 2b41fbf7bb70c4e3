/** Column names from the most to the least specific. The first pattern that matches decides. */
const SKU_NAMES = [
  /^((item|product|variant|weftline) ?)?skus?( ?(code|id|no|number))?$/,
  /^((item|product|part|article|stock) ?)(code|no|number)$/,
  /^(code|items?|products?|article)$/,
];
const QUANTITY_NAMES = [
  /^((re)?order(ed)? ?)?(qty|qnty|quantity|quantities)( ?(ordered|to order|needed|packs|pcs|units))?$/,
  /^(packs|units|pcs|pieces|count|to order)$/,
  /^amount$/,
];

export interface Columns {
  skuIndex: number;
  quantityIndex: number;
  columnCount: number;
}

export type Header = Columns | { problem: string };

function findColumnIndexes(names: string[], patterns: RegExp[]): number[] {
  const pattern = patterns.find(candidate => names.some(name => candidate.test(name)));
  return names.flatMap((name, index) => (pattern?.test(name) ? [index] : []));
}

/** Returns `null` when `cells` is not a header row. */
export function readHeader(cells: string[]): Header | null {
  const names = cells.map(cell =>
    cell
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, ' ')
      .trim(),
  );
  if (names.filter(Boolean).length < 2 || names.some(name => /^\d+$/.test(name))) {
    return null;
  }
  const [skuIndex, ...otherSkuIndexes] = findColumnIndexes(names, SKU_NAMES);
  const [quantityIndex, ...otherQuantityIndexes] = findColumnIndexes(names, QUANTITY_NAMES);
  if (skuIndex === undefined && quantityIndex === undefined) {
    return null;
  }
  if (skuIndex === undefined || otherSkuIndexes.length > 0) {
    return { problem: 'The header needs exactly one column named “SKU”.' };
  }
  if (quantityIndex === undefined || otherQuantityIndexes.length > 0) {
    return { problem: 'The header needs exactly one column named “Quantity”.' };
  }
  return { skuIndex, quantityIndex, columnCount: cells.length };
}
