import { useNavigation } from '@react-navigation/native';
import { doc, updateDoc } from 'firebase/firestore';
import { useCallback } from 'react';
import type { Notification } from '../../../contracts/notifications';
import { useServices } from '../../core/services/ServicesContext';

type NotificationTarget = Pick<Notification, 'id' | 'orderId'> &
  Partial<Pick<Notification, 'kind' | 'read'>>;

/** Returns a function that opens a notification's subject at once and marks it read. */
export function useOpenNotification(): (notification: NotificationTarget) => void {
  const navigation = useNavigation();
  const { firestore } = useServices();
  return useCallback(
    ({ id, orderId, kind, read }) => {
      if (orderId !== null) {
        navigation.navigate('Order', { orderId });
      } else if (kind === 'salon_update') {
        navigation.navigate('Salon');
      } else {
        navigation.navigate('ApplicationStatus');
      }
      if (!read) {
        // Not awaited: Firestore shows the change now, and sends it once there is a connection.
        updateDoc(doc(firestore, 'notifications', id), { read: true }).catch(() =>
          console.warn(`Could not set read=true on notification ${id}`),
        );
      }
    },
    [navigation, firestore],
  );
}
