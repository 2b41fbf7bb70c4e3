import type { ShadeFamily } from '../../../contracts/catalog';
import type { ScreenMap } from '../../core/navigation';
import { ProductScreen } from './ProductScreen';
import { ShadeScreen } from './ShadeScreen';
import { ShadesScreen } from './ShadesScreen';

export type CatalogRoutes = {
  Product: { productId: string; shadeCode?: string; lengthIn?: number };
  Shades: { family?: ShadeFamily } | undefined;
  /** Lists the methods that a shade comes in. */
  Shade: { shadeCode: string };
};

export const catalogScreens: ScreenMap<CatalogRoutes> = {
  Product: ProductScreen,
  Shades: ShadesScreen,
  Shade: ShadeScreen,
};
