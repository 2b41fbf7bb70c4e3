import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

/** Lays out its children from top to bottom. */
export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return (
    <View {...props} style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} />
  );
}

/** Lays out its children from left to right, centered vertically. */
export function Row({ style, ...props }: StackProps): ReactElement {
  return <Column {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1, minWidth: 0 },
});
