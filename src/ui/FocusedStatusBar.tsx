import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Screens stay mounted under the focused one, which alone may style the status bar. */
export function FocusedStatusBar({
  isOnBlack = false,
}: {
  isOnBlack?: boolean;
}): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={isOnBlack ? 'light-content' : 'dark-content'} />
  ) : null;
}
