import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TabScreen } from '../../core/components/TabScreen';
import { useUser } from '../../core/session/sessionHooks';
import type { ButtonProps } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { Column, Row } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';
import { useSalonId } from './clientHooks';
import { ClientsGate } from './ClientsGate';
import { ClientList, SEARCH_LABEL } from './list/ClientList';
import { ClientListHeader } from './list/ClientListHeader';
import { RejectionNotices } from './RejectionNotices';
import { useClientSummaries } from './useClientSummaries';

export function ClientsScreen(): ReactElement {
  const navigation = useNavigation();
  const salonId = useSalonId();
  const ownSalonId = useUser()?.ownSalonId;
  const summaries = useClientSummaries();
  const [query, setQuery] = useState('');

  const addClient = (): void => navigation.navigate('ClientForm', {});
  const copyAction: ButtonProps | undefined =
    ownSalonId && ownSalonId !== salonId
      ? {
          label: 'Copy my own clients',
          onPress: () => navigation.navigate('CopyClients', { isRequested: true }),
        }
      : undefined;

  const searchBar = (
    <Row gap="sm" style={styles.searchBar}>
      <Column isFlexible>
        <SearchField label={SEARCH_LABEL} value={query} onChangeText={setQuery} />
      </Column>
      <IconButton icon="plus" accessibilityLabel="Add client" isFilled onPress={addClient} />
    </Row>
  );

  return (
    <TabScreen title="Clients" headerContent={salonId && searchBar}>
      <RejectionNotices />
      <ClientsGate>
        {summaries.length === 0 ? (
          <EmptyState
            icon="account-plus-outline"
            title="Add your first client"
            message="Keep their formulas, shades and visits, and reorder their hair in one tap."
            action={{ label: 'Add a client', onPress: addClient }}
            secondaryAction={copyAction}
          />
        ) : (
          <ClientList
            summaries={summaries}
            query={query}
            header={<ClientListHeader summaries={summaries} action={copyAction} />}
            onSelect={clientId => navigation.navigate('Client', { clientId })}
          />
        )}
      </ClientsGate>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
