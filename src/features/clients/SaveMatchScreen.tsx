import { StackActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveMatchToClient } from '../../../contracts/clients';
import { commonErrors, getUserMessage } from '../../../contracts/errors';
import type { ScreenProps } from '../../core/navigation';
import { useAccount, useIsOnline } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { ListSkeleton } from '../../ui/Skeleton';
import { showToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { useClientSync, useSalonId } from './clientHooks';
import { ClientsGate } from './ClientsGate';
import { ClientList, SEARCH_LABEL } from './list/ClientList';
import type { ClientRoutes } from './routes';
import { useClientSummaries } from './useClientSummaries';

type SaveMatchParams = ClientRoutes['SaveMatchToClient'];
type SaveMatchNavigation = NavigationProp<ClientRoutes, 'SaveMatchToClient'>;

function ClientChooser({ onSelect }: { onSelect: (clientId: string) => void }): ReactElement {
  const summaries = useClientSummaries();
  const [query, setQuery] = useState('');
  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="account-plus-outline"
        title="Add your first client"
        message="We’ll save this shade and photo to their profile."
      />
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField label={SEARCH_LABEL} value={query} onChangeText={setQuery} />
      </View>
      <ClientList summaries={summaries} query={query} onSelect={onSelect} />
    </>
  );
}

/** Saves the match on mount, then shows the client's Shades tab. */
function MatchSaver({ matchId, shadeCode, clientId }: Required<SaveMatchParams>): ReactElement {
  const navigation = useNavigation<SaveMatchNavigation>();
  const { callFunction } = useAccount();
  const isOnline = useIsOnline();
  const sync = useClientSync();
  const { mutate, error, isSuccess } = useMutation({
    mutationFn: async () => {
      // A client who was just created is still in the queue.
      await sync.replayEdits();
      const { edits } = sync.store.getState();
      if (edits.some(edit => edit.action === 'create' && edit.entryId === clientId)) {
        throw commonErrors.create(isOnline ? 'unreachable' : 'offline', 'The client is queued');
      }
      await callFunction(saveMatchToClient, { matchId, shadeCode, clientId });
    },
  });

  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (isSuccess) {
      showToast('Shade and photo saved');
      // Returns to the client that the match started from, or else replaces this screen.
      navigation.dispatch(StackActions.popTo('Client', { clientId, tab: 'shades' }));
    }
  }, [isSuccess, navigation, clientId]);

  if (!error) {
    return <ListSkeleton rowCount={3} />;
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title="The shade wasn’t saved"
      message={getUserMessage(error)}
      action={{ label: 'Try again', onPress: () => mutate() }}
      secondaryAction={{
        label: 'Choose another client',
        onPress: () => navigation.setParams({ clientId: undefined }),
      }}
    />
  );
}

export function SaveMatchScreen({ route }: ScreenProps<SaveMatchParams>): ReactElement {
  const { clientId, ...match } = route.params;
  const navigation = useNavigation<SaveMatchNavigation>();
  const canAddClient = useSalonId() !== null && clientId === undefined;
  const addButton = (
    <Button
      label="New client"
      icon="plus"
      onPress={() => navigation.navigate('ClientForm', { match })}
    />
  );
  return (
    <Screen title="Save to client" footer={canAddClient && addButton}>
      <ClientsGate>
        {clientId === undefined ? (
          <ClientChooser onSelect={id => navigation.setParams({ clientId: id })} />
        ) : (
          <MatchSaver {...match} clientId={clientId} />
        )}
      </ClientsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});
