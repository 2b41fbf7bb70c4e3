import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CatalogLoader } from '../../core/catalog/CatalogLoader';
import { useCatalog } from '../../core/catalog/useCatalog';
import { TabScreen } from '../../core/components/TabScreen';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/tokens';
import { FilterBar } from './FilterBar';
import { filterProducts, NO_FILTERS, searchProducts } from './filterProducts';
import { ProductGrid } from './ProductGrid';
import { ProductGridSkeleton } from './ProductGridSkeleton';

export function CatalogScreen({ reorderCard }: { reorderCard: ReactNode }): ReactElement {
  const { data: catalog } = useCatalog();
  const [typedQuery, setTypedQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = useDeferredValue(typedQuery);
  const searchMatches = useMemo(
    () => (catalog ? searchProducts(catalog, query) : []),
    [catalog, query],
  );
  const matches = useMemo(() => filterProducts(searchMatches, filters), [searchMatches, filters]);
  const isFiltered = query.trim() !== '' || Object.values(filters).some(value => value !== null);

  function clearFilters(): void {
    setTypedQuery('');
    setFilters(NO_FILTERS);
  }

  function renderContent(): ReactElement {
    if (!catalog) {
      return <CatalogLoader skeleton={<ProductGridSkeleton />} />;
    }
    if (matches.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title="Nothing matches"
          message="Try a shade name, a code like 613, or fewer filters."
          action={{ label: 'Clear filters', onPress: clearFilters }}
        />
      );
    }
    return (
      <ProductGrid
        catalog={catalog}
        matches={matches}
        lengthIn={filters.lengthIn}
        filterKey={JSON.stringify([query, filters])}
        banner={isFiltered ? null : reorderCard}
        onClear={isFiltered ? clearFilters : undefined}
      />
    );
  }

  return (
    <TabScreen
      title="Weftline"
      headerContent={
        <>
          <View style={styles.search}>
            <SearchField
              label="Search shade, method or SKU"
              value={typedQuery}
              onChangeText={setTypedQuery}
            />
          </View>
          <FilterBar
            lengths={catalog?.lengths ?? []}
            matches={searchMatches}
            filters={filters}
            onChange={setFilters}
          />
        </>
      }
    >
      {renderContent()}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});
