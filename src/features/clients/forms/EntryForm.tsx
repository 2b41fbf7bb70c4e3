import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { Entry } from '../../../../contracts/clients';
import { getUserMessage } from '../../../../contracts/errors';
import { Button } from '../../../ui/Button';
import { DiscardGuard } from '../../../ui/DiscardGuard';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { KIND_LABELS } from '../entryText';
import { useDeleteWithUndo } from '../useDeleteWithUndo';

interface EntryFormProps<Values extends FieldValues, Result> {
  title: string;
  saveLabel: string;
  form: UseFormReturn<Values>;
  /** Adds a button that deletes it. */
  deletableEntry?: Entry;
  onSave: (values: Values) => Promise<Result>;
  /** Replaces going back after a save. */
  onSaved?: (result: Result) => void;
}

/** The frame of every client form: save, delete, and the question before changes are discarded. */
export function EntryForm<Values extends FieldValues, Result>({
  title,
  saveLabel,
  form,
  deletableEntry,
  onSave,
  onSaved,
  children,
}: PropsWithChildren<EntryFormProps<Values, Result>>): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const save = useMutation({ mutationFn: onSave });
  const deletion = useMutation({ mutationFn: useDeleteWithUndo() });
  const isFinished = save.isSuccess || deletion.isSuccess;
  const error = save.error ?? deletion.error;

  const leaveScreen = useEffectEvent(() => {
    if (save.isSuccess && onSaved) {
      onSaved(save.data);
    } else if (deletion.isSuccess && deletableEntry?.kind === 'client') {
      navigation.navigate('Tabs', { screen: 'Clients' }, { pop: true });
    } else {
      navigation.goBack();
    }
  });
  // Leaves after the render that turns the guard off.
  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);

  const footer = (
    <>
      {error && <Notice tone="danger" message={getUserMessage(error)} />}
      <Button
        label={saveLabel}
        isBusy={save.isPending || save.isSuccess}
        onPress={form.handleSubmit(values => save.mutate(values))}
      />
    </>
  );

  return (
    <Screen title={title} isModal footer={footer}>
      <ScrollContent>
        {children}
        {deletableEntry && (
          <Button
            label={`Delete ${KIND_LABELS[deletableEntry.kind].toLowerCase()}`}
            icon="trash-can-outline"
            variant="danger"
            isBusy={deletion.isPending}
            onPress={() => deletion.mutate(deletableEntry)}
          />
        )}
      </ScrollContent>
      <DiscardGuard isActive={isDirty && !isFinished} />
    </Screen>
  );
}
