import { z } from 'zod';

/** Safe as a Firestore document ID and as a URL path segment. Store IDs can exceed 2^53. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const emailSchema = z
  .string()
  .overwrite(value => value.replace(/\s/g, '').toLowerCase())
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address, like name@example.com.'));

/** One line of text, trimmed and with each run of whitespace reduced to one space. */
export const nameSchema = z.string().overwrite(value => value.replace(/\s+/g, ' ').trim());

/** ISO 3166-1 alpha-2. */
export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

/** ISO 4217. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Money in the currency's minor units: 39000 is USD 390.00. */
export const amountSchema = z.int().nonnegative();

export const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** `YYYY-MM-DD`: the same day in every time zone. */
export const calendarDateSchema = z.iso.date();

interface FirestoreTimestamp {
  toMillis(): number;
}

const firestoreTimestampSchema = z.custom<FirestoreTimestamp>(
  value => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Parses a Firestore timestamp, a `Date` or a stored number to epoch milliseconds. */
export const timestampSchema = z.union([
  z.number(),
  z.date().transform(date => date.getTime()),
  firestoreTimestampSchema.transform(timestamp => timestamp.toMillis()),
]);

export const emptySchema = z.object({});
