import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { formatCount } from '../../../contracts/format';
import { sumQuantities, type Line } from '../../../contracts/lines';
import type { PriceList } from '../../../contracts/prices';
import { Text } from '../../ui/Text';
import { formatSubtotal } from '../prices/usePrices';

interface LineTotalProps {
  lines: readonly Line[];
  priceList: PriceList | undefined;
  /** Shown in place of the subtotal when a price is missing. */
  missingPriceLabel: string;
  isFocused: boolean;
}

/** The counts and the subtotal of `lines`. Screen readers hear each change. */
export function LineTotal({
  lines,
  priceList,
  missingPriceLabel,
  isFocused,
}: LineTotalProps): ReactElement {
  const counts = `${formatCount(sumQuantities(lines), 'pack')} · ${formatCount(lines.length, 'item')}`;
  const subtotal = formatSubtotal(priceList, lines);
  const announcement = `Total: ${counts}, ${subtotal ?? missingPriceLabel}`;

  // iOS has no live regions.
  const previousAnnouncement = useRef(announcement);
  useEffect(() => {
    if (Platform.OS === 'ios' && isFocused && announcement !== previousAnnouncement.current) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
    previousAnnouncement.current = announcement;
  }, [announcement, isFocused]);

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={announcement}
      style={styles.total}
    >
      <Text variant="caption" color="textSecondary" isNumeric>
        {counts}
      </Text>
      <Text variant={subtotal ? 'amount' : 'captionStrong'} isNumeric>
        {subtotal ?? missingPriceLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1 },
});
