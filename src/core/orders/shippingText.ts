import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { formatMoney } from '../../../contracts/format';
import type { Address, Order, Shipping } from '../../../contracts/orders';

/** Returns "Wed, Jan 13", "Jan 14–18" or "Jan 29 – Feb 2". */
export function formatArrival(
  shipping: Pick<Shipping, 'earliestArrivalDate' | 'latestArrivalDate'>,
): string {
  const earliest = parseISO(shipping.earliestArrivalDate);
  const latest = parseISO(shipping.latestArrivalDate);
  if (shipping.earliestArrivalDate === shipping.latestArrivalDate) {
    return format(earliest, 'EEE, MMM d');
  }
  return isSameMonth(earliest, latest)
    ? `${format(earliest, 'MMM d')}–${format(latest, 'd')}`
    : `${format(earliest, 'MMM d')} – ${format(latest, 'MMM d')}`;
}

/** Returns "100 Example St, Suite 2, Austin, TX 78701, US". */
export function formatAddress(address: Address): string {
  const { street, unit, city, region, postalCode, country } = address;
  return [street, unit, city, `${region} ${postalCode}`.trim(), country].filter(Boolean).join(', ');
}

/** Returns "$24.00" or "Free". */
export function formatShippingCost({ shipping, currency }: Order): string {
  return shipping.amount === 0 ? 'Free' : formatMoney(shipping.amount, currency);
}
