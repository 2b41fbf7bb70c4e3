import type { ScreenMap } from '../../core/navigation';
import { ApplicationScreen } from './ApplicationScreen';
import { ApplicationStatusScreen } from './ApplicationStatusScreen';

export type ApplicationRoutes = {
  Application: undefined;
  ApplicationStatus: undefined;
};

export const applicationScreens: ScreenMap<ApplicationRoutes> = {
  Application: ApplicationScreen,
  ApplicationStatus: ApplicationStatusScreen,
};
