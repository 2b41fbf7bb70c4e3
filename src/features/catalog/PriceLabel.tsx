import type { ReactElement } from 'react';
import { GUEST_PRICE_LABEL } from '../../core/prices/usePrices';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

/** Why a price can be absent. */
export type PriceStatus = 'hidden' | 'loading' | 'settled';

export function getPriceStatus(prices: { isEnabled: boolean; isLoading: boolean }): PriceStatus {
  if (!prices.isEnabled) {
    return 'hidden';
  }
  return prices.isLoading ? 'loading' : 'settled';
}

interface PriceLabelProps {
  price: string | null;
  status: PriceStatus;
  variant?: 'bodyStrong' | 'amount';
}

export function PriceLabel({
  price,
  status,
  variant = 'bodyStrong',
}: PriceLabelProps): ReactElement {
  if (price) {
    return <Text variant={variant}>{price}</Text>;
  }
  switch (status) {
    case 'hidden':
      return <Tag label={GUEST_PRICE_LABEL} tone="warning" />;
    case 'loading':
      return <SkeletonBlock width={88} height={21} />;
    case 'settled':
      return (
        <Text variant="caption" color="textSecondary">
          Price unavailable
        </Text>
      );
  }
}
