import { createContext } from 'react';
import { useStore } from 'zustand';
import type { User } from '../../../contracts/users';
import type { SessionState, SessionStore } from '../../stores/sessionStore';
import { useRequiredContext } from '../services/ServicesContext';
import type { AccountScope } from './AccountScope';
import type { Access } from './userStore';

export const SessionContext = createContext<SessionStore | null>(null);
SessionContext.displayName = 'SessionContext';

export const AccountContext = createContext<AccountScope | null>(null);
AccountContext.displayName = 'AccountContext';

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useRequiredContext(SessionContext), select);
}

export function useIsOnline(): boolean {
  return useSession(state => state.isOnline);
}

/** Constant for the life of the calling component: the tree remounts when the account changes. */
export function useAccount(): AccountScope {
  return useRequiredContext(AccountContext);
}

export function useUser(): User | null {
  return useStore(useAccount().userStore, state => state.user);
}

export function useAccess(): Access {
  return useStore(useAccount().userStore, state => state.access);
}
