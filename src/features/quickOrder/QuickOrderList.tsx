import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PriceList } from '../../../contracts/prices';
import { useCatalogRefresh } from '../../core/catalog/useCatalogRefresh';
import { spacing } from '../../ui/tokens';
import { DraftRow } from './DraftRow';
import { GroupHeader } from './GroupHeader';
import { getEntryKey, type ListEntry } from './listEntries';
import { useRowFocus } from './useRowFocus';

interface QuickOrderListProps {
  entries: ListEntry[];
  priceList: PriceList | undefined;
  isSectionShown: boolean;
  /** Identifies the tab and filters. The list returns to the top when it changes. */
  viewKey: string;
  header: ReactElement;
  emptyState: ReactElement;
}

export function QuickOrderList({
  entries,
  priceList,
  isSectionShown,
  viewKey,
  header,
  emptyState,
}: QuickOrderListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const rowFocus = useRowFocus(listRef, entries);
  const refreshControl = useCatalogRefresh();
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={getEntryKey}
      getItemType={entry => entry.type}
      renderItem={({ item: { type, item } }) =>
        type === 'header' ? (
          <GroupHeader item={item} isSectionShown={isSectionShown} />
        ) : (
          <DraftRow item={item} priceList={priceList} rowFocus={rowFocus} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
