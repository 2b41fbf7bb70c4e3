import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Stack';
import { colors, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

type CardTone = 'outlined' | 'tinted' | 'advice' | 'danger' | 'selected';

interface CardProps extends ComponentProps<typeof Column> {
  tone?: CardTone;
}

export function Card({ tone = 'outlined', gap = 'xs', style, ...props }: CardProps): ReactElement {
  return <Column {...props} gap={gap} style={[styles.card, styles[tone], style]} />;
}

interface TouchableCardProps extends ComponentProps<typeof Touchable> {
  tone?: CardTone;
}

export function TouchableCard({
  tone = 'outlined',
  style,
  ...props
}: TouchableCardProps): ReactElement {
  return <Touchable {...props} style={[styles.card, styles.touchable, styles[tone], style]} />;
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radii.card, borderWidth: 1 },
  touchable: { gap: spacing.xs },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  tinted: { backgroundColor: colors.surfaceTinted, borderColor: colors.surfaceTinted },
  advice: { backgroundColor: colors.advice, borderColor: colors.adviceBorder },
  danger: { backgroundColor: colors.dangerFill, borderColor: colors.dangerFill },
  selected: { backgroundColor: colors.surfaceTinted, borderColor: colors.black },
});
