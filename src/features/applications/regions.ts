import { countries } from 'countries-list';
import { US_STATE_NAMES } from '../../../contracts/usStates';
import { normalizeText } from '../../core/search';

/** A country or a US state. */
export interface Region {
  code: string;
  name: string;
  /** Other names that a search finds it by. */
  aliases: string[];
}

const SUGGESTED_COUNTRY_CODES = ['US', 'CA', 'GB', 'AU'];

function sortByName(regions: Region[]): Region[] {
  return regions.sort((first, second) =>
    normalizeText(first.name) < normalizeText(second.name) ? -1 : 1,
  );
}

const ALL_COUNTRIES = sortByName(
  Object.entries(countries).map(([code, { name, native, alias = [] }]) => ({
    code,
    name,
    aliases: [native, ...alias],
  })),
);

/** The suggested countries, then the rest by name. */
export const COUNTRIES = [
  ...SUGGESTED_COUNTRY_CODES.flatMap(code => ALL_COUNTRIES.filter(region => region.code === code)),
  ...ALL_COUNTRIES.filter(({ code }) => !SUGGESTED_COUNTRY_CODES.includes(code)),
];

export const US_STATES = sortByName(
  Object.entries(US_STATE_NAMES).map(([code, name]) => ({ code, name, aliases: [] })),
);

export function getRegionName(regions: Region[], code: string): string {
  return regions.find(region => region.code === code)?.name ?? code;
}

function toSearchText(text: string): string {
  return normalizeText(text)
    .replaceAll('.', '')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** Matches a code, or the start of any word in a name or an alias. */
export function searchRegions(regions: Region[], query: string): Region[] {
  const searchText = toSearchText(query);
  return regions.filter(
    ({ code, name, aliases }) =>
      code.toLowerCase() === searchText ||
      [name, ...aliases].some(text => ` ${toSearchText(text)}`.includes(` ${searchText}`)),
  );
}
