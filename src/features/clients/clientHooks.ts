import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../core/services/ServicesContext';
import { useUser } from '../../core/session/sessionHooks';
import { ClientEditor } from './sync/ClientEditor';
import type { ClientSync, ClientSyncState } from './sync/ClientSync';

export const ClientSyncContext = createContext<ClientSync | null>(null);
ClientSyncContext.displayName = 'ClientSyncContext';

export function useClientSync(): ClientSync {
  return useRequiredContext(ClientSyncContext);
}

export function useClientState<Value>(select: (state: ClientSyncState) => Value): Value {
  return useStore(useClientSync().store, select);
}

/** Returns the salon whose clients the user can work with, or `null` unless they are approved. */
export function useSalonId(): string | null {
  const user = useUser();
  return user?.proStatus === 'approved' ? user.salonId : null;
}

export function useClientEditor(): ClientEditor {
  const sync = useClientSync();
  const { id = '', displayName = '' } = useUser() ?? {};
  return useMemo(() => new ClientEditor(sync, { id, displayName }), [sync, id, displayName]);
}
