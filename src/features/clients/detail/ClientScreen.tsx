import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../../core/catalog/useCatalog';
import type { ScreenProps } from '../../../core/navigation';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { usePullToRefresh } from '../../../ui/usePullToRefresh';
import { useClientState, useClientSync } from '../clientHooks';
import { ClientsGate } from '../ClientsGate';
import { getSummary } from '../clientSummary';
import { ClientSwatch } from '../ClientSwatch';
import { PendingMark } from '../PendingMark';
import { RejectionNotices } from '../RejectionNotices';
import type { ClientRoutes } from '../routes';
import type { ClientProfile } from '../sync/ClientProfile';
import { ClientTabBar, type ClientTab } from './ClientTabBar';
import { ConflictNotice } from './ConflictNotice';
import { ContactTab } from './ContactTab';
import { FormulasTab } from './FormulasTab';
import { NotesTab } from './NotesTab';
import { ShadesTab } from './ShadesTab';
import type { TabProps } from './tabParts';
import { VisitsTab } from './VisitsTab';

const LONG_NAME_LENGTH = 20;

const TAB_COMPONENTS: Record<ClientTab, ComponentType<TabProps>> = {
  contact: ContactTab,
  formulas: FormulasTab,
  notes: NotesTab,
  shades: ShadesTab,
  visits: VisitsTab,
};

function ClientDetails({ profile, tab }: { profile: ClientProfile; tab: ClientTab }): ReactElement {
  const navigation = useNavigation<NavigationProp<ClientRoutes, 'Client'>>();
  const sync = useClientSync();
  const refreshControl = usePullToRefresh(() => sync.refresh());
  const { data: catalog } = useCatalog();
  const summary = getSummary(profile, catalog);
  const TabContent = TAB_COMPONENTS[tab];
  return (
    <ScrollContent refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <Row gap="lg">
        <ClientSwatch summary={summary} size={68} />
        <Column isFlexible>
          <Text
            role="heading"
            variant={profile.client.name.length > LONG_NAME_LENGTH ? 'subtitle' : 'title'}
          >
            {profile.client.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {summary.shadeLabel ?? 'No shade yet'}
          </Text>
          {profile.pendingEntryIds.includes(profile.client.id) && <PendingMark />}
        </Column>
      </Row>
      {profile.conflicts.map(conflict => (
        <ConflictNotice key={conflict.id} conflict={conflict} profile={profile} />
      ))}
      <ClientTabBar
        selectedTab={tab}
        onSelect={nextTab => navigation.setParams({ tab: nextTab })}
      />
      <TabContent profile={profile} catalog={catalog} />
    </ScrollContent>
  );
}

export function ClientScreen({ route }: ScreenProps<ClientRoutes['Client']>): ReactElement {
  const { clientId, tab = 'visits' } = route.params;
  const navigation = useNavigation();
  const profile = useClientState(state => state.profiles.get(clientId));
  const editButton = profile && (
    <Button
      label="Edit"
      accessibilityLabel="Edit client"
      variant="link"
      isCompact
      onPress={() => navigation.navigate('ClientForm', { client: profile.client })}
    />
  );
  return (
    <Screen headerAction={editButton}>
      <RejectionNotices clientId={clientId} />
      <ClientsGate>
        {profile ? (
          <ClientDetails profile={profile} tab={tab} />
        ) : (
          <EmptyState
            icon="account-off-outline"
            title="This client isn’t here"
            message="They were deleted, or belong to a salon you’ve left."
            action={{
              label: 'See all clients',
              onPress: () => navigation.navigate('Tabs', { screen: 'Clients' }, { pop: true }),
            }}
          />
        )}
      </ClientsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, gap: spacing.md },
});
