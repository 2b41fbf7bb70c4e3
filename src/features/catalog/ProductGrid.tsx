import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../contracts/format';
import type { Catalog } from '../../core/catalog/Catalog';
import { useCatalogRefresh } from '../../core/catalog/useCatalogRefresh';
import { PriceNotice } from '../../core/prices/PriceNotice';
import { usePrices } from '../../core/prices/usePrices';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { ProductMatch } from './filterProducts';
import { getPriceStatus } from './PriceLabel';
import { ProductCard } from './ProductCard';

interface ProductGridProps {
  catalog: Catalog;
  matches: ProductMatch[];
  lengthIn: number | null;
  /** Identifies the search and filters. The grid returns to the top when it changes. */
  filterKey: string;
  banner: ReactNode;
  /** Given while a search or filter is active. */
  onClear: (() => void) | undefined;
}

export function ProductGrid({
  catalog,
  matches,
  lengthIn,
  filterKey,
  banner,
  onClear,
}: ProductGridProps): ReactElement {
  const navigation = useNavigation();
  const prices = usePrices();
  const priceStatus = getPriceStatus(prices);
  const refreshControl = useCatalogRefresh();
  const listRef = useRef<FlashListRef<ProductMatch>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  return (
    <FlashList
      ref={listRef}
      data={matches}
      numColumns={2}
      keyExtractor={match => match.product.id}
      renderItem={({ item }) => (
        <ProductCard
          match={item}
          lengthIn={lengthIn}
          catalog={catalog}
          priceList={prices.data}
          priceStatus={priceStatus}
        />
      )}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <PriceNotice />
          {banner}
          <Row style={styles.summary}>
            <Text aria-live="polite" variant="caption" color="textSecondary" style={styles.count}>
              {formatCount(matches.length, 'product')}
            </Text>
            {onClear ? (
              <Button label="Clear filters" variant="link" isCompact onPress={onClear} />
            ) : (
              <Button
                label="Browse by shade"
                icon="palette-swatch-outline"
                variant="link"
                isCompact
                onPress={() => navigation.navigate('Shades')}
              />
            )}
          </Row>
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 10 },
  header: { paddingHorizontal: 6, paddingTop: spacing.lg },
  summary: { marginTop: -spacing.sm, marginRight: -spacing.sm },
  count: { flex: 1 },
});
