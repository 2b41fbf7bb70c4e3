import { useMutation } from '@tanstack/react-query';
import { doc, updateDoc, type Firestore } from 'firebase/firestore';
import { z } from 'zod';
import { commonErrors, defineErrors } from '../../../contracts/errors';
import { toAppError } from '../firebase/documents';
import { useServices } from '../services/ServicesContext';
import { useAccount, useIsOnline, useUser } from '../session/sessionHooks';
import type { StoredValue } from '../storage/DeviceStorage';

export const pushErrors = defineErrors({
  permission_denied:
    'Notifications are off for Weftline. Allow them in your phone’s Settings, then turn them on here.',
});

/** True once the user has answered the offer or used the switch on this phone. */
export const HAS_CHOSEN_PUSH: StoredValue<boolean> = {
  name: 'hasChosenPush',
  formatVersion: 1,
  schema: z.boolean(),
  isKeptAfterSignOut: true,
};

export async function writePushOptIn(
  firestore: Firestore,
  userId: string,
  pushOptIn: boolean,
): Promise<void> {
  await updateDoc(doc(firestore, 'users', userId), { pushOptIn }).catch((error: unknown) => {
    throw toAppError(error);
  });
}

interface PushSetting {
  isEnabled: boolean;
  isPending: boolean;
  error: Error | null;
  /** Enabling asks for the phone's permission first. A refusal leaves the setting off. */
  setEnabled: (isEnabled: boolean) => void;
}

export function usePushSetting(): PushSetting {
  const { firestore, pushGateway } = useServices();
  const { userId, storage } = useAccount();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (isEnabled: boolean) => {
      if (userId === null) {
        throw commonErrors.create('unauthenticated', 'A guest has no pushOptIn');
      }
      if (!isOnline) {
        throw commonErrors.create('offline', 'Changing pushOptIn needs a connection');
      }
      storage.writeCache(HAS_CHOSEN_PUSH, true);
      if (isEnabled && !(await pushGateway.register(userId))) {
        throw pushErrors.create('permission_denied', 'pushGateway.register returned false');
      }
      await writePushOptIn(firestore, userId, isEnabled);
    },
  });
  return { isEnabled: useUser()?.pushOptIn ?? false, isPending, error, setEnabled: mutate };
}
