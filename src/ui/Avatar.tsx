import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radii } from './tokens';

interface AvatarProps {
  /** A name or an email address. */
  name: string;
  isLarge?: boolean;
}

/** A disc with the first letter of `name`. */
export function Avatar({ name, isLarge = false }: AvatarProps): ReactElement {
  const [initial = ''] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text
        variant={isLarge ? 'title' : 'bodyStrong'}
        color="goldOnBlack"
        maxFontSizeMultiplier={1}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.black,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64 },
});
