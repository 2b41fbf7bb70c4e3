import type { ScreenMap } from '../../core/navigation';

export type ApplicationRoutes = {
  Application: undefined;
  ApplicationStatus: undefined;
};

export const applicationScreens: Partial<ScreenMap<ApplicationRoutes>> = {};
