import { formatArrival } from './shippingText';

test.each([
  ['2027-01-13', '2027-01-13', 'Wed, Jan 13'],
  ['2027-01-14', '2027-01-18', 'Jan 14–18'],
  ['2026-12-30', '2027-01-04', 'Dec 30 – Jan 4'],
])('an arrival from %s to %s reads %s', (earliestArrivalDate, latestArrivalDate, expected) => {
  expect(formatArrival({ earliestArrivalDate, latestArrivalDate })).toBe(expected);
});
