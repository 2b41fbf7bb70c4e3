import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radii, type ColorName } from './tokens';

const TONES = {
  neutral: { text: 'textSecondary', fill: 'imageWell' },
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;
export type TagTone = keyof typeof TONES;

interface TagProps {
  label: string;
  tone?: TagTone;
}

export function Tag({ label, tone = 'neutral' }: TagProps): ReactElement {
  const { text, fill } = TONES[tone];
  return (
    // The outer row keeps the tag as wide as its label in a column, and centered in a row.
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
        <Text variant="micro" color={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  tag: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 4, borderRadius: radii.control },
});
