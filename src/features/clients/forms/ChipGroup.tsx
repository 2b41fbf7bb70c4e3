import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../ui/Chip';
import type { Option } from '../../../ui/OptionSheet';
import { Row } from '../../../ui/Stack';
import { spacing } from '../../../ui/tokens';

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** Radio chips that wrap onto further lines. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', columnGap: spacing.sm },
});
