import type { ReactElement } from 'react';
import type { Variant } from '../../../contracts/catalog';
import { Text } from '../../ui/Text';
import { getStockStatus } from '../catalog/Catalog';

interface StockLabelProps {
  variant: Variant;
  quantity: number;
}

/** Turns red when `quantity` is more than the store has. */
export function StockLabel({ variant, quantity }: StockLabelProps): ReactElement {
  const { available, stockCount } = variant;
  if (available && stockCount && quantity > stockCount) {
    return (
      <Text variant="captionStrong" color="danger">
        Only {stockCount} left
      </Text>
    );
  }
  const { label, color } = getStockStatus(variant);
  return (
    <Text variant="caption" color={color === 'warning' ? color : 'textSecondary'}>
      {label}
    </Text>
  );
}
