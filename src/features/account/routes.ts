import type { ScreenMap } from '../../core/navigation';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';

export type AccountRoutes = {
  Profile: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenMap<AccountRoutes> = {
  Profile: ProfileScreen,
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};
