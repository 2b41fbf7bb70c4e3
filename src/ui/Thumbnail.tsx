import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { colors, radii } from './tokens';

interface ThumbnailProps {
  /** Without a URL, the cream well shows a placeholder icon. */
  url: string | null | undefined;
  width?: number | '100%';
  height?: number | '100%';
  radius?: number;
}

/** A decorative image. Text beside it must name what it shows. */
export function Thumbnail({
  url,
  width = 44,
  height = 52,
  radius = radii.swatch,
}: ThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[styles.well, { width, height, borderRadius: radius }]}>
      {url ? (
        <Image source={{ uri: url }} resizeMode="cover" style={styles.image} />
      ) : (
        <Icon name="image-outline" color="borderStrong" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.imageWell,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
});
