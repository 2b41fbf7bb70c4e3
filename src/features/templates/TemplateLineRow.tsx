import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LabeledLine } from '../../../contracts/lines';
import {
  getItemImageUrl,
  getItemOptions,
  getItemTitle,
  type Catalog,
} from '../../core/catalog/Catalog';
import { isLineAvailable } from '../../core/lines/isLineAvailable';
import { Column, Row } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { colors, spacing } from '../../ui/tokens';

interface TemplateLineRowProps {
  line: LabeledLine;
  catalog: Catalog | undefined;
  onQuantityChange: (quantity: number) => void;
}

export function TemplateLineRow({
  line,
  catalog,
  onQuantityChange,
}: TemplateLineRowProps): ReactElement {
  const item = catalog?.itemsByVariantId.get(line.variantId);

  function getWarning(): string | null {
    if (line.quantity === 0) {
      return 'Removed when you save';
    }
    if (!catalog || isLineAvailable(catalog, line)) {
      return null;
    }
    return item ? 'Sold out' : 'No longer sold';
  }

  const warning = getWarning();
  return (
    <Row gap="md" style={styles.row}>
      <Thumbnail url={item && getItemImageUrl(item)} />
      <Column isFlexible>
        <Text variant="bodyStrong">{item ? getItemTitle(item) : line.label}</Text>
        {item && (
          <Text variant="caption" color="textSecondary">
            {getItemOptions(item)}
          </Text>
        )}
        {warning && (
          <Text variant="captionMedium" color="warning">
            {warning}
          </Text>
        )}
      </Column>
      <Stepper value={line.quantity} itemLabel={line.label} onChange={onQuantityChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
