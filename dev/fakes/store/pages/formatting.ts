import { getCountryData, type TCountryCode } from 'countries-list';
import { formatMoney } from '../../../../contracts/format';
import type { Address } from '../../../../contracts/orders';
import { formatAddress } from '../../../../src/core/orders/shippingText';
import { STORE_CURRENCY } from '../records';

export function formatAmount(amount: number): string {
  return formatMoney(amount, STORE_CURRENCY);
}

export function formatShippingAmount(amount: number): string {
  return amount === 0 ? 'Free' : formatAmount(amount);
}

export function getCountryName(countryCode: string): string {
  return getCountryData(countryCode as TCountryCode).name;
}

/** Names the country in full, and only when it is not the store's own. */
export function formatPageAddress(address: Address): string {
  return formatAddress({
    ...address,
    country: address.country === 'US' ? '' : getCountryName(address.country),
  });
}
