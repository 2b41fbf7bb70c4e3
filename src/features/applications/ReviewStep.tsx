import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  applicationDetailsSchema,
  submitApplication,
  type ApplicationDetailsInput,
} from '../../../contracts/applications';
import { getUserMessage } from '../../../contracts/errors';
import { useAccount, useIsOnline } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Intro } from '../../ui/Intro';
import { SectionLabel } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column, Row } from '../../ui/Stack';
import { ConnectionNotice } from './ConnectionNotice';
import { DetailRows } from './DetailRows';
import { FileRow } from './FileRow';
import { StepScreen, type StepProps } from './StepScreen';

function ReviewSection({
  label,
  onEdit,
  children,
}: PropsWithChildren<{ label: string; onEdit: () => void }>): ReactElement {
  return (
    <Column>
      <Row>
        <Column isFlexible>
          <SectionLabel label={label} />
        </Column>
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${label.toLowerCase()}`}
          variant="link"
          isCompact
          onPress={onEdit}
        />
      </Row>
      <Card tone="tinted">
        <Column gap="md">{children}</Column>
      </Card>
    </Column>
  );
}

interface ReviewStepProps extends StepProps {
  details: ApplicationDetailsInput;
  onSubmitted: () => void;
}

export function ReviewStep({ draft, details, onSubmitted }: ReviewStepProps): ReactElement {
  const { answerStore, evidenceStore } = draft;
  const { callFunction } = useAccount();
  const isOnline = useIsOnline();
  const evidence = useStore(evidenceStore, state => state.attachments);
  const submission = useMutation({
    mutationFn: () => callFunction(submitApplication, { details, evidence }),
    onSuccess: () => {
      onSubmitted();
      draft.clear();
    },
  });

  return (
    <StepScreen
      draft={draft}
      footer={
        <>
          <ConnectionNotice message="Your application is saved. Submit it when you’re back online." />
          {submission.error && isOnline && (
            <Notice tone="danger" message={getUserMessage(submission.error)} />
          )}
          <Button
            label="Submit application"
            isDisabled={!isOnline}
            isBusy={submission.isPending}
            onPress={submission.mutate}
          />
        </>
      }
    >
      <ScrollContent>
        <Intro title="Does this look right?" message="We use it only to set up your Pro Access." />
        <ReviewSection label="Details" onEdit={() => answerStore.setState({ step: 'details' })}>
          <DetailRows details={applicationDetailsSchema.parse(details)} />
        </ReviewSection>
        <ReviewSection label="Documents" onEdit={() => answerStore.setState({ step: 'evidence' })}>
          {evidence.map(file => (
            <FileRow key={file.key} file={file} trailing={<Icon name="check" color="success" />} />
          ))}
        </ReviewSection>
      </ScrollContent>
    </StepScreen>
  );
}
