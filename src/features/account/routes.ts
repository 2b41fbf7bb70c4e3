import type { ScreenMap } from '../../core/navigation';

export type AccountRoutes = {
  DeleteAccount: undefined;
};

export const accountScreens: Partial<ScreenMap<AccountRoutes>> = {};
