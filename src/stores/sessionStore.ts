import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { commonErrors } from '../../contracts/errors';
import type { AppServices } from '../core/services/AppServices';
import { openAccountScope, type AccountScope } from '../core/session/AccountScope';
import { DeviceStorage, type StoredValue } from '../core/storage/DeviceStorage';

/** Where a guest was heading when asked to sign in. */
export type SignInDestination = 'Application' | 'Bag' | 'QuickOrder' | 'ColorMatch' | 'Clients';

export interface SessionState {
  /** `null` until the first account's data has been read from the device. */
  scope: AccountScope | null;
  isOnline: boolean;
  /** True for a guest who has not yet chosen to browse. */
  isOnboarding: boolean;
  /** False until the first sign-in or sign-out after launch. */
  hasSwitchedAccount: boolean;
  signInDestination: SignInDestination | null;
  /** Follows the login and the connection until the returned function is called. */
  start: () => () => void;
  browseAsGuest: () => void;
  signIn: (customToken: string, destination?: SignInDestination) => Promise<void>;
  signOut: () => Promise<void>;
}
export type SessionStore = StoreApi<SessionState>;

const lastSessionSchema = z.object({ userId: z.string().nullable(), isOnboarding: z.boolean() });

/** Lets launch open the last account at once. Firebase Auth reports it only after a request. */
const LAST_SESSION: StoredValue<z.infer<typeof lastSessionSchema>> = {
  name: 'lastSession',
  formatVersion: 1,
  schema: lastSessionSchema,
};

export function createSessionStore(services: AppServices): SessionStore {
  const sharedStorage = new DeviceStorage(services.keyValueStorage, 'shared');

  return createStore<SessionState>((set, get) => {
    let lastTransition: Promise<void> = Promise.resolve();

    async function openScope(
      userId: string | null,
      guestScope?: AccountScope,
    ): Promise<AccountScope> {
      const scope = await openAccountScope({
        services,
        sharedStorage,
        userId,
        guestScope,
        isOnline: () => get().isOnline,
      });
      // Firebase Auth notices a deleted login only when its token expires, up to an hour later.
      scope.userStore.subscribe(({ isDeleted }) => {
        if (isDeleted) {
          void get().signOut();
        }
      });
      return scope;
    }

    async function restoreLastSession(): Promise<void> {
      const { userId = null, isOnboarding = true } = (await sharedStorage.read(LAST_SESSION)) ?? {};
      set({ scope: await openScope(userId), isOnboarding });
    }

    async function switchAccount(userId: string | null): Promise<void> {
      const previousScope = get().scope;
      if (!previousScope || previousScope.userId === userId) {
        return;
      }
      const scope = await openScope(userId, previousScope.userId ? undefined : previousScope);
      const isOnboarding = userId === null;
      set({ scope, isOnboarding, hasSwitchedAccount: true });
      await previousScope.close();
      sharedStorage.writeCache(LAST_SESSION, { userId, isOnboarding });
    }

    function enqueueTransition(transition: () => Promise<void>): Promise<void> {
      lastTransition = lastTransition.then(transition, transition);
      return lastTransition;
    }

    function handleConnectivityChange(isOnline: boolean): void {
      if (isOnline === get().isOnline) {
        return;
      }
      set({ isOnline });
      // Without this, Firestore notices a restored connection only after a backoff of up to 60 s.
      void (isOnline ? enableNetwork : disableNetwork)(services.firestore);
      if (isOnline) {
        void get().scope?.queryClient.refetchQueries({ type: 'active', stale: true });
      }
    }

    return {
      scope: null,
      isOnline: true,
      isOnboarding: false,
      hasSwitchedAccount: false,
      signInDestination: null,

      start: () => {
        void enqueueTransition(restoreLastSession);
        const unsubscribeConnectivity = services.connectivity.subscribe(handleConnectivityChange);
        const unsubscribeAuth = onAuthStateChanged(services.auth, login => {
          void enqueueTransition(() => switchAccount(login?.uid ?? null));
        });
        return () => {
          unsubscribeConnectivity();
          unsubscribeAuth();
        };
      },

      browseAsGuest: () => {
        set({ isOnboarding: false });
        sharedStorage.writeCache(LAST_SESSION, { userId: null, isOnboarding: false });
      },

      signIn: async (customToken, destination) => {
        set({ signInDestination: destination ?? null });
        const { user } = await signInWithCustomToken(services.auth, customToken).catch(
          (error: unknown) => {
            throw commonErrors.create('unreachable', 'signInWithCustomToken failed', error);
          },
        );
        await enqueueTransition(() => switchAccount(user.uid));
      },

      signOut: async () => {
        set({ signInDestination: null });
        await signOut(services.auth);
        await enqueueTransition(() => switchAccount(null));
      },
    };
  });
}
