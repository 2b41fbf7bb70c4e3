import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { requestCode } from '../../../contracts/auth';
import { getUserMessage } from '../../../contracts/errors';
import type { ScreenProps } from '../../core/navigation';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Intro } from '../../ui/Intro';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import type { AuthRoutes } from './routes';

export function SignInScreen({ route }: ScreenProps<AuthRoutes['SignIn']>): ReactElement {
  const navigation = useNavigation();
  const { callFunction } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(requestCode.request),
    defaultValues: { email: '' },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => callFunction(requestCode, { email }),
  });
  const submitForm = handleSubmit(({ email }) =>
    // A callback passed to `mutate` does not run after the user has left the screen.
    codeRequest.mutate(email, {
      onSuccess: () =>
        navigation.navigate('SignInCode', { email, destination: route.params?.destination }),
    }),
  );

  return (
    <Screen
      title="Sign in"
      footer={
        <Button label="Email me a code" isBusy={codeRequest.isPending} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <Intro
          icon="email-outline"
          title="What’s your email?"
          message="We’ll send you a 6-digit code, so there’s no password. New here? The same code creates your account."
        />
        <FormField
          control={control}
          name="email"
          label="Email address"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={codeRequest.isPending ? undefined : () => submitForm()}
        />
        {codeRequest.error && <Notice tone="danger" message={getUserMessage(codeRequest.error)} />}
      </ScrollContent>
    </Screen>
  );
}
