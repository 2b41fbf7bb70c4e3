import type { Shade } from '../../../contracts/catalog';
import type { ShadeMatch } from '../../../contracts/shadeMatches';
import type { Catalog } from '../../core/catalog/Catalog';

export interface ShadeOption {
  shade: Shade;
  /** `null` for a shade that the user chose and the analysis did not suggest. */
  confidence: number | null;
}

export interface MatchShades {
  options: ShadeOption[];
  /** `undefined` when the catalog has none of the match's shades. */
  selectedShade: Shade | undefined;
}

/** Resolves the codes of `match`, omitting those that `catalog` lacks. */
export function getMatchShades(
  { shadesByCode }: Pick<Catalog, 'shadesByCode'>,
  match: ShadeMatch,
  selectedShadeCode = match.confirmedShadeCode,
): MatchShades {
  const suggestions = match.suggestions.flatMap(({ shadeCode, confidence }) => {
    const shade = shadesByCode.get(shadeCode);
    return shade ? [{ shade, confidence }] : [];
  });
  const selectedShade = shadesByCode.get(selectedShadeCode ?? '') ?? suggestions[0]?.shade;
  if (selectedShade && !suggestions.some(({ shade }) => shade === selectedShade)) {
    return { options: [{ shade: selectedShade, confidence: null }, ...suggestions], selectedShade };
  }
  return { options: suggestions, selectedShade };
}
