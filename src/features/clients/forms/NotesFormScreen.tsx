import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../../core/navigation';
import { FormField } from '../../../ui/FormField';
import { useClientEditor } from '../clientHooks';
import type { ClientRoutes } from '../routes';
import { EntryForm } from './EntryForm';
import { notesFormSchema } from './formSchemas';

export function NotesFormScreen({
  route,
}: ScreenProps<ClientRoutes['ClientNotesForm']>): ReactElement {
  const { client } = route.params;
  const editor = useClientEditor();
  const form = useForm({
    resolver: zodResolver(notesFormSchema),
    defaultValues: { notes: client.notes },
  });
  return (
    <EntryForm
      title={client.name}
      saveLabel="Save notes"
      form={form}
      onSave={values => editor.updateEntry(client, values)}
    >
      <FormField
        control={form.control}
        name="notes"
        label="Notes"
        hint="Everyone in your salon can read these."
        multiline
        autoFocus
      />
    </EntryForm>
  );
}
