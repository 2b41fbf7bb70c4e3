import type { LineNotice } from '../../core/catalog/useFillBag';
import type { ScreenMap } from '../../core/navigation';
import { BagScreen } from './BagScreen';

export type BagRoutes = {
  Bag: { notices?: LineNotice[] } | undefined;
};

export const bagScreens: ScreenMap<BagRoutes> = {
  Bag: BagScreen,
};
