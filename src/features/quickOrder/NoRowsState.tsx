import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Catalog } from '../../core/catalog/Catalog';
import { EmptyState } from '../../ui/EmptyState';
import { filterItems, NO_FILTERS } from './listEntries';
import { listSectionItems, listSections, SECTION_LABELS } from './sections';
import type { QuickOrderView } from './useQuickOrderView';

/** Below this window height, the illustration pushes the message under the footer. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 760;

interface NoRowsStateProps {
  catalog: Catalog;
  view: QuickOrderView;
}

export function NoRowsState({ catalog, view }: NoRowsStateProps): ReactElement {
  const isIllustrationHidden = useWindowDimensions().height < MIN_HEIGHT_FOR_ILLUSTRATION;
  if (view.selectedVariantIds?.length === 0) {
    return (
      <EmptyState
        isIllustrationHidden={isIllustrationHidden}
        icon="playlist-check"
        title="Nothing selected yet"
        message="Every item that you give a quantity shows here."
        action={{ label: 'Show all items', variant: 'secondary', onPress: view.showAll }}
      />
    );
  }
  const clearAction = { label: 'Clear filters', onPress: () => view.setFilters(NO_FILTERS) };
  const matchingSection = listSections(catalog).find(
    section => filterItems(listSectionItems(catalog, section), view.filters).length > 0,
  );
  if (!matchingSection) {
    return (
      <EmptyState
        isIllustrationHidden={isIllustrationHidden}
        icon="magnify"
        title="Nothing matches"
        message="Try a shade name, a code like 613, or a SKU."
        action={{ ...clearAction, variant: 'secondary' }}
      />
    );
  }
  return (
    <EmptyState
      isIllustrationHidden={isIllustrationHidden}
      icon="magnify"
      title="Nothing matches here"
      message={`We found it under ${SECTION_LABELS[matchingSection]}.`}
      action={{
        label: `Show ${SECTION_LABELS[matchingSection]}`,
        variant: 'secondary',
        onPress: () => view.showSection(matchingSection),
      }}
      secondaryAction={clearAction}
    />
  );
}
