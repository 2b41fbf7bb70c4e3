import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import type { PriceList } from '../../../contracts/prices';
import { formatLength, getItemLabel, type CatalogItem } from '../../core/catalog/Catalog';
import { StockLabel } from '../../core/lines/StockLabel';
import { formatPrice } from '../../core/prices/usePrices';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/tokens';

interface VariantRowProps {
  item: CatalogItem;
  priceList: PriceList | undefined;
  quantity: number;
  onChange: (quantity: number) => void;
  inputRef?: Ref<TextInput>;
  onSubmit?: () => void;
}

export function VariantRow({
  item,
  priceList,
  quantity,
  onChange,
  inputRef,
  onSubmit,
}: VariantRowProps): ReactElement {
  const { variant } = item;
  const itemLabel = getItemLabel(item);
  const color = variant.available ? 'text' : 'textSecondary';
  const details = [variant.optionName, formatPrice(priceList, variant.id)].filter(Boolean);
  return (
    <Row gap="sm" style={styles.row}>
      {variant.lengthIn !== null && (
        <Text variant="bodyStrong" color={color} isNumeric style={styles.length}>
          {formatLength(variant.lengthIn)}
        </Text>
      )}
      <Column isFlexible>
        {details.length > 0 && (
          <Text color={color} isNumeric>
            {details.join(' · ')}
          </Text>
        )}
        <StockLabel variant={variant} quantity={quantity} />
      </Column>
      {variant.available && (
        <Stepper
          variant="highlight"
          value={quantity}
          itemLabel={itemLabel}
          onChange={onChange}
          inputRef={inputRef}
          onSubmit={onSubmit}
        />
      )}
      {!variant.available && quantity > 0 && (
        <Button
          label={`Remove ${quantity}`}
          accessibilityLabel={`Remove ${itemLabel}`}
          variant="danger"
          isCompact
          onPress={() => onChange(0)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 57, paddingVertical: 5, borderBottomWidth: 1, borderColor: colors.border },
  length: { minWidth: 44 },
});
