import { html } from 'hono/html';
import type { OrderLine, Shipping } from '../../../../contracts/orders';
import type { Shortage } from '../../../../contracts/storeApi';
import { getSubtotal } from '../StoreOffers';
import { formatAmount } from './formatting';
import { renderPage, renderSubmitButton, type Markup } from './layout';
import {
  renderAddressRow,
  renderAlert,
  renderChoice,
  renderLine,
  renderMethodRow,
  renderTotals,
} from './sections';

export const APPROVED_CARD = 'approve';

const TEST_CARDS = [
  { value: APPROVED_CARD, title: 'Test card that approves', caption: 'Visa ending in 4242' },
  { value: 'decline', title: 'Test card that declines', caption: 'Visa ending in 0002' },
];

export function renderPaymentPage(
  lines: OrderLine[],
  shipping: Shipping,
  { wasDeclined = false } = {},
): Markup {
  return renderPage(
    'Review and pay',
    html`<h1>Review and pay</h1>
      ${wasDeclined && renderAlert('Your card was declined', 'You weren’t charged. Try another card.')}
      <div class="summary">
        ${renderAddressRow(shipping.address, { isEditable: true })}
        ${renderMethodRow(shipping, { isEditable: true })}
      </div>
      <form id="step-form" method="post" action="payment">
        <div class="stack" role="radiogroup" aria-labelledby="card-heading">
          <h2 id="card-heading">Test payment <span class="caption">No money is charged</span></h2>
          ${TEST_CARDS.map(card => renderChoice({ ...card, name: 'card', isChecked: card.value === APPROVED_CARD }))}
        </div>
      </form>
      ${renderTotals(lines, shipping)}
      <details>
        <summary class="link">Your items (${lines.length})</summary>
        <ul class="card stack">
          ${lines.map(line => renderLine(line, html`<span class="amount">${formatAmount(getSubtotal([line]))}</span>`))}
        </ul>
      </details>`,
    renderSubmitButton(`Pay ${formatAmount(getSubtotal(lines) + shipping.amount)}`),
  );
}

export function renderSoldOutPage(lines: OrderLine[], shortages: Shortage[]): Markup {
  const quantities = new Map(shortages.map(item => [item.variantId, item.availableQuantity]));
  const rows = lines
    .filter(line => quantities.has(line.variantId))
    .map(line => {
      const quantity = quantities.get(line.variantId);
      const label = quantity === 0 ? 'Sold out' : `Only ${quantity} left`;
      return renderLine(line, html`<span class="badge shortage">${label}</span>`);
    });
  return renderPage(
    'Stock has changed',
    html`<h1>Stock has changed</h1>
      ${renderAlert('You weren’t charged', 'These items sold while you were checking out. Close checkout to adjust them. Everything else is saved.')}
      <ul class="card stack">
        ${rows}
      </ul>`,
    html`<a class="button" href="payment">Check stock again</a>`,
  );
}
