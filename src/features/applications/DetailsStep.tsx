import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { REGISTRY_COUNTRY, ROLE_REQUIREMENTS } from '../../../contracts/applicationRoles';
import {
  applicationDetailsSchema,
  type ApplicationDetailsInput,
} from '../../../contracts/applications';
import { isRegistryState } from '../../../contracts/licenses';
import { MAX_SALON_NAME_LENGTH } from '../../../contracts/salons';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../contracts/users';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { Intro } from '../../ui/Intro';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { getRegionName, US_STATES } from './regions';
import { StateField } from './StateField';
import { StepScreen, type StepProps } from './StepScreen';

export function DetailsStep({
  draft,
  details,
}: StepProps & { details: ApplicationDetailsInput }): ReactElement {
  const { answerStore } = draft;
  const { businessNameLabel, license } = ROLE_REQUIREMENTS[details.role];
  const isRegistryCountry = details.country === REGISTRY_COUNTRY;
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(applicationDetailsSchema),
    defaultValues: details,
  });
  const { field: stateField, fieldState } = useController({ control, name: 'state' });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => answerStore.setState(values),
      }),
    [subscribe, answerStore],
  );

  const submitForm = handleSubmit(() => answerStore.setState({ step: 'evidence' }));
  return (
    <StepScreen draft={draft} footer={<Button label="Continue" onPress={submitForm} />}>
      <ScrollContent>
        <Intro title="Tell us about you" />
        <FormField
          control={control}
          name="applicantName"
          label="Full name"
          hint={license ? 'As it appears on your license.' : undefined}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
        />
        {businessNameLabel !== null && (
          <FormField
            control={control}
            name="businessName"
            label={businessNameLabel}
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_SALON_NAME_LENGTH}
          />
        )}
        {isRegistryCountry && (
          <StateField
            value={stateField.value}
            error={fieldState.error?.message}
            onChange={stateField.onChange}
          />
        )}
        {license && (
          <FormField
            control={control}
            name="licenseNumber"
            label={isRegistryCountry ? license.label : `${license.label} (optional)`}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => submitForm()}
          />
        )}
        {license && isRegistryCountry && isRegistryState(stateField.value) && (
          <Notice
            icon="lightning-bolt-outline"
            message={`We check ${getRegionName(US_STATES, stateField.value)} licenses automatically, so you could be approved in moments.`}
          />
        )}
      </ScrollContent>
    </StepScreen>
  );
}
