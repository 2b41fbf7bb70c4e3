import type { ScreenMap } from '../../core/navigation';

export type SalonRoutes = {
  Salon: undefined;
};

export const salonScreens: Partial<ScreenMap<SalonRoutes>> = {};
