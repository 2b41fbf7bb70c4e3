import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../ui/EmptyState';
import { spacing } from '../../../ui/tokens';
import { usePullToRefresh } from '../../../ui/usePullToRefresh';
import { useClientSync } from '../clientHooks';
import { searchClients } from '../clientSearch';
import type { ClientSummary } from '../clientSummary';
import { ClientRow } from './ClientRow';

export const SEARCH_LABEL = 'Search clients';

interface ClientListProps {
  summaries: ClientSummary[];
  query: string;
  /** Hidden during a search. */
  header?: ReactElement;
  onSelect: (clientId: string) => void;
}

export function ClientList({ summaries, query, header, onSelect }: ClientListProps): ReactElement {
  const sync = useClientSync();
  const refreshControl = usePullToRefresh(() => sync.refresh());
  const matches = useMemo(() => searchClients(summaries, query), [summaries, query]);
  const listRef = useRef<FlashListRef<ClientSummary>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No matching clients"
        message="Try part of a name, phone number, email address or shade."
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyExtractor={summary => summary.profile.client.id}
      renderItem={({ item }) => <ClientRow summary={item} onSelect={onSelect} />}
      ListHeaderComponent={query === '' ? header : undefined}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
