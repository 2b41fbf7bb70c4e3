import { getCountryDataList } from 'countries-list';
import { html } from 'hono/html';
import type { Address } from '../../../../contracts/orders';
import type { AddressErrors } from './addressForm';
import { renderPage, renderSubmitButton, type Markup } from './layout';

const COUNTRIES = getCountryDataList().sort((left, right) => left.name.localeCompare(right.name));

const FIELDS: Record<keyof Address, { label: string; autocomplete: string }> = {
  recipient: { label: 'Name or salon', autocomplete: 'name' },
  street: { label: 'Street address', autocomplete: 'address-line1' },
  unit: { label: 'Suite or unit (optional)', autocomplete: 'address-line2' },
  city: { label: 'City', autocomplete: 'address-level2' },
  region: { label: 'State or region', autocomplete: 'address-level1' },
  postalCode: { label: 'ZIP or postal code', autocomplete: 'postal-code' },
  country: { label: 'Country', autocomplete: 'country' },
};

interface AddressFormState {
  values: Address;
  errors: AddressErrors;
  shouldRemember: boolean;
}

export function renderAddressPage(state: AddressFormState): Markup {
  return renderPage(
    'Shipping address',
    html`<h1>Shipping address</h1>
      <form id="step-form" class="stack" method="post" action="address" novalidate>
        ${renderField('country', state)} ${renderField('recipient', state)}
        ${renderField('street', state)} ${renderField('unit', state)} ${renderField('city', state)}
        <div class="field-pair">
          ${renderField('region', state)} ${renderField('postalCode', state)}
        </div>
        <label class="checkbox">
          <input type="checkbox" name="remember" ${state.shouldRemember && 'checked'} />
          Use this address next time
        </label>
      </form>`,
    renderSubmitButton('Continue to shipping'),
  );
}

function renderField(name: keyof Address, { values, errors }: AddressFormState): Markup {
  const { label, autocomplete } = FIELDS[name];
  const error = errors[name]?.[0];
  const attributes = html`id="${name}" name="${name}" autocomplete="shipping ${autocomplete}"
  ${error && html`aria-invalid="true" aria-describedby="${name}-error"`}`;
  const control =
    name === 'country'
      ? html`<select ${attributes}>
          ${renderCountryOptions(values.country)}
        </select>`
      : html`<input
          ${attributes}
          value="${values[name]}"
          autocapitalize="${name === 'postalCode' ? 'characters' : 'words'}"
          autocorrect="off"
          spellcheck="false"
        />`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${control} ${error && html`<span id="${name}-error" class="caption danger">${error}</span>`}
  </div>`;
}

function renderCountryOptions(selectedCode: string): Markup[] {
  return COUNTRIES.map(
    ({ iso2, name }) =>
      html`<option value="${iso2}" ${iso2 === selectedCode && 'selected'}>${name}</option>`,
  );
}
