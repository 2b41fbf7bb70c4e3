import { LINE_LIMIT_MESSAGE, type LineStore } from '../../stores/lineStore';
import { formatCount } from '../../../contracts/format';
import type { LabeledLine } from '../../../contracts/lines';
import { showToast } from '../../ui/toast';

export function removeLinesWithUndo(store: LineStore, lines: readonly LabeledLine[]): void {
  const undoRemoval = store.getState().removeLines(lines.map(line => line.variantId));
  const description = lines.length === 1 ? lines[0]?.label : formatCount(lines.length, 'item');
  showToast(`Removed ${description}`, {
    label: 'Undo',
    onPress: () => {
      if (!undoRemoval()) {
        showToast(LINE_LIMIT_MESSAGE);
      }
    },
  });
}
