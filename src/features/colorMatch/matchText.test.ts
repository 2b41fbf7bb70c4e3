import { formatConfidence, formatReset } from './matchText';

it.each([
  [0.824, '82%'],
  [0.01, '1%'],
  [0.004, '<1%'],
])('formats a confidence of %f as %s', (confidence, expected) => {
  expect(formatConfidence(confidence)).toBe(expected);
});

it.each([
  ['2027-01-10T18:00', 'Resets today at 6:00 PM'],
  ['2027-01-11T05:30', 'Resets tomorrow at 5:30 AM'],
])('formats a reset at local time %s as "%s"', (resetTime, expected) => {
  expect(formatReset(Date.parse(resetTime), Date.parse('2027-01-10T09:00'))).toBe(expected);
});
