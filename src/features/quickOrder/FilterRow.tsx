import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../../contracts/format';
import { formatLength } from '../../core/catalog/Catalog';
import { useAccount } from '../../core/session/sessionHooks';
import { Chip } from '../../ui/Chip';
import { OptionSheet } from '../../ui/OptionSheet';
import { SearchField } from '../../ui/SearchField';
import { Row } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';
import type { ItemFilters } from './listEntries';

interface SelectedChipProps {
  isSelectedOnly: boolean;
  onToggleSelectedOnly: () => void;
}

function SelectedChip({ isSelectedOnly, onToggleSelectedOnly }: SelectedChipProps): ReactElement {
  const lineCount = useStore(useAccount().draftStore, state => state.lines.size);
  return (
    <Chip
      role="checkbox"
      label={`Selected · ${lineCount}`}
      accessibilityLabel={`Selected only, ${formatCount(lineCount, 'item')}`}
      isSelected={isSelectedOnly}
      onPress={onToggleSelectedOnly}
    />
  );
}

interface FilterRowProps extends SelectedChipProps {
  lengths: number[];
  filters: ItemFilters;
  onChange: (filters: ItemFilters) => void;
}

export function FilterRow({
  lengths,
  filters,
  onChange,
  ...selectedChipProps
}: FilterRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lengthLabel = filters.lengthIn === null ? null : formatLength(filters.lengthIn);
  return (
    <Row style={styles.row}>
      <View style={styles.search}>
        <SearchField
          label="Shade or SKU"
          isCompact
          value={filters.query}
          onChangeText={query => onChange({ ...filters, query })}
        />
      </View>
      <Chip
        label={lengthLabel ?? 'Length'}
        accessibilityLabel={`Length: ${lengthLabel ?? 'All'}`}
        isSelected={lengthLabel !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectedChip {...selectedChipProps} />
      <OptionSheet
        title="Length"
        isVisible={isSheetOpen}
        options={[
          { value: null, label: 'All' },
          ...lengths.map(value => ({ value, label: formatLength(value) })),
        ]}
        selectedValue={filters.lengthIn}
        onSelect={lengthIn => onChange({ ...filters, lengthIn })}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  search: { flexDirection: 'row', flexGrow: 1, flexBasis: 124 },
});
