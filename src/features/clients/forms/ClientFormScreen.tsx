import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { EditableValues } from '../../../../contracts/clients';
import { commonErrors } from '../../../../contracts/errors';
import type { ScreenProps } from '../../../core/navigation';
import { FormField } from '../../../ui/FormField';
import { Notice } from '../../../ui/Notice';
import { useClientEditor, useSalonId } from '../clientHooks';
import { findDuplicate } from '../clientSearch';
import type { ClientRoutes } from '../routes';
import { useClientSummaries } from '../useClientSummaries';
import { EntryForm } from './EntryForm';
import { clientFormSchema } from './formSchemas';
import { MoveUpField } from './MoveUpField';

export function ClientFormScreen({ route }: ScreenProps<ClientRoutes['ClientForm']>): ReactElement {
  const { client, match } = route.params;
  const navigation = useNavigation();
  const editor = useClientEditor();
  const salonId = useSalonId();
  const form = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: {
      name: client?.name ?? '',
      phone: client?.phone ?? '',
      email: client?.email ?? '',
      moveUpWeeks: client?.moveUpWeeks ?? null,
    },
  });
  const { control, setFocus } = form;
  const [name, phone, email] = useWatch({ control, name: ['name', 'phone', 'email'] });
  const otherClients = useClientSummaries().filter(
    ({ profile }) => profile.client.id !== client?.id,
  );
  const isSubmitted = form.formState.isSubmitSuccessful;
  const duplicate = isSubmitted ? undefined : findDuplicate(otherClients, { name, phone, email });

  /** Resolves with the client's ID. */
  async function saveClient(values: EditableValues): Promise<string> {
    if (client) {
      await editor.updateEntry(client, values);
      return client.id;
    }
    if (salonId === null) {
      throw commonErrors.create('pro_access_required', 'The user has no salon');
    }
    return editor.createClient(salonId, { ...values, notes: '' });
  }

  function openNewClient(clientId: string): void {
    navigation.dispatch(
      match
        ? StackActions.popTo('SaveMatchToClient', { ...match, clientId })
        : StackActions.replace('Client', { clientId }),
    );
  }

  return (
    <EntryForm
      title={client ? 'Edit client' : 'New client'}
      saveLabel="Save client"
      form={form}
      deletableEntry={client}
      onSave={saveClient}
      onSaved={client ? undefined : openNewClient}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!client}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="email"
        label="Email (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {duplicate && (
        <Notice
          icon="account-multiple-outline"
          title="Already a client?"
          message={`${duplicate.client.profile.client.name} has the same ${duplicate.sharedField}. If this is someone else, go ahead and save.`}
        />
      )}
      <Controller
        control={control}
        name="moveUpWeeks"
        render={({ field }) => <MoveUpField weeks={field.value} onChange={field.onChange} />}
      />
    </EntryForm>
  );
}
