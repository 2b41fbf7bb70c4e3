import { html } from 'hono/html';
import { formatCount } from '../../../../contracts/format';
import { sumQuantities } from '../../../../contracts/lines';
import type { Address, OrderLine, Shipping } from '../../../../contracts/orders';
import { formatArrival } from '../../../../src/core/orders/shippingText';
import { getSubtotal } from '../StoreOffers';
import { formatPageAddress, formatAmount, formatShippingAmount } from './formatting';
import { renderIcon, type IconName, type Markup } from './layout';

type Rate = Omit<Shipping, 'address' | 'trackingUrl'>;

export function renderAddressRow(
  address: Address,
  options: { isEditable: boolean; note?: Markup },
): Markup {
  return html`<div class="summary-row">
    <span class="icon-well">${renderIcon('pin')}</span>
    <div class="details">
      <strong>${address.recipient}</strong>
      <span class="caption">${formatPageAddress(address)}</span>
      ${options.note}
    </div>
    ${options.isEditable && html`<a class="link" href="address" aria-label="Change address">Change</a>`}
  </div>`;
}

export function renderMethodRow(rate: Rate, options: { isEditable: boolean }): Markup {
  return html`<div class="summary-row">
    <span class="icon-well">${renderIcon('truck')}</span>
    <div class="details">
      <strong>${rate.methodName} shipping</strong>
      <span class="caption">Arrives ${formatArrival(rate)}</span>
    </div>
    ${options.isEditable && html`<a class="link" href="shipping" aria-label="Change shipping method">Change</a>`}
  </div>`;
}

export function renderTotals(lines: OrderLine[], rate: Rate): Markup {
  const subtotal = getSubtotal(lines);
  return html`<dl class="card totals">
    <div>
      <dt>Subtotal · ${formatCount(sumQuantities(lines), 'pack')}</dt>
      <dd>${formatAmount(subtotal)}</dd>
    </div>
    <div>
      <dt>${rate.methodName} shipping</dt>
      <dd>${formatShippingAmount(rate.amount)}</dd>
    </div>
    <div class="total">
      <dt>Total</dt>
      <dd>${formatAmount(subtotal + rate.amount)}</dd>
    </div>
  </dl>`;
}

export function renderLine(line: OrderLine, trailing: Markup): Markup {
  return html`<li class="summary-row">
    ${line.imageUrl && html`<img class="thumbnail" src="${line.imageUrl}" alt="" loading="lazy" />`}
    <div class="details">
      <strong>${line.title}</strong>
      <span class="caption"
        >${[line.options, formatCount(line.quantity, 'pack')].filter(Boolean).join(' · ')}</span
      >
    </div>
    ${trailing}
  </li>`;
}

interface Choice {
  name: string;
  value: string;
  isChecked: boolean;
  title: string;
  caption: string;
  trailing?: Markup;
}

export function renderChoice(choice: Choice): Markup {
  return html`<label class="card choice">
    <input
      type="radio"
      name="${choice.name}"
      value="${choice.value}"
      ${choice.isChecked && 'checked'}
    />
    <span class="details"
      ><strong>${choice.title}</strong> <span class="caption">${choice.caption}</span></span
    >
    ${choice.trailing}
  </label>`;
}

export function renderAlert(title: string, message: string): Markup {
  return html`<div class="alert" role="alert">
    ${renderIcon('alert')}
    <div class="details"><strong>${title}</strong><span class="caption">${message}</span></div>
  </div>`;
}

export function renderOutcome(icon: IconName, title: string, message: string): Markup {
  return html`<div class="outcome">
    <span class="icon-well ${icon}">${renderIcon(icon)}</span>
    <h1>${title}</h1>
    <p>${message}</p>
  </div>`;
}
