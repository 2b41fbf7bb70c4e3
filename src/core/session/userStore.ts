import {
  doc,
  getDocFromServer,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import { createStore, type StoreApi } from 'zustand';
import { hasProAccess, userSchema, type User } from '../../../contracts/users';
import { parseDocument } from '../firebase/documents';
import type { DeviceStorage, StoredValue } from '../storage/DeviceStorage';

/** `retail` is signed in without Pro Access. `pro` is approved and linked in the store. */
export type Access = 'guest' | 'retail' | 'pro';

export interface UserState {
  /** `null` for a guest, and for a signed-in user whose document has never been received. */
  user: User | null;
  access: Access;
  /** True once the server reports that the user's document no longer exists. */
  isDeleted: boolean;
}

export interface UserStore extends StoreApi<UserState> {
  /** Follows the user's document until the returned function is called. */
  listen(): () => void;
}

const STORED_USER: StoredValue<User> = { name: 'user', formatVersion: 1, schema: userSchema };

function toSignedInState(user: User | null): UserState {
  return { user, access: user && hasProAccess(user) ? 'pro' : 'retail', isDeleted: false };
}

export async function openUserStore(
  firestore: Firestore,
  storage: DeviceStorage,
  { userId, isNewSignIn }: { userId: string | null; isNewSignIn: boolean },
): Promise<UserStore> {
  if (userId === null) {
    return {
      ...createStore<UserState>(() => ({ user: null, access: 'guest', isDeleted: false })),
      listen: () => () => {},
    };
  }
  const reference = doc(firestore, 'users', userId);
  // Waiting at sign-in keeps a professional from seeing a locked screen first.
  const initialUser = isNewSignIn
    ? await getDocFromServer(reference)
        .then(snapshot => parseDocument(snapshot, userSchema))
        .catch(() => null)
    : await storage.read(STORED_USER);
  const store = createStore<UserState>(() => toSignedInState(initialUser));

  function applySnapshot(snapshot: DocumentSnapshot): void {
    let user: User;
    try {
      user = parseDocument(snapshot, userSchema);
    } catch {
      // An exception in a Firestore listener is uncaught, which terminates a release build.
      console.warn('The user document does not match userSchema');
      return;
    }
    store.setState(toSignedInState(user));
    storage.writeCache(STORED_USER, user);
  }

  function listen(): () => void {
    return onSnapshot(
      reference,
      snapshot => {
        if (snapshot.exists()) {
          applySnapshot(snapshot);
        } else if (!snapshot.metadata.fromCache) {
          store.setState({ isDeleted: true });
        }
      },
      // Sign-out revokes the read before the listener is removed.
      () => {},
    );
  }
  return { ...store, listen };
}
