import type { ScreenMap } from '../../core/navigation';
import { PasteListScreen } from './paste/PasteListScreen';

export type QuickOrderRoutes = {
  PasteList: undefined;
};

export const quickOrderScreens: ScreenMap<QuickOrderRoutes> = {
  PasteList: PasteListScreen,
};
