import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Catalog } from '../../core/catalog/Catalog';
import { useAccount } from '../../core/session/sessionHooks';
import { NO_FILTERS, type ItemFilters } from './listEntries';
import { listSections, type Section } from './sections';

/** Which rows Quick Order shows. */
export interface QuickOrderView {
  section: Section;
  filters: ItemFilters;
  /**
   * The rows of the selected-only view, or `null` outside it. It is a snapshot of the draft, so a
   * row stays in place when its quantity is edited to 0.
   */
  selectedVariantIds: string[] | null;
  setFilters: (filters: ItemFilters) => void;
  showSection: (section: Section) => void;
  showSelected: () => void;
  showAll: () => void;
}

export function useQuickOrderView(catalog: Catalog): QuickOrderView {
  const { draftStore } = useAccount();
  const [chosenSection, setChosenSection] = useState<Section | null>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedVariantIds, setSelectedVariantIds] = useState<string[] | null>(null);

  // A pasted list or a finished order changes the draft while another screen is on top.
  useFocusEffect(
    useCallback(() => {
      const variantIds = [...draftStore.getState().lines.keys()];
      setSelectedVariantIds(snapshot => (snapshot && variantIds.length > 0 ? variantIds : null));
    }, [draftStore]),
  );

  const sections = listSections(catalog);
  return {
    section: sections.find(section => section === chosenSection) ?? sections[0] ?? 'accessories',
    filters,
    selectedVariantIds,
    setFilters,
    showSection: section => {
      setChosenSection(section);
      setSelectedVariantIds(null);
    },
    showSelected: () => {
      setFilters(NO_FILTERS);
      setSelectedVariantIds([...draftStore.getState().lines.keys()]);
    },
    showAll: () => setSelectedVariantIds(null),
  };
}
