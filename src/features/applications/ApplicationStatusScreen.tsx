import { StackActions, useNavigation } from '@react-navigation/native';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useMemo, type ReactElement } from 'react';
import { applicationSchema, canApply, type Application } from '../../../contracts/applications';
import { LoadErrorState } from '../../core/components/LoadErrorState';
import { useLiveQuery, type LiveData } from '../../core/firebase/liveData';
import { useServices } from '../../core/services/ServicesContext';
import { useAccess, useAccount, useUser } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Intro } from '../../ui/Intro';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column } from '../../ui/Stack';
import { Timeline } from '../../ui/Timeline';
import { createTimeline, getStage, STAGE_CONTENT } from './applicationProgress';
import { ConnectionNotice } from './ConnectionNotice';
import { InfoRequestScreen } from './InfoRequestScreen';
import { LoadingScreen } from './LoadingScreen';
import { ReviewerNote } from './ReviewerNote';
import { SubmissionCard } from './SubmissionCard';

function useLatestApplication(userId: string | null): LiveData<Application[]> {
  const { firestore } = useServices();
  const latestQuery = useMemo(
    () =>
      userId === null
        ? null
        : query(
            collection(firestore, 'applications'),
            where('userId', '==', userId),
            orderBy('submittedAt', 'desc'),
            limit(1),
          ),
    [firestore, userId],
  );
  return useLiveQuery(latestQuery, applicationSchema);
}

export function ApplicationStatusScreen(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const proStatus = useUser()?.proStatus ?? 'none';
  const isLinked = useAccess() === 'pro';
  const { data, error, retry } = useLatestApplication(userId);
  const application = data?.[0];
  // An account can have a status without an application, for example after an import.
  const status = application?.status ?? proStatus;
  const openForm = (): void => navigation.dispatch(StackActions.replace('Application'));

  if (error) {
    return (
      <Screen title="Pro Access">
        <LoadErrorState title="Your application didn’t load" error={error} onRetry={retry} />
      </Screen>
    );
  }
  if (userId !== null && data === undefined) {
    return <LoadingScreen />;
  }
  if (status === 'none') {
    return (
      <Screen title="Pro Access">
        <EmptyState
          icon="check-decagram-outline"
          title="You haven’t applied yet"
          message="Pro Access unlocks your own prices, Quick Order and client records."
          action={{ label: 'Apply for Pro Access', onPress: openForm }}
        />
      </Screen>
    );
  }
  if (application?.status === 'needs_info') {
    return <InfoRequestScreen application={application} />;
  }

  const stage = getStage(status, application?.isRevoked ?? false, isLinked);
  const { icon, title, message } = STAGE_CONTENT[stage];
  const footer = canApply(status) ? (
    <Button label="Apply again" onPress={openForm} />
  ) : (
    <Button
      label={stage === 'approved' ? 'Shop at your prices' : 'Browse the catalog'}
      onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true })}
    />
  );
  return (
    <Screen title="Pro Access" footer={footer}>
      <ScrollContent>
        <Column aria-live="polite">
          <Intro icon={icon} title={title} message={message} />
        </Column>
        <ConnectionNotice message="This will update as soon as you’re back online." />
        <ReviewerNote note={application?.reviewerNote} />
        <Timeline steps={createTimeline(stage, application)} />
        {application && <SubmissionCard application={application} />}
      </ScrollContent>
    </Screen>
  );
}
