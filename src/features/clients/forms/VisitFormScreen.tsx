import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ScreenProps } from '../../../core/navigation';
import { useServices } from '../../../core/services/ServicesContext';
import { FormField } from '../../../ui/FormField';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useClientEditor, useClientState } from '../clientHooks';
import { toCalendarDate } from '../clientSummary';
import { findLastInstall } from '../moveUp';
import type { ClientRoutes } from '../routes';
import { ChipGroup } from './ChipGroup';
import { EntryForm } from './EntryForm';
import { visitFormSchema } from './formSchemas';
import { HairField } from './HairField';

const SERVICE_OPTIONS = ['Full install', 'Move-up', 'Color', 'Removal'].map(label => ({
  value: label,
  label,
}));

export function VisitFormScreen({ route }: ScreenProps<ClientRoutes['VisitForm']>): ReactElement {
  const { client, visit } = route.params;
  const { DatePickerView } = useServices();
  const editor = useClientEditor();
  const profile = useClientState(state => state.profiles.get(client.id));
  const [today] = useState(() => toCalendarDate(new Date()));
  const form = useForm({
    resolver: zodResolver(visitFormSchema),
    defaultValues: {
      date: visit?.date ?? today,
      service: visit?.service ?? '',
      note: visit?.note ?? '',
      lines: visit?.lines ?? [],
    },
  });
  const { control } = form;

  return (
    <EntryForm
      title={visit ? 'Edit visit' : 'New visit'}
      saveLabel="Save visit"
      form={form}
      deletableEntry={visit}
      onSave={values =>
        visit ? editor.updateEntry(visit, values) : editor.createRecord(client, 'visit', values)
      }
    >
      <Column gap="xs">
        <Text variant="captionStrong">Date</Text>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DatePickerView
              accessibilityLabel="Visit date"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Column>
      <Column gap="xs">
        <FormField control={control} name="service" label="Service" enterKeyHint="done" />
        <Controller
          control={control}
          name="service"
          render={({ field }) => (
            <ChipGroup
              accessibilityLabel="Common services"
              options={SERVICE_OPTIONS}
              selectedValue={field.value}
              onSelect={field.onChange}
            />
          )}
        />
      </Column>
      <Controller
        control={control}
        name="lines"
        render={({ field }) => (
          <HairField
            lines={field.value}
            lastInstallLines={profile && findLastInstall(profile)?.lines}
            onChange={field.onChange}
          />
        )}
      />
      <FormField control={control} name="note" label="Note (optional)" multiline />
    </EntryForm>
  );
}
