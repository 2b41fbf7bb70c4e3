import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface ExitGuardProps {
  isDirty: boolean;
  /** Closes the screen without a question, in the render that disables the guard. */
  isFinished: boolean;
}

/** Asks before unsaved edits are discarded. */
export function ExitGuard({ isDirty, isFinished }: ExitGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard changes?"
      message="Your changes to this template haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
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
