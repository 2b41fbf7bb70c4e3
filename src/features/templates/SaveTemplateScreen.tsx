import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { collection, doc } from 'firebase/firestore';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getUserMessage } from '../../../contracts/errors';
import { templateFormSchema, type TemplateContent } from '../../../contracts/templates';
import { describeOverflow } from '../../core/catalog/useFillBag';
import { ExitGuard } from '../../core/components/ExitGuard';
import { LineListNotice } from '../../core/lines/LineListNotice';
import type { ScreenProps } from '../../core/navigation';
import { useServices } from '../../core/services/ServicesContext';
import { useAccess } from '../../core/session/sessionHooks';
import { mergeLines } from '../../stores/lineStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import type { TemplateRoutes } from './routes';
import { TemplateForm } from './TemplateForm';
import { TemplatesLockedState } from './TemplatesLockedState';
import { useTemplateWriter } from './useTemplateWriter';

const TITLE = 'New template';

export function SaveTemplateScreen({
  route,
}: ScreenProps<TemplateRoutes['SaveTemplate']>): ReactElement {
  const navigation = useNavigation();
  const { firestore } = useServices();
  const isPro = useAccess() === 'pro';
  // One ID for every attempt, so that a retry cannot save the template twice.
  const [templateId] = useState(() => doc(collection(firestore, 'templates')).id);
  const [{ lines, ...overflow }] = useState(() => mergeLines(new Map(), route.params.lines));
  const { saveTemplate } = useTemplateWriter(templateId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: { name: '', lines: [...lines.values()] },
  });
  const save = useMutation({
    mutationFn: (content: TemplateContent) =>
      saveTemplate(content, route.params.sourceOrderId ?? null),
    onSuccess: (_result, { name }) =>
      showToast(`Saved “${name}”`, {
        label: 'View',
        onPress: () => navigation.navigate('Templates'),
      }),
  });

  if (!isPro) {
    return (
      <Screen title={TITLE} isModal>
        <TemplatesLockedState />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      isModal
      footer={
        <>
          {save.error && <Notice tone="danger" message={getUserMessage(save.error)} />}
          <Button
            label="Save template"
            isBusy={save.isPending}
            onPress={handleSubmit(content => save.mutate(content))}
          />
        </>
      }
    >
      <TemplateForm
        control={control}
        notices={describeOverflow(overflow).map(notice => (
          <LineListNotice key={notice.title} {...notice} />
        ))}
      />
      <ExitGuard isDirty={formState.isDirty} isFinished={save.isSuccess} />
    </Screen>
  );
}
