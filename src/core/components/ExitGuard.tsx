import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { DiscardGuard } from '../../ui/DiscardGuard';

interface ExitGuardProps {
  isDirty: boolean;
  /** Closes the screen without a question, after the render that disables the guard. */
  isFinished: boolean;
}

/** Asks before unsaved edits are discarded. */
export function ExitGuard({ isDirty, isFinished }: ExitGuardProps): ReactElement {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);
  return <DiscardGuard isActive={isDirty && !isFinished} />;
}
