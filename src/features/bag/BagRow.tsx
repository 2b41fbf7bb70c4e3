import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { PriceList } from '../../../contracts/prices';
import {
  createLine,
  getItemImageUrl,
  getItemLabel,
  getItemOptions,
  getItemTitle,
  type CatalogItem,
} from '../../core/catalog/Catalog';
import { removeLinesWithUndo } from '../../core/lines/removeLinesWithUndo';
import { StockLabel } from '../../core/lines/StockLabel';
import { formatPrice } from '../../core/prices/usePrices';
import { useAccount } from '../../core/session/sessionHooks';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface ItemLinkProps {
  item: CatalogItem;
  unitPrice: string | null;
}

function ItemLink({ item, unitPrice }: ItemLinkProps): ReactElement {
  const navigation = useNavigation();
  const { product, variant } = item;
  // Without "#", a shade code such as 2 reads as a quantity.
  const shadeCode = variant.shadeCode && `#${variant.shadeCode}`;
  const details = [getItemOptions(item), shadeCode, unitPrice && `${unitPrice}\u00a0each`];
  return (
    <Touchable
      role="link"
      onPress={() =>
        navigation.navigate('Product', {
          productId: product.id,
          shadeCode: variant.shadeCode ?? undefined,
          lengthIn: variant.lengthIn ?? undefined,
        })
      }
      style={styles.description}
    >
      <Text variant="bodyStrong">{getItemTitle(item)}</Text>
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Touchable>
  );
}

interface BagRowProps {
  variantId: string;
  /** `undefined` when the variant has left the catalog. */
  item: CatalogItem | undefined;
  priceList: PriceList | undefined;
}

export const BagRow = memo(function BagRow({
  variantId,
  item,
  priceList,
}: BagRowProps): ReactElement | null {
  const { bagStore } = useAccount();
  const line = useStore(bagStore, state => state.lines.get(variantId));
  if (!line) {
    return null;
  }
  const lineTotal = formatPrice(priceList, variantId, line.quantity);
  return (
    <Row gap="md" style={styles.row}>
      <Thumbnail url={item && getItemImageUrl(item)} width={64} height={84} />
      <Column gap="xs" isFlexible>
        <Row style={styles.heading}>
          {item ? (
            <ItemLink item={item} unitPrice={formatPrice(priceList, variantId)} />
          ) : (
            <Text variant="bodyStrong" style={styles.description}>
              {line.label}
            </Text>
          )}
          <IconButton
            icon="trash-can-outline"
            color="textSecondary"
            accessibilityLabel={`Remove ${line.label}`}
            onPress={() => removeLinesWithUndo(bagStore, [line])}
          />
        </Row>
        {item?.variant.available ? (
          <Row gap="xs" style={styles.controls}>
            <Stepper
              min={1}
              value={line.quantity}
              itemLabel={getItemLabel(item)}
              onChange={quantity => bagStore.getState().setQuantity(createLine(item, quantity))}
            />
            <Column style={styles.amount}>
              {lineTotal && (
                <Text variant="bodyStrong" isNumeric>
                  {lineTotal}
                </Text>
              )}
              <StockLabel variant={item.variant} quantity={line.quantity} />
            </Column>
          </Row>
        ) : (
          <Tag tone="danger" label={item ? 'Sold out' : 'No longer sold'} />
        )}
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  heading: { alignItems: 'flex-start', marginRight: -spacing.sm },
  description: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  controls: { flexWrap: 'wrap' },
  amount: { flexGrow: 1, alignItems: 'flex-end' },
});
