import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../../contracts/format';
import { sumQuantities } from '../../../contracts/lines';
import type { Catalog } from '../../core/catalog/Catalog';
import { useAccount } from '../../core/session/sessionHooks';
import { Chip } from '../../ui/Chip';
import { spacing } from '../../ui/tokens';
import { getSection, listSections, SECTION_LABELS, type Section } from './sections';

/** Keeps part of the previous tab in view, to show that the row scrolls. */
const SELECTED_TAB_INSET = 96;

interface SectionTabsProps {
  catalog: Catalog;
  selectedSection: Section | null;
  onSelect: (section: Section) => void;
}

function SectionTab({
  catalog,
  section,
  selectedSection,
  onSelect,
}: SectionTabsProps & { section: Section }): ReactElement {
  const packCount = useStore(useAccount().draftStore, state =>
    sumQuantities(
      [...state.lines.values()].filter(line => {
        const item = catalog.itemsByVariantId.get(line.variantId);
        return item?.variant.available && getSection(item) === section;
      }),
    ),
  );
  const label = SECTION_LABELS[section];
  return (
    <Chip
      role="radio"
      label={packCount > 0 ? `${label} · ${packCount}` : label}
      accessibilityLabel={packCount > 0 ? `${label}, ${formatCount(packCount, 'pack')}` : label}
      isOnBlack
      isSelected={section === selectedSection}
      onPress={() => onSelect(section)}
    />
  );
}

export function SectionTabs(props: SectionTabsProps): ReactElement {
  const { catalog, selectedSection } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsBySection = useRef(new Map<Section, number>());

  useEffect(() => {
    const offset = selectedSection && offsetsBySection.current.get(selectedSection);
    if (offset) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_TAB_INSET) });
    }
  }, [selectedSection]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Method"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}
    >
      {listSections(catalog).map(section => (
        <View
          key={section}
          onLayout={event => offsetsBySection.current.set(section, event.nativeEvent.layout.x)}
        >
          <SectionTab section={section} {...props} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
