import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getStockStatus, type CatalogItem } from '../../core/catalog/Catalog';
import { formatPrice, usePrices } from '../../core/prices/usePrices';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getPriceStatus, PriceLabel } from './PriceLabel';
import { getProductKind, getProductName } from './productText';

export function ProductSummary({
  item: { product, variant },
}: {
  item: CatalogItem;
}): ReactElement {
  const prices = usePrices();
  const price = formatPrice(prices.data, variant.id);
  const stock = getStockStatus(variant);
  return (
    <Column>
      <Text variant="overline" color="gold">
        {[getProductKind(product), product.packDescription].filter(Boolean).join(' · ')}
      </Text>
      <Row gap="sm" style={styles.row}>
        <Text role="heading" variant="title" style={styles.name}>
          {getProductName(product)}
        </Text>
        <PriceLabel variant="amount" price={price} status={getPriceStatus(prices)} />
      </Row>
      <Row gap="sm" style={styles.row}>
        <Text variant="caption" color={stock.color}>
          {stock.label}
        </Text>
        {price && (
          <Text variant="caption" color="textSecondary">
            {prices.data?.tier === 'wholesale' ? 'Your pro price' : 'Retail price'}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
});
