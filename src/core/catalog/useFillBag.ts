import { useNavigation } from '@react-navigation/native';
import { MAX_LINE_COUNT, MAX_LINE_QUANTITY, type LabeledLine } from '../../../contracts/lines';
import type { Overflow } from '../../stores/lineStore';
import { showToast } from '../../ui/toast';
import { isLineAvailable } from '../lines/isLineAvailable';
import { useAccount } from '../session/sessionHooks';
import { useCatalog } from './useCatalog';

/** Says which lines were left out or reduced, and why. */
export interface LineNotice {
  title: string;
  labels: string[];
}

function createNotices(title: string, lines: LabeledLine[]): LineNotice[] {
  return lines.length > 0 ? [{ title, labels: [...new Set(lines.map(line => line.label))] }] : [];
}

export function describeOverflow({ cappedLines, rejectedLines }: Overflow): LineNotice[] {
  return [
    ...createNotices(`Capped at ${MAX_LINE_QUANTITY} each`, cappedLines),
    ...createNotices(`Left out: one order holds ${MAX_LINE_COUNT} items`, rejectedLines),
  ];
}

export type FillBag = (lines: readonly LabeledLine[], mode: 'merge' | 'replace') => void;

/**
 * Returns a function that puts the available `lines` in the bag and opens it with notices about the
 * others. When no line is available, the bag is left as it was.
 */
export function useFillBag(): FillBag {
  const navigation = useNavigation();
  const { bagStore } = useAccount();
  const { data: catalog } = useCatalog();

  return (lines, mode) => {
    if (!catalog) {
      showToast('The catalog hasn’t loaded yet. Check your connection and try again.');
      return;
    }
    const availableLines = lines.filter(line => isLineAvailable(catalog, line));
    const skippedLines = lines.filter(line => !isLineAvailable(catalog, line));
    if (availableLines.length === 0) {
      const notices = createNotices('Nothing is available, so your bag is unchanged', skippedLines);
      navigation.navigate('Bag', { notices });
      return;
    }
    const { addLines, replaceLines } = bagStore.getState();
    const overflow = mode === 'replace' ? replaceLines(availableLines) : addLines(availableLines);
    const notices = [
      ...createNotices('Skipped: no longer available', skippedLines),
      ...describeOverflow(overflow),
    ];
    navigation.navigate('Bag', { notices });
  };
}
