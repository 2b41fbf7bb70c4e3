import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { colors, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown at the end of the row, for example a result count. */
  detail?: string;
}

interface OptionSheetProps<Value> extends SheetProps {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Picks one of a short list, and closes. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value, label, detail }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={detail ? `${label}, ${detail}` : label}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(value);
                sheetProps.onClose();
              }}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'black' : 'textSecondary'}
              />
              <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
                {label}
              </Text>
              <Text variant="caption" color="textSecondary" isNumeric>
                {detail}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
});
