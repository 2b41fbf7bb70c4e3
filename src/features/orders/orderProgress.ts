import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { ORDER_STATUSES, type Order, type OrderStatus } from '../../../contracts/orders';
import { formatDate } from '../../core/dates';
import { formatArrival } from '../../core/orders/shippingText';
import type { TagTone } from '../../ui/Tag';
import type { StepState } from '../../ui/Timeline';

type OrderProgress = Pick<Order, 'status' | 'statusHistory' | 'shipping'>;

export const STATUS_TAGS: Record<OrderStatus, { label: string; tone: TagTone }> = {
  confirmed: { label: 'Confirmed', tone: 'neutral' },
  processing: { label: 'Processing', tone: 'neutral' },
  shipped: { label: 'Shipped', tone: 'warning' },
  out_for_delivery: { label: 'Out for delivery', tone: 'warning' },
  delivered: { label: 'Delivered', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

const DELIVERY_STATUSES: OrderStatus[] = ORDER_STATUSES.filter(status => status !== 'cancelled');

function describeArrival({ shipping }: OrderProgress, now: number): string {
  const latestDate = parseISO(shipping.latestArrivalDate);
  const dayCount = differenceInCalendarDays(latestDate, now);
  if (dayCount < 0) {
    return `Was due ${formatDate(latestDate)}`;
  }
  if (shipping.earliestArrivalDate !== shipping.latestArrivalDate || dayCount >= 7) {
    return `Arrives ${formatArrival(shipping)}`;
  }
  return `Arrives ${['today', 'tomorrow'][dayCount] ?? format(latestDate, 'EEEE')}`;
}

/** Returns "Arrives Wednesday", "Delivered Dec 15" or "Cancelled Dec 2". */
export function getOrderHeadline(order: OrderProgress, now = Date.now()): string {
  const { status, statusHistory } = order;
  const changedAt = statusHistory.at(-1)?.occurredAt ?? now;
  if (status === 'delivered' || status === 'cancelled') {
    return `${STATUS_TAGS[status].label} ${formatDate(changedAt)}`;
  }
  if (status === 'out_for_delivery' && differenceInCalendarDays(now, changedAt) === 0) {
    return 'Arrives today';
  }
  return describeArrival(order, now);
}

export interface OrderStep {
  status: OrderStatus;
  state: StepState;
  /** Missing for an upcoming status, and for one that the store skipped. */
  occurredAt: number | undefined;
}

function getStepState(status: OrderStatus, currentStatus: OrderStatus): StepState {
  if (status === 'cancelled') {
    return 'stopped';
  }
  if (status === currentStatus && status !== 'delivered') {
    return 'current';
  }
  return ORDER_STATUSES.indexOf(status) <= ORDER_STATUSES.indexOf(currentStatus)
    ? 'done'
    : 'upcoming';
}

/** A cancelled order lists only the statuses that it reached. */
export function listOrderSteps(order: OrderProgress): OrderStep[] {
  const times = new Map(order.statusHistory.map(entry => [entry.status, entry.occurredAt]));
  const statuses = order.status === 'cancelled' ? [...times.keys()] : DELIVERY_STATUSES;
  return statuses.map(status => {
    const state = getStepState(status, order.status);
    return { status, state, occurredAt: state === 'upcoming' ? undefined : times.get(status) };
  });
}
