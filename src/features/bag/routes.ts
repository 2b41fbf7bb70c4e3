import type { LineNotice } from '../../core/catalog/useFillBag';
import type { ScreenMap } from '../../core/navigation';

export type BagRoutes = {
  Bag: { notices?: LineNotice[] } | undefined;
};

export const bagScreens: Partial<ScreenMap<BagRoutes>> = {};
