import { useMemo, type ReactElement } from 'react';
import type { Catalog } from '../../core/catalog/Catalog';
import { CatalogLoader } from '../../core/catalog/CatalogLoader';
import { useCatalog } from '../../core/catalog/useCatalog';
import { TabScreen } from '../../core/components/TabScreen';
import { CheckoutBar } from '../../core/lines/CheckoutBar';
import { usePrices } from '../../core/prices/usePrices';
import { DraftHeader } from './DraftHeader';
import { FilterRow } from './FilterRow';
import { createListEntries, filterItems } from './listEntries';
import { NoRowsState } from './NoRowsState';
import { QuickOrderList } from './QuickOrderList';
import { listItems, listSectionItems } from './sections';
import { SectionTabs } from './SectionTabs';
import { useQuickOrderView } from './useQuickOrderView';

const TITLE = 'Quick Order';

/** Does not subscribe to the draft: each row, count and total reads its own part of it. */
function QuickOrderContent({ catalog }: { catalog: Catalog }): ReactElement {
  const { data: priceList } = usePrices();
  const view = useQuickOrderView(catalog);
  const { section, filters, selectedVariantIds } = view;
  const isSelectedOnly = selectedVariantIds !== null;
  const items = useMemo(
    () =>
      selectedVariantIds
        ? listItems(catalog, selectedVariantIds)
        : listSectionItems(catalog, section),
    [catalog, section, selectedVariantIds],
  );
  const entries = useMemo(() => createListEntries(filterItems(items, filters)), [items, filters]);

  return (
    <TabScreen
      title={TITLE}
      headerContent={
        <SectionTabs
          catalog={catalog}
          selectedSection={isSelectedOnly ? null : section}
          onSelect={view.showSection}
        />
      }
      footer={<CheckoutBar source="draft" catalog={catalog} priceList={priceList} />}
    >
      <FilterRow
        lengths={catalog.lengths}
        filters={filters}
        onChange={view.setFilters}
        isSelectedOnly={isSelectedOnly}
        onToggleSelectedOnly={isSelectedOnly ? view.showAll : view.showSelected}
      />
      <QuickOrderList
        entries={entries}
        priceList={priceList}
        isSectionShown={isSelectedOnly}
        viewKey={JSON.stringify([section, isSelectedOnly, filters])}
        header={<DraftHeader catalog={catalog} onCleared={view.showAll} />}
        emptyState={<NoRowsState catalog={catalog} view={view} />}
      />
    </TabScreen>
  );
}

export function QuickOrderScreen(): ReactElement {
  const { data: catalog } = useCatalog();
  if (!catalog) {
    return (
      <TabScreen title={TITLE}>
        <CatalogLoader />
      </TabScreen>
    );
  }
  return <QuickOrderContent catalog={catalog} />;
}
