import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../contracts/durations';
import { commonErrors } from '../../../contracts/errors';
import { openLineStore, type LineStore } from '../../stores/lineStore';
import { restoreCatalog } from '../catalog/catalogQuery';
import { createCallFunction, type CallFunction } from '../firebase/callFunction';
import { createMediaStore, type MediaStore } from '../media/mediaStore';
import { restorePrices } from '../prices/pricesQuery';
import type { AppServices } from '../services/AppServices';
import { DeviceStorage } from '../storage/DeviceStorage';
import { openUserStore, type UserStore } from './userStore';

/** All state that belongs to one account, or to the guest. A new account gets a new scope. */
export interface AccountScope {
  /** `null` for a guest. */
  userId: string | null;
  userStore: UserStore;
  bagStore: LineStore;
  /** The Quick Order draft. */
  draftStore: LineStore;
  queryClient: QueryClient;
  storage: DeviceStorage;
  /** Public data that every account on the phone can use. */
  sharedStorage: DeviceStorage;
  callFunction: CallFunction;
  mediaStore: MediaStore;
  close(): Promise<void>;
}

interface ScopeOptions {
  services: AppServices;
  sharedStorage: DeviceStorage;
  userId: string | null;
  /** Given at sign-in. The guest's bag, draft and unfinished forms move to the account. */
  guestScope: AccountScope | undefined;
  isOnline: () => boolean;
}

function createQueryClient(): QueryClient {
  // Offline requests fail at once instead of pausing, so that screens can say so. Data stays
  // cached for the life of the scope, so that it can be shown offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Lines that do not fit stay with the guest. */
function moveLines(source: LineStore, destination: LineStore): void {
  const { rejectedLines } = destination.getState().addLines([...source.getState().lines.values()]);
  source.getState().replaceLines(rejectedLines);
}

export async function openAccountScope(options: ScopeOptions): Promise<AccountScope> {
  const { services, sharedStorage, userId, guestScope } = options;
  const storage = new DeviceStorage(services.keyValueStorage, userId ? `user-${userId}` : 'guest');
  const queryClient = createQueryClient();
  const [userStore, bagStore, draftStore] = await Promise.all([
    openUserStore(services.firestore, storage, { userId, isNewSignIn: guestScope !== undefined }),
    openLineStore(storage, 'bag'),
    openLineStore(storage, 'quickOrderDraft'),
    restoreCatalog(queryClient, sharedStorage),
  ]);
  await restorePrices(queryClient, storage, userStore);

  if (guestScope) {
    moveLines(guestScope.bagStore, bagStore);
    moveLines(guestScope.draftStore, draftStore);
    await guestScope.storage
      .copySessionValuesTo(storage)
      .catch(() => console.warn('Could not copy the values of the guest'));
  }

  let isClosed = false;
  function assertOpen(name: string): void {
    if (isClosed) {
      throw commonErrors.create('unauthenticated', `The account changed during ${name}`);
    }
  }
  const callServer = createCallFunction(services.functions, options.isOnline);
  const callFunction: CallFunction = async (callable, request) => {
    assertOpen(callable.name);
    const response = await callServer(callable, request);
    assertOpen(callable.name);
    return response;
  };

  return {
    userId,
    userStore,
    bagStore,
    draftStore,
    queryClient,
    storage,
    sharedStorage,
    callFunction,
    mediaStore: createMediaStore(callFunction, services.fileUploader),
    close: async () => {
      isClosed = true;
      queryClient.clear();
      await storage.close();
      if (userStore.getState().isDeleted) {
        await storage.eraseAll();
      }
    },
  };
}
