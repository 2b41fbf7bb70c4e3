import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ROLE_REQUIREMENTS } from '../../../contracts/applicationRoles';
import type { ProRole } from '../../../contracts/users';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { ConnectionNotice } from './ConnectionNotice';
import { EvidenceEditor } from './EvidenceEditor';
import { isEvidenceReady } from './evidenceStore';
import { StepScreen, type StepProps } from './StepScreen';

export function EvidenceStep({ draft, role }: StepProps & { role: ProRole }): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isReady = useStore(draft.evidenceStore, state => isEvidenceReady(state.attachments));
  const { evidenceTitle, evidenceDescription } = ROLE_REQUIREMENTS[role];

  const footer = userId ? (
    <Button
      label="Continue"
      isDisabled={!isReady}
      onPress={() => draft.answerStore.setState({ step: 'review' })}
    />
  ) : (
    <Button
      label="Sign in to continue"
      onPress={() => navigation.navigate('SignIn', { destination: 'Application' })}
    />
  );
  return (
    <StepScreen draft={draft} footer={footer}>
      <ScrollContent>
        <Intro
          icon={userId ? undefined : 'card-account-details-outline'}
          title={evidenceTitle}
          message={evidenceDescription}
        />
        <ConnectionNotice message="Your answers are saved. Add your files when you’re back online." />
        {userId ? (
          <EvidenceEditor evidenceStore={draft.evidenceStore} />
        ) : (
          <Notice
            icon="lock-outline"
            title="Sign in to keep your files private"
            message="All it takes is your email, and it creates your account if you’re new. Your answers are saved, and you’ll come straight back here."
          />
        )}
      </ScrollContent>
    </StepScreen>
  );
}
