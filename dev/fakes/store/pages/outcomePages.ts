import { format } from 'date-fns';
import { html } from 'hono/html';
import type { OrderStatus } from '../../../../contracts/orders';
import type { StoreOrder } from '../../../../contracts/storeApi';
import { getStatus } from '../StoreOrders';
import { renderPage, type Markup } from './layout';
import { renderAddressRow, renderMethodRow, renderOutcome, renderTotals } from './sections';

const TRACKING_LABELS: Record<OrderStatus, string> = {
  confirmed: 'Order received',
  processing: 'Being packed',
  shipped: 'On its way',
  out_for_delivery: 'Out for delivery',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export function renderCompletePage({ number, lines, shipping }: StoreOrder): Markup {
  return renderPage(
    'Payment received',
    html`${renderOutcome('check', 'Payment received', `Thank you. Order #${number} is confirmed.`)}
      <div class="summary">
        ${renderAddressRow(shipping.address, { isEditable: false })}
        ${renderMethodRow(shipping, { isEditable: false })}
      </div>
      ${renderTotals(lines, shipping)}`,
  );
}

export function renderExpiredPage(): Markup {
  const title = 'This checkout has expired';
  const message =
    'You weren’t charged and your items are saved. Close checkout and start again to get current prices and stock.';
  return renderPage(title, renderOutcome('clock', title, message));
}

/** Shows no address or price, because the page needs no sign-in. */
export function renderTrackingPage(order: StoreOrder): Markup {
  const caption = `Order #${order.number} · ${order.shipping.methodName} shipping`;
  return renderPage(
    'Track your parcel',
    html`${renderOutcome('truck', TRACKING_LABELS[getStatus(order)], caption)}
      <ol class="card stack" reversed>
        ${order.statusHistory.toReversed().map(
          ({ status, occurredAt }) =>
            html`<li class="details">
              <strong>${TRACKING_LABELS[status]}</strong>
              <span class="caption">${format(occurredAt, 'EEE, MMM d · h:mm a')}</span>
            </li>`,
        )}
      </ol>`,
  );
}
