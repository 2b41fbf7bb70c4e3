import { useNavigation } from '@react-navigation/native';
import { doc, getDoc } from 'firebase/firestore';
import { useEffect } from 'react';
import { notificationSchema } from '../../../contracts/notifications';
import type { PushMessage } from '../../../contracts/push';
import { parseDocument } from '../../core/firebase/documents';
import { pushErrors, writePushOptIn } from '../../core/notifications/usePushSetting';
import { OPEN_SETTINGS_ACTION } from '../../core/openSettingsAction';
import { useServices } from '../../core/services/ServicesContext';
import { useUser } from '../../core/session/sessionHooks';
import { showToast } from '../../ui/toast';
import { useOpenNotification } from './useOpenNotification';

/**
 * There is no cleanup: Android unmounts the app while its process keeps running, and displayed
 * messages must remain. After sign-out, the guest's own effect unregisters.
 */
function usePushRegistration(): void {
  const { firestore, pushGateway } = useServices();
  const user = useUser();
  const optedInUserId = user?.pushOptIn ? user.id : null;
  useEffect(() => {
    async function updateRegistration(): Promise<void> {
      if (optedInUserId === null) {
        await pushGateway.unregister();
      } else if (!(await pushGateway.register(optedInUserId))) {
        showToast(pushErrors.userMessages.permission_denied, OPEN_SETTINGS_ACTION);
        await writePushOptIn(firestore, optedInUserId, false);
      }
    }
    updateRegistration().catch(error => console.warn('Could not update push registration', error));
  }, [firestore, pushGateway, optedInUserId]);
}

function usePushTaps(): void {
  const navigation = useNavigation();
  const { firestore, pushGateway } = useServices();
  const openNotification = useOpenNotification();
  useEffect(() => {
    function handleTap(message: PushMessage): void {
      if (message.orderId !== null) {
        openNotification(message);
        return;
      }
      // Without an order, the destination depends on `kind`, which only the notification holds.
      getDoc(doc(firestore, 'notifications', message.id))
        .then(snapshot => openNotification(parseDocument(snapshot, notificationSchema)))
        .catch(() => navigation.navigate('Notifications'));
    }
    return pushGateway.onMessage(handleTap);
  }, [firestore, pushGateway, navigation, openNotification]);
}

/** Keeps the phone registered while `pushOptIn` is true, and opens each tapped message. */
export function PushListener(): null {
  usePushRegistration();
  usePushTaps();
  return null;
}
