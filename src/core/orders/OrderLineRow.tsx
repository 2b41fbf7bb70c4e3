import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../contracts/format';
import type { OrderLine } from '../../../contracts/orders';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';

interface OrderLineRowProps {
  line: OrderLine;
  currency: string;
}

/** Has its own vertical padding, so that a list needs no separator. */
export function OrderLineRow({ line, currency }: OrderLineRowProps): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      <Thumbnail url={line.imageUrl} />
      <Column isFlexible>
        <Text variant="bodyStrong">{line.title}</Text>
        <Text variant="caption" color="textSecondary">
          {`${line.options} × ${line.quantity}`.trim()}
        </Text>
      </Column>
      <Text isNumeric>{formatMoney(line.unitAmount * line.quantity, currency)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
});
