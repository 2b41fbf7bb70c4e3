import { getMatchShades } from './getMatchShades';

const catalog = { shadesByCode: new Map(['A', 'B', 'C'].map(code => [code, { code }])) };

function createMatch(shadeCodes, confirmedShadeCode = null) {
  const suggestions = shadeCodes.map(shadeCode => ({ shadeCode, confidence: 0.3 }));
  return { suggestions, confirmedShadeCode };
}

it('omits a suggestion that the catalog lacks, and selects the next', () => {
  expect(getMatchShades(catalog, createMatch(['REMOVED', 'B']))).toEqual({
    options: [{ shade: { code: 'B' }, confidence: 0.3 }],
    selectedShade: { code: 'B' },
  });
});

it('selects the confirmed shade by default', () => {
  expect(getMatchShades(catalog, createMatch(['A', 'B'], 'B')).selectedShade.code).toBe('B');
});

it('lists a selected shade that was not suggested first, without a confidence', () => {
  const { options } = getMatchShades(catalog, createMatch(['A']), 'C');

  expect(options[0]).toEqual({ shade: { code: 'C' }, confidence: null });
});

it('selects nothing when the catalog lacks every suggestion', () => {
  expect(getMatchShades(catalog, createMatch(['REMOVED'])).selectedShade).toBeUndefined();
});
