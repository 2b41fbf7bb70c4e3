import type { ReactElement } from 'react';
import { getUserMessage } from '../../../contracts/errors';
import { EmptyState } from '../../ui/EmptyState';
import { useIsOnline } from '../session/sessionHooks';

interface OfflineStateProps {
  /** Says what needs the connection. */
  message: string;
}

export function OfflineState({ message }: OfflineStateProps): ReactElement {
  return <EmptyState icon="wifi-off" title="You’re offline" message={message} />;
}

interface LoadErrorStateProps {
  /** For example "Orders didn’t load". */
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

/** Shows the cause of a failed load with a retry, or the offline state. */
export function LoadErrorState({ title, error, onRetry }: LoadErrorStateProps): ReactElement {
  if (!useIsOnline()) {
    return <OfflineState message="This will load as soon as you’re back online." />;
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title}
      message={getUserMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
