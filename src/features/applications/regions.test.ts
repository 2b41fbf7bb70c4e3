import { COUNTRIES, searchRegions, US_STATES } from './regions';

it.each([
  ['U.S.A.', 'US'],
  ['uk', 'GB'],
  ['deutschland', 'DE'],
  ['turkey', 'TR'],
  [' zealand ', 'NZ'],
])('finds a country by "%s"', (query, expectedCode) => {
  expect(searchRegions(COUNTRIES, query)[0].code).toBe(expectedCode);
});

it('finds a state by its postal code', () => {
  expect(searchRegions(US_STATES, 'tx').map(state => state.name)).toEqual(['Texas']);
});
