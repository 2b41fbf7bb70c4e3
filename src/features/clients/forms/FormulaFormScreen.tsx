import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ScreenProps } from '../../../core/navigation';
import { FormField } from '../../../ui/FormField';
import { useClientEditor } from '../clientHooks';
import type { ClientRoutes } from '../routes';
import { EntryForm } from './EntryForm';
import { formulaFormSchema } from './formSchemas';

export function FormulaFormScreen({
  route,
}: ScreenProps<ClientRoutes['FormulaForm']>): ReactElement {
  const { client, formula, copiedText = '' } = route.params;
  const editor = useClientEditor();
  const form = useForm({
    resolver: zodResolver(formulaFormSchema),
    defaultValues: { text: formula?.text ?? copiedText },
  });
  return (
    <EntryForm
      title={formula ? 'Edit formula' : 'New formula'}
      saveLabel="Save formula"
      form={form}
      deletableEntry={formula}
      onSave={values =>
        formula
          ? editor.updateEntry(formula, values)
          : editor.createRecord(client, 'formula', values)
      }
    >
      <FormField
        control={form.control}
        name="text"
        label="Formula"
        hint={`Color, developer and timing for ${client.name}`}
        multiline
        autoCorrect={false}
        autoFocus={!formula}
      />
    </EntryForm>
  );
}
