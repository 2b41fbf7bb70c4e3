import type { Variant } from '../../../contracts/catalog';

export interface VariantPreference {
  shadeCode?: string | null;
  lengthIn?: number | null;
}

function narrowVariants(
  variants: Variant[],
  isPreferred: (variant: Variant) => boolean,
): Variant[] {
  const preferred = variants.filter(isPreferred);
  return preferred.length > 0 ? preferred : variants;
}

/** Prefers the shade, then the length, then a variant in stock. */
export function chooseVariant(
  variants: Variant[],
  { shadeCode, lengthIn }: VariantPreference,
): Variant | undefined {
  const inShade = narrowVariants(variants, variant => variant.shadeCode === shadeCode);
  const inLength = narrowVariants(inShade, variant => variant.lengthIn === lengthIn);
  return narrowVariants(inLength, variant => variant.available)[0];
}
