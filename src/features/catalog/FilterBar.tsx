import { useState, type ReactElement } from 'react';
import {
  METHOD_LABELS,
  METHODS,
  SHADE_FAMILIES,
  SHADE_FAMILY_LABELS,
} from '../../../contracts/catalog';
import { formatCount } from '../../../contracts/format';
import { formatLength } from '../../core/catalog/Catalog';
import { Chip, ChipRow } from '../../ui/Chip';
import { OptionSheet, type Option } from '../../ui/OptionSheet';
import { filterProducts, type CatalogFilters, type ProductMatch } from './filterProducts';

interface FilterProps {
  matches: ProductMatch[];
  filters: CatalogFilters;
  onChange: (filters: CatalogFilters) => void;
}

interface FilterChipProps<Name extends keyof CatalogFilters> extends FilterProps {
  name: Name;
  title: string;
  options: Option<CatalogFilters[Name]>[];
}

/** Each option shows how many products it would leave, given the search and the other filters. */
function FilterChip<Name extends keyof CatalogFilters>({
  name,
  title,
  options,
  matches,
  filters,
  onChange,
}: FilterChipProps<Name>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [countedOptions, setCountedOptions] = useState(options);
  const selectedLabel = options.find(option => option.value === filters[name])?.label;

  function openSheet(): void {
    const allOption = { value: null as CatalogFilters[Name], label: 'All' };
    setCountedOptions(
      [allOption, ...options].map(option => {
        const resultCount = filterProducts(matches, { ...filters, [name]: option.value }).length;
        return { ...option, detail: formatCount(resultCount, 'product') };
      }),
    );
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        accessibilityLabel={`${title}: ${selectedLabel ?? 'All'}`}
        isOnBlack
        isSelected={selectedLabel !== undefined}
        onPress={openSheet}
      />
      <OptionSheet
        title={title}
        isVisible={isOpen}
        options={countedOptions}
        selectedValue={filters[name]}
        onSelect={value => onChange({ ...filters, [name]: value })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const CATEGORY_OPTIONS: Option<CatalogFilters['category']>[] = [
  { value: 'hair', label: 'Hair' },
  { value: 'accessory', label: 'Accessories' },
];
const METHOD_OPTIONS = METHODS.map(value => ({ value, label: METHOD_LABELS[value] }));
const FAMILY_OPTIONS = SHADE_FAMILIES.map(value => ({ value, label: SHADE_FAMILY_LABELS[value] }));

export function FilterBar({
  lengths,
  ...props
}: FilterProps & { lengths: number[] }): ReactElement {
  const lengthOptions = lengths.map(value => ({ value, label: formatLength(value) }));
  return (
    <ChipRow>
      <FilterChip name="method" title="Method" options={METHOD_OPTIONS} {...props} />
      <FilterChip name="lengthIn" title="Length" options={lengthOptions} {...props} />
      <FilterChip name="shadeFamily" title="Shade family" options={FAMILY_OPTIONS} {...props} />
      <FilterChip name="category" title="Category" options={CATEGORY_OPTIONS} {...props} />
    </ChipRow>
  );
}
