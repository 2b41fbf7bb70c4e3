import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  badgeCount?: number;
  /** Draws a white disc behind the icon, for use over an image. */
  isFilled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  badgeCount = 0,
  isFilled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} size={26} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="micro" isNumeric maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surface, borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.goldOnBlack,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
