import { countries } from 'countries-list';
import { z } from 'zod';
import type { Address } from '../../../../contracts/orders';
import { findStateCode } from './usStates';

export type AddressErrors = Partial<Record<keyof Address, string[]>>;

const MAX_FIELD_LENGTH = 100;
const COUNTRIES_WITH_REGIONS = ['US', 'CA', 'AU'];

const POSTAL_CODE_RULES: Record<string, { pattern: RegExp; message: string }> = {
  US: { pattern: /^\d{5}([- ]?\d{4})?$/, message: 'Enter a 5-digit ZIP code.' },
  CA: { pattern: /^[A-Z]\d[A-Z][- ]?\d[A-Z]\d$/, message: 'Enter a postal code like M5V 2T6.' },
  GB: { pattern: /^[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}$/, message: 'Enter a postcode like N1 9GU.' },
  AU: { pattern: /^\d{4}$/, message: 'Enter a 4-digit postcode.' },
  NZ: { pattern: /^\d{4}$/, message: 'Enter a 4-digit postcode.' },
};

const textSchema = z
  .string()
  .overwrite(text => text.replace(/\s+/g, ' ').trim())
  .max(MAX_FIELD_LENGTH, `Use ${MAX_FIELD_LENGTH} characters or fewer.`);

export const addressFormSchema = z
  .object({
    recipient: textSchema.min(1, 'Enter who the parcel is for.'),
    street: textSchema.min(1, 'Enter the street address.'),
    unit: textSchema,
    city: textSchema.min(1, 'Enter the city.'),
    region: textSchema,
    postalCode: textSchema.toUpperCase(),
    country: z
      .string()
      .refine(code => Object.hasOwn(countries, code), { error: 'Choose a country.', abort: true }),
  })
  .superRefine(({ country, region, postalCode }, context) => {
    if (country === 'US' && !findStateCode(region)) {
      context.addIssue({ code: 'custom', path: ['region'], message: 'Enter a state, like TX.' });
    } else if (COUNTRIES_WITH_REGIONS.includes(country) && region === '') {
      context.addIssue({
        code: 'custom',
        path: ['region'],
        message: 'Enter the state or province.',
      });
    }
    const rule = POSTAL_CODE_RULES[country];
    if (rule && !rule.pattern.test(postalCode)) {
      context.addIssue({ code: 'custom', path: ['postalCode'], message: rule.message });
    }
  })
  .transform((address): Address => {
    const stateCode = address.country === 'US' ? findStateCode(address.region) : undefined;
    return { ...address, region: stateCode ?? address.region };
  });

/** Returns the fields as typed, with an empty string for a missing one. */
export function readAddressFields(form: URLSearchParams): Address {
  const readField = (name: keyof Address): string => form.get(name) ?? '';
  return {
    recipient: readField('recipient'),
    street: readField('street'),
    unit: readField('unit'),
    city: readField('city'),
    region: readField('region'),
    postalCode: readField('postalCode'),
    country: readField('country'),
  };
}
