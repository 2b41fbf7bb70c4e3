import { useEffect, useState, type ReactElement } from 'react';
import { SECOND_MS } from '../../../contracts/durations';
import { Button } from '../../ui/Button';

interface ResendButtonProps {
  /** Epoch milliseconds. A clock time keeps counting while the user is in their mail app. */
  availableAt: number;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendButton({ availableAt, isBusy, onPress }: ResendButtonProps): ReactElement {
  const [, setTickCount] = useState(0);
  const remainingSeconds = Math.ceil((availableAt - Date.now()) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const interval = setInterval(() => setTickCount(count => count + 1), SECOND_MS);
    return () => clearInterval(interval);
  }, [isWaiting]);

  return (
    <Button
      label={isWaiting ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="link"
      isDisabled={isWaiting}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
