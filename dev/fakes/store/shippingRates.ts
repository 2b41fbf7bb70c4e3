import { addBusinessDays, formatISO, isWeekend } from 'date-fns';
import type { Address, Shipping } from '../../../contracts/orders';

export const SHIPPING_COUNTRIES = ['US', 'CA', 'GB', 'IE', 'AU', 'NZ'];

/** Where an order goes when it is placed through the control API without an address. */
export const DEMO_ADDRESS: Address = {
  recipient: 'Demo Salon',
  street: '100 Example St',
  unit: '',
  city: 'Austin',
  region: 'TX',
  postalCode: '78701',
  country: 'US',
};

const DISPATCH_CUTOFF_HOUR = 14;
const MILITARY_REGIONS = ['AA', 'AE', 'AP'];
const REMOTE_REGIONS = ['AK', 'HI', 'PR', 'GU', 'VI', 'AS', 'MP'];

interface Tariff {
  id: string;
  methodName: string;
  baseAmount: number;
  /** Charged for each started kilogram. */
  kilogramAmount: number;
  transitDays: [earliest: number, latest: number];
  freeFromSubtotal?: number;
}

const GROUND = { id: 'ground', methodName: 'Ground' };
const STANDARD = { id: 'standard', methodName: 'Standard' };
const EXPRESS = { id: 'express', methodName: 'Express' };
const TWO_DAY = { id: 'two_day', methodName: '2-day' };
const OVERNIGHT = { id: 'overnight', methodName: 'Overnight' };

/** Cheapest first in each zone. */
const TARIFFS = {
  contiguous: [
    {
      ...GROUND,
      baseAmount: 800,
      kilogramAmount: 150,
      transitDays: [3, 5],
      freeFromSubtotal: 50_000,
    },
    { ...TWO_DAY, baseAmount: 1800, kilogramAmount: 300, transitDays: [2, 2] },
    { ...OVERNIGHT, baseAmount: 3600, kilogramAmount: 600, transitDays: [1, 1] },
  ],
  remote: [
    { ...STANDARD, baseAmount: 1900, kilogramAmount: 400, transitDays: [5, 8] },
    { ...EXPRESS, baseAmount: 4400, kilogramAmount: 800, transitDays: [2, 3] },
  ],
  canada: [
    { ...STANDARD, baseAmount: 2200, kilogramAmount: 500, transitDays: [4, 7] },
    { ...EXPRESS, baseAmount: 4800, kilogramAmount: 900, transitDays: [2, 3] },
  ],
  overseas: [
    { ...STANDARD, baseAmount: 3400, kilogramAmount: 900, transitDays: [7, 12] },
    { ...EXPRESS, baseAmount: 6800, kilogramAmount: 1400, transitDays: [3, 5] },
  ],
} satisfies Record<string, Tariff[]>;

export interface ShippingRate extends Omit<Shipping, 'address' | 'trackingUrl'> {
  id: string;
}

interface Parcel {
  address: Address;
  weightGrams: number;
  subtotal: number;
  orderedAt: Date;
}

/** Returns the rates, cheapest first, or none when the store does not ship to the address. */
export function quoteRates({ address, weightGrams, subtotal, orderedAt }: Parcel): ShippingRate[] {
  const missesCutoff = isWeekend(orderedAt) || orderedAt.getHours() >= DISPATCH_CUTOFF_HOUR;
  const dispatchDate = missesCutoff ? addBusinessDays(orderedAt, 1) : orderedAt;
  const getArrivalDate = (transitDayCount: number): string =>
    formatISO(addBusinessDays(dispatchDate, transitDayCount), { representation: 'date' });

  return getTariffs(address).map(tariff => ({
    id: tariff.id,
    methodName: tariff.methodName,
    amount:
      subtotal >= (tariff.freeFromSubtotal ?? Infinity)
        ? 0
        : tariff.baseAmount + tariff.kilogramAmount * Math.ceil(weightGrams / 1000),
    earliestArrivalDate: getArrivalDate(tariff.transitDays[0]),
    latestArrivalDate: getArrivalDate(tariff.transitDays[1]),
  }));
}

export function toShipping(address: Address, rate: ShippingRate): Shipping {
  const { methodName, amount, earliestArrivalDate, latestArrivalDate } = rate;
  return { address, methodName, amount, earliestArrivalDate, latestArrivalDate, trackingUrl: null };
}

function getTariffs({ country, region }: Address): Tariff[] {
  if (!SHIPPING_COUNTRIES.includes(country)) {
    return [];
  }
  if (country !== 'US') {
    return country === 'CA' ? TARIFFS.canada : TARIFFS.overseas;
  }
  if (MILITARY_REGIONS.includes(region)) {
    return [];
  }
  return REMOTE_REGIONS.includes(region) ? TARIFFS.remote : TARIFFS.contiguous;
}
