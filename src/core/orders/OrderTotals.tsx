import type { ReactElement } from 'react';
import { formatCount, formatMoney } from '../../../contracts/format';
import { sumQuantities } from '../../../contracts/lines';
import type { Order } from '../../../contracts/orders';
import { Card } from '../../ui/Card';
import { SummaryRow } from '../../ui/SummaryRow';
import { formatShippingCost } from './shippingText';

export function OrderTotals({ order }: { order: Order }): ReactElement {
  const { lines, currency, subtotal, shipping, tax, total } = order;
  return (
    <Card>
      <SummaryRow
        label={`Subtotal · ${formatCount(sumQuantities(lines), 'pack')}`}
        value={formatMoney(subtotal, currency)}
      />
      <SummaryRow label={`${shipping.methodName} shipping`} value={formatShippingCost(order)} />
      {tax > 0 && <SummaryRow label="Tax" value={formatMoney(tax, currency)} />}
      <SummaryRow label="Total" value={formatMoney(total, currency)} isTotal />
    </Card>
  );
}
