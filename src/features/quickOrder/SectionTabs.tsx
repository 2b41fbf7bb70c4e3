import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../../contracts/format';
import { sumQuantities } from '../../../contracts/lines';
import type { Catalog } from '../../core/catalog/Catalog';
import { useAccount } from '../../core/session/sessionHooks';
import { Chip, ChipRow } from '../../ui/Chip';
import { getSection, listSections, SECTION_LABELS, type Section } from './sections';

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
  return (
    <ChipRow>
      {listSections(props.catalog).map(section => (
        <SectionTab key={section} section={section} {...props} />
      ))}
    </ChipRow>
  );
}
