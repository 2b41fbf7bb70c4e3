import { getCountryData, type TCountryCode } from 'countries-list';
import { format, isSameMonth, parseISO } from 'date-fns';
import type { Address, Shipping } from '../../../../contracts/orders';
import { STORE_CURRENCY } from '../records';

const moneyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: STORE_CURRENCY });

export function formatAmount(amount: number): string {
  return moneyFormat.format(amount / 100);
}

export function formatShippingAmount(amount: number): string {
  return amount === 0 ? 'Free' : formatAmount(amount);
}

export function formatPackCount(packCount: number): string {
  return `${packCount} ${packCount === 1 ? 'pack' : 'packs'}`;
}

export function formatArrival(
  dates: Pick<Shipping, 'earliestArrivalDate' | 'latestArrivalDate'>,
): string {
  const earliest = parseISO(dates.earliestArrivalDate);
  const latest = parseISO(dates.latestArrivalDate);
  if (dates.earliestArrivalDate === dates.latestArrivalDate) {
    return `Arrives ${format(earliest, 'EEE, MMM d')}`;
  }
  const latestPattern = isSameMonth(earliest, latest) ? 'd' : 'MMM d';
  return `Arrives ${format(earliest, 'MMM d')}–${format(latest, latestPattern)}`;
}

export function getCountryName(countryCode: string): string {
  return getCountryData(countryCode as TCountryCode).name;
}

export function formatAddress({
  street,
  unit,
  city,
  region,
  postalCode,
  country,
}: Address): string {
  const countryName = country === 'US' ? '' : getCountryName(country);
  return [street, unit, city, `${region} ${postalCode}`.trim(), countryName]
    .filter(Boolean)
    .join(', ');
}
