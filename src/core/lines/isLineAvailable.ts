import type { Line } from '../../../contracts/lines';
import type { Catalog } from '../catalog/Catalog';

/** False when the line's variant is sold out or has left the catalog. */
export function isLineAvailable(catalog: Catalog, { variantId }: Line): boolean {
  return catalog.itemsByVariantId.get(variantId)?.variant.available ?? false;
}
