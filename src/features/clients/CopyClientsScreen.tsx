import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { copyOwnClients, countOwnClients, type CopiedPage } from '../../../contracts/clients';
import { getUserMessage } from '../../../contracts/errors';
import { formatCount } from '../../../contracts/format';
import { LoadErrorState } from '../../core/components/LoadErrorState';
import type { CallFunction } from '../../core/firebase/callFunction';
import type { ScreenProps } from '../../core/navigation';
import { useCurrentSalon } from '../../core/salons/salonHooks';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { ListSkeleton } from '../../ui/Skeleton';
import { showToast } from '../../ui/toast';
import { useClientSync } from './clientHooks';
import type { ClientRoutes } from './routes';

const TITLE = 'Your clients';

/** Resolves with the number of clients copied. `onProgress` also counts the skipped ones. */
async function copyAllPages(
  callFunction: CallFunction,
  onProgress: (processedCount: number) => void,
): Promise<number> {
  let copiedCount = 0;
  let skippedCount = 0;
  let cursor: string | null = null;
  do {
    const page: CopiedPage = await callFunction(copyOwnClients, { cursor });
    copiedCount += page.copiedCount;
    skippedCount += page.skippedCount;
    cursor = page.nextCursor;
    onProgress(copiedCount + skippedCount);
  } while (cursor !== null);
  return copiedCount;
}

function CopyOffer({ clientCount }: { clientCount: number }): ReactElement {
  const navigation = useNavigation();
  const { callFunction } = useAccount();
  const salonName = useCurrentSalon().data?.name ?? 'your salon';
  const [processedCount, setProcessedCount] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => copyAllPages(callFunction, setProcessedCount),
    onSuccess: copiedCount =>
      showToast(
        copiedCount > 0
          ? `${formatCount(copiedCount, 'client')} copied`
          : 'Your clients are already in this salon',
      ),
  });

  const footer = (
    <>
      {error && <Notice tone="danger" message={getUserMessage(error)} />}
      {isPending && (
        <ProgressBar fraction={processedCount / clientCount} accessibilityLabel="Copying clients" />
      )}
      <Button
        label={`Copy ${formatCount(clientCount, 'client')}`}
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: () => navigation.goBack() })}
      />
      <Button label="Not now" variant="link" isDisabled={isPending} onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen title={TITLE} isModal footer={footer}>
      <ScrollContent>
        <Intro
          icon="account-multiple-plus-outline"
          title="Bring your clients with you?"
          message={`You have ${formatCount(clientCount, 'client')} of your own. Copy them to ${salonName} now, or later from the Clients tab.`}
        />
        <ListGroup>
          <ListRow
            icon="account-group-outline"
            title="The whole team sees them"
            description="With their formulas, notes, visits, shades and photos."
          />
          <ListRow
            icon="content-copy"
            title="You keep your originals"
            description="If you leave, the copies stay with the salon."
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

export function CopyClientsScreen({
  route,
}: ScreenProps<ClientRoutes['CopyClients']>): ReactElement {
  const navigation = useNavigation();
  const { callFunction } = useAccount();
  const sync = useClientSync();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['ownClientCount'],
    queryFn: async () => {
      await sync.replayEdits();
      return callFunction(countOwnClients, {});
    },
    gcTime: 0,
  });
  const hasNoClients = data?.clientCount === 0;
  const isRequested = route.params?.isRequested;

  useEffect(() => {
    if (hasNoClients) {
      navigation.goBack();
      if (isRequested) {
        showToast('You have no clients of your own to copy');
      }
    }
  }, [hasNoClients, isRequested, navigation]);

  if (data && !hasNoClients) {
    return <CopyOffer clientCount={data.clientCount} />;
  }
  return (
    <Screen title={TITLE} isModal>
      {error && !isFetching ? (
        <LoadErrorState title="Your clients didn’t load" error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton rowCount={3} />
      )}
    </Screen>
  );
}
