import type { ScreenMap } from '../../core/navigation';

export type ColorMatchRoutes = {
  ClientColorMatch: { clientId: string };
};

export const colorMatchScreens: Partial<ScreenMap<ColorMatchRoutes>> = {};
