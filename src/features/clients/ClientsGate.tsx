import type { PropsWithChildren, ReactNode } from 'react';
import { LoadErrorState } from '../../core/components/LoadErrorState';
import { LockedState } from '../../core/components/LockedState';
import { useIsOnline } from '../../core/session/sessionHooks';
import { ListSkeleton } from '../../ui/Skeleton';
import { useClientState, useClientSync, useSalonId } from './clientHooks';

/** Renders `children` once clients can be shown, or else the locked, loading or error state. */
export function ClientsGate({ children }: PropsWithChildren): ReactNode {
  const sync = useClientSync();
  const salonId = useSalonId();
  const isOnline = useIsOnline();
  const mirrorStatus = useClientState(state => state.mirrorStatus);
  const error = useClientState(state => state.error);
  const hasClients = useClientState(state => state.profiles.size > 0);

  if (salonId === null) {
    return (
      <LockedState
        requirement="proAccess"
        icon="account-multiple-outline"
        title="Your client book"
        message="With Pro Access, keep formulas, shades and visits for every client and share them with your team."
        destination="Clients"
      />
    );
  }
  if (mirrorStatus === 'complete' || hasClients) {
    return children;
  }
  if (mirrorStatus === 'missing' && (error || !isOnline)) {
    return (
      <LoadErrorState title="Clients didn’t load" error={error} onRetry={() => sync.refresh()} />
    );
  }
  return <ListSkeleton />;
}
