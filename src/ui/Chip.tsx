import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** `button` opens a menu, `radio` picks one of a group and `checkbox` toggles. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isOnBlack?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  isOnBlack = false,
  icon,
}: ChipProps): ReactElement {
  const color = isSelected || isOnBlack ? 'textOnBlack' : 'text';
  const onBlackStyle = isSelected ? styles.selectedOnBlack : styles.onBlack;
  const onWhiteStyle = isSelected ? styles.selectedOnWhite : styles.onWhite;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isOnBlack ? onBlackStyle : onWhiteStyle]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionMedium" color={color} numberOfLines={1}>
          {label}
        </Text>
        {role === 'button' && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  onBlack: { backgroundColor: colors.blackRaised, borderColor: colors.blackRaised },
  selectedOnBlack: { backgroundColor: colors.gold, borderColor: colors.gold },
  onWhite: { backgroundColor: colors.surface, borderColor: colors.border },
  selectedOnWhite: { backgroundColor: colors.black, borderColor: colors.black },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
