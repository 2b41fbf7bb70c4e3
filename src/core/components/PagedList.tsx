import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../ui/Notice';
import { ListSkeleton } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { usePullToRefresh } from '../../ui/usePullToRefresh';
import type { PagedData } from '../firebase/usePagedQuery';
import { useIsOnline } from '../session/sessionHooks';
import { LoadErrorState } from './LoadErrorState';

interface PagedListProps<Item> {
  result: PagedData<Item>;
  errorTitle: string;
  emptyState: ReactElement;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  /** Defaults to subscribing again. */
  onRefresh?: () => unknown;
}

/** A live list of cards with its loading, error, empty and offline states. */
export function PagedList<Item extends { id: string }>({
  result: { data: items, error, retry, loadMore },
  errorTitle,
  emptyState,
  renderItem,
  onRefresh = retry,
}: PagedListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(onRefresh);
  if (error) {
    return <LoadErrorState title={errorTitle} error={error} onRetry={retry} />;
  }
  if (!items) {
    return <ListSkeleton />;
  }
  if (items.length === 0) {
    return emptyState;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.item}>{renderItem(item, items[index - 1])}</View>
      )}
      ListHeaderComponent={
        isOnline ? null : (
          <View style={styles.item}>
            <Notice icon="wifi-off" message="You’re offline. This list may be out of date." />
          </View>
        )
      }
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      // A new first item appears at the top, without moving a list that is scrolled further down.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  item: { paddingBottom: 10 },
});
