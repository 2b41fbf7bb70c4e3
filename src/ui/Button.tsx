import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface Appearance {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const APPEARANCES = {
  primary: { text: 'textOnBlack', fill: 'black' },
  secondary: { text: 'text', fill: 'surface', border: 'borderStrong' },
  danger: { text: 'danger', fill: 'dangerFill' },
  link: { text: 'gold' },
  primaryOnBlack: { text: 'text', fill: 'surface' },
  secondaryOnBlack: { text: 'textOnBlack', border: 'blackBorder' },
  linkOnBlack: { text: 'goldOnBlack' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  /** Shares the width of a `Row`. */
  isFlexible?: boolean;
}

function getAppearance(variant: keyof typeof APPEARANCES, isDisabled: boolean): Appearance {
  const appearance: Appearance = APPEARANCES[variant];
  return isDisabled ? { text: 'textSecondary', fill: appearance.fill && 'imageWell' } : appearance;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  isFlexible = false,
}: ButtonProps): ReactElement {
  const { text, fill, border } = getAppearance(variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        variant.startsWith('link') && styles.link,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={text} />}
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
    gap: spacing.xs,
  },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
