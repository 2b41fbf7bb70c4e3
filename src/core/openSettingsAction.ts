import { Linking } from 'react-native';
import { showToast } from '../ui/toast';

/** The action of a notice or a toast about a denied permission. */
export const OPEN_SETTINGS_ACTION = {
  label: 'Open Settings',
  onPress: (): void => {
    Linking.openSettings().catch(() => showToast('We couldn’t open Settings.'));
  },
};
