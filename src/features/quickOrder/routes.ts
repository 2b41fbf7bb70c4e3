import type { ScreenMap } from '../../core/navigation';

export type QuickOrderRoutes = {
  PasteList: undefined;
};

export const quickOrderScreens: Partial<ScreenMap<QuickOrderRoutes>> = {};
