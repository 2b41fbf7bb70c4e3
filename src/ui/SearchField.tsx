import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { colors, fonts, MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A pill that shares a `Row` with chips. */
  isCompact?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  isCompact,
}: SearchFieldProps): ReactElement {
  return (
    <Row
      gap={isCompact ? 'xs' : 'sm'}
      isFlexible={isCompact}
      style={[styles.field, isCompact && styles.compact]}
    >
      <Icon name="magnify" size={isCompact ? 18 : 22} color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={1.3}
        style={[styles.input, isCompact && styles.compactInput]}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
          <Icon name="close-circle" size={18} color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compact: { borderRadius: radii.pill, height: 38 },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
  compactInput: { fontSize: 13 },
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
