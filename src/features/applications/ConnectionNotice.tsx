import type { ReactElement } from 'react';
import { useIsOnline } from '../../core/session/sessionHooks';
import { Notice } from '../../ui/Notice';

/** Renders nothing while online. */
export function ConnectionNotice({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : <Notice icon="wifi-off" title="You’re offline" message={message} />;
}
