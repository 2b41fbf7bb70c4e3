import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../../core/services/ServicesContext';
import { useAccount, useIsOnline } from '../../core/session/sessionHooks';
import { ClientSyncContext, useSalonId } from './clientHooks';
import { ClientSync } from './sync/ClientSync';
import { createFirestoreRemote } from './sync/firestoreRemote';

/** Runs the sync engine for the life of the account's tree, whichever screen is open. */
export function ClientsProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { userId, storage } = useAccount();
  const salonId = useSalonId();
  const isOnline = useIsOnline();
  const [sync] = useState(() => new ClientSync(createFirestoreRemote(services, userId), storage));

  useEffect(() => {
    void sync.selectSalon(salonId);
  }, [sync, salonId]);

  useEffect(() => {
    sync.setOnline(isOnline);
    return () => sync.setOnline(false);
  }, [sync, isOnline]);

  return <ClientSyncContext value={sync}>{children}</ClientSyncContext>;
}
