import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import {
  authErrors,
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  requestCode,
  verifyCode,
} from '../../../contracts/auth';
import { SECOND_MS } from '../../../contracts/durations';
import { getUserMessage } from '../../../contracts/errors';
import type { ScreenProps } from '../../core/navigation';
import { useAccount, useSession } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { showToast } from '../../ui/toast';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import type { AuthRoutes } from './routes';

const RESEND_DELAY_MS = 30 * SECOND_MS;

function isCodeEnded(error: unknown): boolean {
  return (
    authErrors.matches(error, 'code_expired') || authErrors.matches(error, 'too_many_attempts')
  );
}

function isCodeRefused(error: unknown): boolean {
  return isCodeEnded(error) || authErrors.matches(error, 'wrong_code');
}

export function CodeScreen({ route }: ScreenProps<AuthRoutes['SignInCode']>): ReactElement {
  const { email, destination } = route.params;
  const { callFunction } = useAccount();
  const signIn = useSession(state => state.signIn);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  // A code works once, so a retry after a failed sign-in reuses the token that it gave.
  const customToken = useRef<string>(undefined);

  const verification = useMutation({
    mutationFn: async (digits: string) => {
      customToken.current ??= (await callFunction(verifyCode, { email, code: digits })).customToken;
      await signIn(customToken.current, destination);
    },
    onError: error => isCodeRefused(error) && setCode(''),
  });
  const resend = useMutation({
    mutationFn: () => callFunction(requestCode, { email }),
    onSuccess: () => {
      customToken.current = undefined;
      verification.reset();
      setCode('');
      setSentAt(Date.now());
      showToast('We sent a new code.');
    },
  });

  function handleCodeChange(digits: string): void {
    if (verification.isPending || digits === code) {
      return;
    }
    setCode(digits);
    resend.reset();
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      verification.mutate(digits);
    }
  }

  const error = resend.error ?? verification.error;
  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          label="Verify code"
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <ScrollContent>
        <Intro
          title="Check your email"
          message={`Enter the code we sent to ${email}. It expires in ${CODE_LIFETIME_MINUTES} minutes.`}
        />
        <CodeInput value={code} onChange={handleCodeChange} isInvalid={isCodeRefused(error)} />
        {error && <Notice tone="danger" message={getUserMessage(error)} />}
        <ResendButton
          availableAt={isCodeEnded(verification.error) ? 0 : sentAt + RESEND_DELAY_MS}
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
      </ScrollContent>
    </Screen>
  );
}
