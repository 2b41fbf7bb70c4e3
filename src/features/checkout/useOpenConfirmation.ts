import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Replaces the calling screen with the order's confirmation once `orderId` is set. */
export function useOpenConfirmation(orderId: string | null): void {
  const navigation = useNavigation();
  // `replace` acts on the top screen, which can be one that a notification opened.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (orderId !== null && isFocused) {
      navigation.dispatch(StackActions.replace('OrderConfirmation', { orderId }));
    }
  }, [navigation, orderId, isFocused]);
}
