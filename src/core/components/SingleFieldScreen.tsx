import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getUserMessage } from '../../../contracts/errors';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Intro } from '../../ui/Intro';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import type { TextFieldProps } from '../../ui/TextField';
import { ExitGuard } from './ExitGuard';

interface SingleFieldScreenProps {
  title: string;
  intro: { title: string; message: string };
  field: TextFieldProps;
  schema: z.ZodType<string, string>;
  initialValue?: string;
  submitLabel: string;
  /** The screen goes back when this resolves, and shows the error when it rejects. */
  onSubmit: (value: string) => Promise<unknown>;
}

/** A form with one text field. `children` are shown below the field. */
export function SingleFieldScreen({
  title,
  intro,
  field,
  schema,
  initialValue = '',
  submitLabel,
  onSubmit,
  children,
}: PropsWithChildren<SingleFieldScreenProps>): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: onSubmit });
  const submitForm = handleSubmit(({ value }) => mutate(value));

  return (
    <Screen
      title={title}
      footer={<Button label={submitLabel} isBusy={isPending} onPress={submitForm} />}
    >
      <ScrollContent>
        <Intro {...intro} />
        <FormField
          {...field}
          control={control}
          name="value"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={isPending ? undefined : () => submitForm()}
        />
        {error && <Notice tone="danger" message={getUserMessage(error)} />}
        {children}
      </ScrollContent>
      <ExitGuard isDirty={formState.isDirty} isFinished={isSuccess} />
    </Screen>
  );
}
