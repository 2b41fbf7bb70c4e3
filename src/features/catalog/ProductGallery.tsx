import { useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Product, Shade } from '../../../contracts/catalog';
import { Row } from '../../ui/Stack';
import { colors, radii, spacing } from '../../ui/tokens';

const HEIGHT_FRACTION = 0.46;

interface ProductGalleryProps {
  product: Product;
  shade: Shade | null;
}

/** Pages through the product's images in `shade`, then a close-up of the shade. */
export function ProductGallery({ product, shade }: ProductGalleryProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const pageSize = { width, height: Math.round(height * HEIGHT_FRACTION) };
  const images = product.images.filter(
    ({ shadeCode }) => shadeCode === null || shadeCode === shade?.code,
  );
  const pageCount = images.length + (shade ? 1 : 0);

  return (
    <View style={styles.gallery}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {images.map(({ url }) => (
          <View key={url} style={[pageSize, { paddingTop: insets.top / 2 }]}>
            <Image
              alt={[product.title, shade?.name].filter(Boolean).join(' in ')}
              source={{ uri: url }}
              resizeMode="contain"
              style={styles.image}
            />
          </View>
        ))}
        {shade && (
          <Image
            alt={`Close-up of ${shade.name}`}
            source={{ uri: shade.swatchUrl }}
            resizeMode="cover"
            style={pageSize}
          />
        )}
      </ScrollView>
      {pageCount > 1 && (
        <Row gap="xs" style={styles.dots}>
          {Array.from({ length: pageCount }, (_, index) => (
            <View key={index} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { backgroundColor: colors.imageWell },
  image: { flex: 1 },
  dots: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  activeDot: { width: 14, backgroundColor: colors.black },
});
