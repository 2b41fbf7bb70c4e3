import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { canApply } from '../../../contracts/applications';
import { useUser } from '../../core/session/sessionHooks';
import { useApplicationDraft } from './applicationDraft';
import { CountryStep } from './CountryStep';
import { DetailsStep } from './DetailsStep';
import { EvidenceStep } from './EvidenceStep';
import { LoadingScreen } from './LoadingScreen';
import { ReviewStep } from './ReviewStep';
import { RoleStep } from './RoleStep';
import type { StepProps } from './StepScreen';

function CurrentStep({
  draft,
  onSubmitted,
}: StepProps & { onSubmitted: () => void }): ReactElement {
  const { step, role, country, ...fields } = useStore(draft.answerStore);
  if (step === 'role' || role === null) {
    return <RoleStep draft={draft} />;
  }
  if (step === 'country' || country === null) {
    return <CountryStep draft={draft} />;
  }
  const details = { role, country, ...fields };
  switch (step) {
    case 'details':
      return <DetailsStep draft={draft} details={details} />;
    case 'evidence':
      return <EvidenceStep draft={draft} role={role} />;
    case 'review':
      return <ReviewStep draft={draft} details={details} onSubmitted={onSubmitted} />;
  }
}

/** The application form. Someone whose application is open or approved is sent to its status. */
export function ApplicationScreen(): ReactElement {
  const navigation = useNavigation();
  const draft = useApplicationDraft();
  const proStatus = useUser()?.proStatus ?? 'none';
  // The call can return before the user's document reports the new status, or after it.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasApplied = isSubmitted || !canApply(proStatus);

  useEffect(() => {
    if (hasApplied && draft) {
      draft.clear();
      navigation.dispatch(StackActions.replace('ApplicationStatus'));
    }
  }, [hasApplied, draft, navigation]);

  if (hasApplied || !draft) {
    return <LoadingScreen />;
  }
  return <CurrentStep draft={draft} onSubmitted={() => setIsSubmitted(true)} />;
}
