import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatCount, formatMoney } from '../../../contracts/format';
import { sumQuantities } from '../../../contracts/lines';
import type { Order, OrderStatus, Shipping } from '../../../contracts/orders';

function describeArrival({ earliestArrivalDate, latestArrivalDate }: Shipping): string {
  const date = format(parseISO(latestArrivalDate), 'EEE, MMM d');
  return earliestArrivalDate === latestArrivalDate ? `Arrives ${date}.` : `Arrives by ${date}.`;
}

/** Returns the text of the notification that announces `status`. */
export function describeOrderStatus(
  { number, lines, total, currency, shipping }: Order,
  status: OrderStatus,
): { title: string; body: string } {
  const { recipient, city, region } = shipping.address;
  const destination = [city, region].filter(Boolean).join(', ');
  const packs = formatCount(sumQuantities(lines), 'pack');
  switch (status) {
    case 'confirmed':
      return {
        title: `Order #${number} confirmed`,
        body: `Total ${formatMoney(total, currency)}, shipping to ${destination}.`,
      };
    case 'processing':
      return { title: `We’re packing #${number}`, body: `We’re getting ${packs} ready to ship.` };
    case 'shipped':
      return {
        title: `Order #${number} shipped`,
        body: `On its way with ${shipping.methodName} shipping. ${describeArrival(shipping)}`,
      };
    case 'out_for_delivery':
      return {
        title: `Order #${number} is out for delivery`,
        body: `The carrier is on the way to ${recipient}.`,
      };
    case 'delivered':
      return { title: `Order #${number} delivered`, body: `${packs} arrived for ${recipient}.` };
    case 'cancelled':
      return {
        title: `Order #${number} cancelled`,
        body: 'It won’t ship. Open it to order the same items again.',
      };
  }
}
