import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  cancelDeletion,
  DELETION_DELAY_DAYS,
  requestDeletion,
  type DeletionRequest,
} from '../../../contracts/account';
import { LoadErrorState } from '../../core/components/LoadErrorState';
import { formatDate, formatDateTime } from '../../core/dates';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Intro } from '../../ui/Intro';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { ListSkeleton } from '../../ui/Skeleton';
import { Timeline } from '../../ui/Timeline';
import { showErrorToast, showToast } from '../../ui/toast';
import { DeletionEffects } from './DeletionEffects';
import { useDeletionRequest } from './useDeletionRequest';

function RequestIntro(): ReactElement {
  return (
    <Intro
      icon="trash-can-outline"
      title="Delete your account?"
      message={`You’ll have ${DELETION_DELAY_DAYS} days to change your mind. After that, it can’t be undone.`}
    />
  );
}

function RequestStatus({ request }: { request: DeletionRequest }): ReactElement {
  return (
    <>
      <Intro
        icon="calendar-remove-outline"
        title={`We’ll delete your account on ${formatDate(request.dueAt)}`}
        message="Everything works as usual until then."
      />
      <Timeline
        steps={[
          { title: 'Requested', state: 'done', description: formatDateTime(request.createdAt) },
          {
            title: `${DELETION_DELAY_DAYS} days to change your mind`,
            state: 'current',
            description: `Until ${formatDateTime(request.dueAt)}`,
          },
          { title: 'Deleted for good', state: 'upcoming' },
        ]}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { callFunction } = useAccount();
  const { data: request, error, retry } = useDeletionRequest();
  const [isConfirming, setIsConfirming] = useState(false);
  const submission = useMutation({
    mutationFn: () => callFunction(requestDeletion, {}),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });
  const cancellation = useMutation({
    mutationFn: () => callFunction(cancelDeletion, {}),
    onSuccess: () => showToast('Deletion canceled. Your account stays.'),
    onError: showErrorToast,
  });

  if (request === undefined) {
    return (
      <Screen title="Delete account">
        {error ? (
          <LoadErrorState title="This didn’t load" error={error} onRetry={retry} />
        ) : (
          <ListSkeleton rowCount={4} />
        )}
      </Screen>
    );
  }
  const footer = request ? (
    <Button label="Keep my account" isBusy={cancellation.isPending} onPress={cancellation.mutate} />
  ) : (
    <Button label="Request deletion" variant="danger" onPress={() => setIsConfirming(true)} />
  );
  return (
    <Screen title="Delete account" footer={footer}>
      <ScrollContent>
        {request ? <RequestStatus request={request} /> : <RequestIntro />}
        <DeletionEffects />
      </ScrollContent>
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Delete in ${DELETION_DELAY_DAYS} days?`}
        message="Until then you can keep using Weftline, and cancel from this screen."
        confirmLabel="Delete my account"
        isDestructive
        isBusy={submission.isPending}
        onConfirm={submission.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
