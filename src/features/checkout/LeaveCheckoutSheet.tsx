import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { SOURCE_NAMES, type CheckoutSource } from './checkoutSource';

interface LeaveCheckoutSheetProps {
  source: CheckoutSource;
  isEnabled: boolean;
  onOpen: () => void;
}

/** Asks before the close button, Android's back button or a swipe removes the screen. */
export function LeaveCheckoutSheet({
  source,
  isEnabled,
  onOpen,
}: LeaveCheckoutSheetProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => {
    setBlockedAction(data.action);
    onOpen();
  });
  return (
    <ConfirmSheet
      isVisible={isEnabled && blockedAction !== null}
      title="Leave checkout?"
      message={`Your items stay in ${SOURCE_NAMES[source]} until you’ve paid.`}
      confirmLabel="Leave checkout"
      cancelLabel="Keep checking out"
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
