import { formatCount } from '../../../contracts/format';
import { sumQuantities, type Line } from '../../../contracts/lines';

/** Returns "4 items · 9 packs". Lines with a quantity of 0 are not counted. */
export function describeLines(lines: readonly Line[]): string {
  const itemCount = lines.filter(line => line.quantity > 0).length;
  return `${formatCount(itemCount, 'item')} · ${formatCount(sumQuantities(lines), 'pack')}`;
}
