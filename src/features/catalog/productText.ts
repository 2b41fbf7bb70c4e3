import {
  METHOD_LABELS,
  SHADE_FAMILY_LABELS,
  type Product,
  type Variant,
} from '../../../contracts/catalog';
import { formatCount, formatMoney } from '../../../contracts/format';
import type { PriceList } from '../../../contracts/prices';
import { formatLength, listLengths } from '../../core/catalog/Catalog';

export function getProductKind(product: Product): string {
  return product.method ? METHOD_LABELS[product.method] : 'Accessory';
}

/** A hair product is shown under its method, so its family alone names it. */
export function getProductName(product: Product): string {
  return product.shadeFamily ? SHADE_FAMILY_LABELS[product.shadeFamily] : product.title;
}

export function listShadeCodes(variants: Variant[]): string[] {
  return [...new Set(variants.flatMap(variant => variant.shadeCode ?? []))];
}

/** Returns "18–28″", "22″", or an empty string for variants without a length. */
export function formatLengthRange(variants: Variant[]): string {
  const lengths = listLengths(variants);
  const longest = lengths.at(-1);
  if (longest === undefined) {
    return '';
  }
  return lengths.length === 1 ? formatLength(longest) : `${lengths[0]}–${formatLength(longest)}`;
}

export function formatShadeCount(variants: Variant[]): string {
  return formatCount(listShadeCodes(variants).length, 'shade');
}

/** Returns "From $260.00", "$18.00" when all prices agree, or `null` when none has a price. */
export function formatLowestPrice(
  variants: Variant[],
  priceList: PriceList | undefined,
): string | null {
  const amounts = variants.flatMap(variant => priceList?.amounts[variant.id] ?? []);
  if (!priceList || amounts.length === 0) {
    return null;
  }
  const lowestAmount = Math.min(...amounts);
  const price = formatMoney(lowestAmount, priceList.currency);
  return amounts.every(amount => amount === lowestAmount) ? price : `From ${price}`;
}

export function getProductImageUrl(
  product: Product,
  shadeCode: string | null | undefined,
): string | undefined {
  return (product.images.find(image => image.shadeCode === shadeCode) ?? product.images[0])?.url;
}
