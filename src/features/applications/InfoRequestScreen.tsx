import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  answerInfoRequest,
  MAX_NOTE_LENGTH,
  type Application,
} from '../../../contracts/applications';
import { getUserMessage } from '../../../contracts/errors';
import { useAccount, useIsOnline } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Intro } from '../../ui/Intro';
import { SectionLabel } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { STAGE_CONTENT } from './applicationProgress';
import { ConnectionNotice } from './ConnectionNotice';
import { EvidenceEditor } from './EvidenceEditor';
import { createEvidenceStore, isEvidenceReady } from './evidenceStore';
import { ReviewerNote } from './ReviewerNote';

/** The status screen for `needs_info`: the reviewer's note, and the form that answers it. */
export function InfoRequestScreen({ application }: { application: Application }): ReactElement {
  const scope = useAccount();
  const isOnline = useIsOnline();
  const [evidenceStore] = useState(() =>
    createEvidenceStore(
      scope,
      application.evidence.map(file => ({ ...file, pendingUri: null })),
    ),
  );
  const evidence = useStore(evidenceStore, state => state.attachments);
  const [reply, setReply] = useState('');
  const answer = useMutation({
    mutationFn: () =>
      scope.callFunction(answerInfoRequest, { applicationId: application.id, evidence, reply }),
  });

  const hasNewFile = evidence.some(
    ({ key }) => !application.evidence.some(file => file.key === key),
  );
  const hasAnswer = hasNewFile || reply.trim() !== '';

  const { icon, title, message } = STAGE_CONTENT.needs_info;
  return (
    <Screen
      title="Pro Access"
      footer={
        <>
          {answer.error && isOnline && (
            <Notice tone="danger" message={getUserMessage(answer.error)} />
          )}
          <Button
            label="Send to our team"
            isDisabled={!isOnline || !hasAnswer || !isEvidenceReady(evidence)}
            isBusy={answer.isPending || answer.isSuccess}
            onPress={answer.mutate}
          />
        </>
      }
    >
      <ScrollContent>
        <Intro icon={icon} title={title} message={message} />
        <ConnectionNotice message="You can send your answer when you’re back online." />
        <ReviewerNote note={application.reviewerNote} />
        <Column gap="sm">
          <SectionLabel label="Your documents" />
          <EvidenceEditor evidenceStore={evidenceStore} />
        </Column>
        <TextField
          label="Message (optional)"
          value={reply}
          onChangeText={setReply}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
      </ScrollContent>
      <DiscardGuard
        isActive={hasAnswer && !answer.isSuccess}
        message="Our team hasn’t received your new files or message."
      />
    </Screen>
  );
}
