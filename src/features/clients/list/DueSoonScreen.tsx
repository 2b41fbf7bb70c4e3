import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../../contracts/format';
import { sumQuantities, type LabeledLine } from '../../../../contracts/lines';
import { useFillBag } from '../../../core/catalog/useFillBag';
import { Button } from '../../../ui/Button';
import { TouchableCard } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { Screen } from '../../../ui/Screen';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { usePullToRefresh } from '../../../ui/usePullToRefresh';
import { useClientSync } from '../clientHooks';
import { ClientsGate } from '../ClientsGate';
import type { ClientSummary } from '../clientSummary';
import { ClientSwatch } from '../ClientSwatch';
import { describeLines } from '../entryText';
import { findLastInstall, getDueStatus, isDueSoon, type DueStatus } from '../moveUp';
import { useClientSummaries } from '../useClientSummaries';

interface DueClient {
  id: string;
  summary: ClientSummary;
  status: DueStatus;
  lines: LabeledLine[];
}

/** Returns the clients who are due soon, earliest first. */
function listDueClients(summaries: ClientSummary[], today: Date): DueClient[] {
  return summaries
    .flatMap(summary => {
      const { moveUpDate, profile } = summary;
      if (!isDueSoon(moveUpDate, today)) {
        return [];
      }
      const lines = findLastInstall(profile)?.lines ?? [];
      return { id: profile.client.id, summary, status: getDueStatus(moveUpDate, today), lines };
    })
    .sort((first, second) => Number(first.summary.moveUpDate) - Number(second.summary.moveUpDate));
}

interface DueClientCardProps {
  dueClient: DueClient;
  isSelected: boolean;
  onToggle: () => void;
}

function DueClientCard({ dueClient, isSelected, onToggle }: DueClientCardProps): ReactElement {
  const { summary, status, lines } = dueClient;
  const hasHair = lines.length > 0;
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isSelected}
      disabled={!hasHair}
      tone={isSelected ? 'selected' : 'outlined'}
      onPress={onToggle}
      style={styles.card}
    >
      <Row gap="md">
        <ClientSwatch summary={summary} />
        <Column gap="xs" isFlexible>
          <Row gap="sm" style={styles.title}>
            <Text variant="bodyStrong">{summary.profile.client.name}</Text>
            <Tag {...status} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {hasHair ? describeLines(lines) : 'No hair recorded yet'}
          </Text>
        </Column>
        {hasHair && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isSelected ? 'black' : 'textSecondary'}
          />
        )}
      </Row>
    </TouchableCard>
  );
}

export function DueSoonScreen(): ReactElement {
  const sync = useClientSync();
  const fillBag = useFillBag();
  const refreshControl = usePullToRefresh(() => sync.refresh());
  const dueClients = listDueClients(useClientSummaries(), new Date());
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const orderableIds = dueClients.filter(({ lines }) => lines.length > 0).map(({ id }) => id);
  const lines = dueClients.filter(({ id }) => selectedIds.includes(id)).flatMap(due => due.lines);
  const hasSelection = lines.length > 0;

  function toggleClient(clientId: string): void {
    setSelectedIds(ids =>
      ids.includes(clientId) ? ids.filter(id => id !== clientId) : [...ids, clientId],
    );
  }

  function addToBag(): void {
    fillBag(lines, 'merge');
    setSelectedIds([]);
  }

  const selectAllButton = (
    <Button
      label={hasSelection ? 'Clear' : 'Select all'}
      variant="link"
      isCompact
      onPress={() => setSelectedIds(hasSelection ? [] : orderableIds)}
    />
  );
  const addButton = (
    <Button
      label={
        hasSelection ? `Add ${formatCount(sumQuantities(lines), 'pack')} to bag` : 'Add to bag'
      }
      isDisabled={!hasSelection}
      onPress={addToBag}
    />
  );

  return (
    <Screen
      title="Due soon"
      headerAction={orderableIds.length > 0 && selectAllButton}
      footer={orderableIds.length > 0 && addButton}
    >
      <ClientsGate>
        {dueClients.length === 0 ? (
          <EmptyState
            icon="calendar-check-outline"
            title="Nobody is due"
            message="Record the hair used at a visit, and that client appears here two weeks before their move-up."
          />
        ) : (
          <FlashList
            data={dueClients}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <DueClientCard
                dueClient={item}
                isSelected={selectedIds.includes(item.id)}
                onToggle={() => toggleClient(item.id)}
              />
            )}
            ListHeaderComponent={
              <Text color="textSecondary" style={styles.intro}>
                Choose who needs new hair. We’ll add the packs from their last install.
              </Text>
            }
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          />
        )}
      </ClientsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  intro: { paddingBottom: spacing.lg },
  card: { marginBottom: spacing.sm },
  title: { flexWrap: 'wrap', rowGap: spacing.xs },
});
