import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useRequiredContext } from '../../core/services/ServicesContext';
import { SessionContext } from '../../core/session/sessionHooks';

/** Calls `onResume` when the app returns to the foreground, and when the connection returns. */
export function useOnResume(onResume: () => void): void {
  const sessionStore = useRequiredContext(SessionContext);
  const handleResume = useEffectEvent(onResume);

  useEffect(() => focusManager.subscribe(isFocused => isFocused && handleResume()), []);
  useEffect(
    () =>
      sessionStore.subscribe(
        (state, previousState) => state.isOnline && !previousState.isOnline && handleResume(),
      ),
    [sessionStore],
  );
}
