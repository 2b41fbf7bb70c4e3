import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getUserMessage } from '../../../contracts/errors';
import { templateFormSchema, type TemplateContent } from '../../../contracts/templates';
import { ExitGuard } from '../../core/components/ExitGuard';
import type { ScreenProps } from '../../core/navigation';
import { ReorderButton } from '../../core/templates/ReorderButton';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { showErrorToast, showToast } from '../../ui/toast';
import type { TemplateRoutes } from './routes';
import { TemplateForm } from './TemplateForm';
import { useTemplateWriter } from './useTemplateWriter';

export function TemplateScreen({ route }: ScreenProps<TemplateRoutes['Template']>): ReactElement {
  const { id, name, lines, sourceOrderId } = route.params.template;
  const { saveTemplate, deleteTemplate } = useTemplateWriter(id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, handleSubmit, formState, getValues, reset } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: { name, lines },
  });
  const save = useMutation({
    mutationFn: (content: TemplateContent) => saveTemplate(content, sourceOrderId),
    onSuccess: (_result, content) => {
      reset(content);
      showToast('Template saved');
    },
  });
  const deletion = useMutation({
    mutationFn: deleteTemplate,
    onSuccess: () => showToast('Template deleted'),
    onError: showErrorToast,
    onSettled: () => setIsConfirmingDeletion(false),
  });

  return (
    <Screen
      title="Template"
      headerAction={
        <IconButton
          icon="trash-can-outline"
          accessibilityLabel="Delete this template"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }
      footer={
        formState.isDirty ? (
          <>
            {save.error && <Notice tone="danger" message={getUserMessage(save.error)} />}
            <Button
              label="Save changes"
              isBusy={save.isPending}
              onPress={handleSubmit(content => save.mutate(content))}
            />
          </>
        ) : (
          <ReorderButton label="Rebuild bag" lines={getValues('lines')} />
        )
      }
    >
      <TemplateForm control={control} />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title="Delete this template?"
        message="This can’t be undone. Your orders and your bag stay as they are."
        confirmLabel="Delete template"
        isDestructive
        isBusy={deletion.isPending}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={deletion.mutate}
      />
      <ExitGuard isDirty={formState.isDirty} isFinished={deletion.isSuccess} />
    </Screen>
  );
}
