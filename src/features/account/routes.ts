import type { ScreenMap } from '../../core/navigation';

export type AccountRoutes = {
  Profile: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: Partial<ScreenMap<AccountRoutes>> = {};
