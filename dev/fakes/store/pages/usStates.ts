import { US_STATE_NAMES } from '../../../../contracts/usStates';

const STATE_NAMES = {
  ...US_STATE_NAMES,
  AA: 'Armed Forces Americas',
  AE: 'Armed Forces Europe',
  AP: 'Armed Forces Pacific',
};

/** Accepts a postal abbreviation or a full name, in any letter case and with periods. */
export function findStateCode(text: string): string | undefined {
  const query = text.replaceAll('.', '').toUpperCase();
  return Object.entries(STATE_NAMES).find(
    ([code, name]) => code === query || name.toUpperCase() === query,
  )?.[0];
}
