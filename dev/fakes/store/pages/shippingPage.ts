import { html } from 'hono/html';
import type { Address, OrderLine } from '../../../../contracts/orders';
import { formatArrival } from '../../../../src/core/orders/shippingText';
import { SHIPPING_COUNTRIES, type ShippingRate } from '../shippingRates';
import { formatAmount, getCountryName } from './formatting';
import { renderPage, renderSubmitButton, type Markup } from './layout';
import { renderAddressRow, renderAlert, renderChoice, renderTotals } from './sections';

const TITLE = 'Confirm shipping';
const SKELETON_ROW_COUNT = 3;

function renderHeading(address: Address, note: Markup): Markup {
  return html`<h1>${TITLE}</h1>
    <div class="summary">${renderAddressRow(address, { isEditable: true, note })}</div>`;
}

/** checkout.js fills `#rates` with the reply of `renderRates`, or shows `#rates-failure`. */
export function renderShippingPage(address: Address): Markup {
  const skeletonRow = html`<div class="card skeleton"><span></span><span></span></div>`;
  return renderPage(
    TITLE,
    html`${renderHeading(address, html`<span class="caption success">We ship to this address</span>`)}
      <div id="rates-loading" class="stack" role="status" aria-label="Loading shipping rates">
        ${Array.from({ length: SKELETON_ROW_COUNT }, () => skeletonRow)}
        <div class="card skeleton"><span></span><span></span><span></span></div>
      </div>
      <div id="rates-failure" class="stack" hidden>
        ${renderAlert('We couldn’t load shipping rates', 'Your address and your items are saved. Try again in a moment.')}
        <button id="rates-retry" class="button secondary" type="button">Try again</button>
      </div>
      <form id="step-form" method="post" action="shipping">
        <div id="rates" class="stack"></div>
      </form>`,
    renderSubmitButton('Continue to payment', { isDisabled: true }),
  );
}

export function renderRates(
  lines: OrderLine[],
  rates: ShippingRate[],
  preferredRateId: string | null,
): Markup {
  const selectedRate = rates.find(rate => rate.id === preferredRateId) ?? rates[0];
  return html`<div class="stack" role="radiogroup" aria-label="Shipping method">
      ${rates.map(rate =>
        renderChoice({
          name: 'rateId',
          value: rate.id,
          isChecked: rate === selectedRate,
          title: rate.methodName,
          caption: `Arrives ${formatArrival(rate)}`,
          trailing:
            rate.amount === 0
              ? html`<span class="badge">Free</span>`
              : html`<strong class="amount">${formatAmount(rate.amount)}</strong>`,
        }),
      )}
    </div>
    <div aria-live="polite">
      ${rates.map(rate => html`<div data-totals-for="${rate.id}" ${rate !== selectedRate && 'hidden'}>${renderTotals(lines, rate)}</div>`)}
    </div>`;
}

export function renderNoShippingPage(address: Address): Markup {
  const countryNames = new Intl.ListFormat('en').format(SHIPPING_COUNTRIES.map(getCountryName));
  const reason = SHIPPING_COUNTRIES.includes(address.country)
    ? 'Our carriers don’t deliver to military addresses.'
    : `We ship to these countries: ${countryNames}.`;
  return renderPage(
    TITLE,
    html`${renderHeading(address, html`<span class="caption danger">We don’t ship to this address</span>`)}
    ${renderAlert('Choose another address', `${reason} Your items are saved.`)}`,
    html`<a class="button" href="address">Use another address</a>`,
  );
}
