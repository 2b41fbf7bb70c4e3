import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Replaces the calling screen with the order's confirmation once `orderId` is set. */
export function useOpenConfirmation(orderId: string | null): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (orderId !== null) {
      navigation.dispatch(StackActions.replace('OrderConfirmation', { orderId }));
    }
  }, [navigation, orderId]);
}
