import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PriceList } from '../../../contracts/prices';
import type { Catalog } from '../../core/catalog/Catalog';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { ProductMatch } from './filterProducts';
import { PriceLabel, type PriceStatus } from './PriceLabel';
import {
  formatLengthRange,
  formatLowestPrice,
  formatShadeCount,
  getProductImageUrl,
  getProductKind,
  getProductName,
  listShadeCodes,
} from './productText';

interface ProductCardProps {
  match: ProductMatch;
  lengthIn: number | null;
  catalog: Catalog;
  priceList: PriceList | undefined;
  priceStatus: PriceStatus;
}

/** Shows, prices and opens the variants that match the search and the length filter. */
export const ProductCard = memo(function ProductCard({
  match,
  lengthIn,
  catalog,
  priceList,
  priceStatus,
}: ProductCardProps): ReactElement {
  const navigation = useNavigation();
  const { product } = match;
  const variants = match.variants.filter(
    variant => lengthIn === null || variant.lengthIn === lengthIn,
  );
  const [shadeCode, ...otherShadeCodes] = listShadeCodes(variants);
  const onlyShade = otherShadeCodes.length === 0 ? catalog.shadesByCode.get(shadeCode ?? '') : null;
  const shadeText = onlyShade?.name ?? formatShadeCount(variants);
  const openedLengthIn = lengthIn ?? (variants.length === 1 ? variants[0]?.lengthIn : null);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Product', {
          productId: product.id,
          shadeCode,
          lengthIn: openedLengthIn ?? undefined,
        })
      }
      style={styles.card}
    >
      <View style={styles.image}>
        <Thumbnail
          url={getProductImageUrl(product, shadeCode)}
          width="100%"
          height="100%"
          radius={radii.card}
        />
        {!variants.some(variant => variant.available) && (
          <View style={styles.soldOut}>
            <Tag label="Sold out" tone="danger" />
          </View>
        )}
      </View>
      <Text variant="overline" color="gold">
        {getProductKind(product)}
      </Text>
      <Text variant="bodyStrong" numberOfLines={2}>
        {getProductName(product)}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.details}>
        {shadeCode ? `${shadeText} · ${formatLengthRange(variants)}` : product.packDescription}
      </Text>
      <PriceLabel price={formatLowestPrice(variants, priceList)} status={priceStatus} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingBottom: spacing.lg },
  image: { aspectRatio: 0.84, marginBottom: spacing.sm },
  soldOut: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  details: { marginBottom: 2 },
});
