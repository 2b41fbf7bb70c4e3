import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii } from './tokens';

interface ThumbnailProps {
  /** The cream well shows alone while the image loads, and when there is none. */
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
      {url ? <Image source={{ uri: url }} resizeMode="cover" style={styles.image} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { backgroundColor: colors.imageWell, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
