import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  labeledLineSchema,
  MAX_LINE_COUNT,
  MAX_LINE_QUANTITY,
  type LabeledLine,
  type Line,
} from '../../contracts/lines';
import type { DeviceStorage, StoredValue } from '../core/storage/DeviceStorage';
import { showToast } from '../ui/toast';

/** What did not fit when lines were added. */
export interface Overflow {
  /** Lines whose quantity was reduced to `MAX_LINE_QUANTITY`. */
  cappedLines: LabeledLine[];
  /** Lines left out because the list holds `MAX_LINE_COUNT`. */
  rejectedLines: LabeledLine[];
}

/** A persisted list of lines: the bag, or the Quick Order draft. */
export interface LineState {
  /** By variant ID, in the order added. */
  lines: ReadonlyMap<string, LabeledLine>;
  /** A quantity of 0 removes the line. Returns false when a new line does not fit. */
  setQuantity: (line: LabeledLine) => boolean;
  /** Adds to the quantities already present. */
  addLines: (lines: readonly LabeledLine[]) => Overflow;
  replaceLines: (lines: readonly LabeledLine[]) => Overflow;
  /** Returns a function that undoes the removal, or returns false when the lines no longer fit. */
  removeLines: (variantIds: readonly string[]) => () => boolean;
  /**
   * Subtracts what an order bought and keeps anything added since. A repeated `orderId` does
   * nothing, so a confirmation can be applied again after a crash.
   */
  removeOrderedLines: (orderId: string, lines: readonly Line[]) => void;
  appliedOrderIds: readonly string[];
}
export type LineStore = StoreApi<LineState>;

export const LINE_LIMIT_MESSAGE = `One order holds up to ${MAX_LINE_COUNT} items. Check out, then add the rest.`;

const REMEMBERED_ORDER_COUNT = 20;

const storedLinesSchema = z.object({
  lines: z.array(labeledLineSchema),
  appliedOrderIds: z.array(z.string()).readonly(),
});

export function mergeLines(
  existingLines: ReadonlyMap<string, LabeledLine>,
  addedLines: readonly LabeledLine[],
): Overflow & Pick<LineState, 'lines'> {
  const lines = new Map(existingLines);
  const cappedLines = new Map<string, LabeledLine>();
  const rejectedLines: LabeledLine[] = [];
  for (const line of addedLines) {
    const existingQuantity = lines.get(line.variantId)?.quantity ?? 0;
    if (existingQuantity === 0 && lines.size >= MAX_LINE_COUNT) {
      rejectedLines.push(line);
      continue;
    }
    const quantity = existingQuantity + line.quantity;
    if (quantity > MAX_LINE_QUANTITY) {
      cappedLines.set(line.variantId, line);
    }
    lines.set(line.variantId, { ...line, quantity: Math.min(quantity, MAX_LINE_QUANTITY) });
  }
  return { lines, cappedLines: [...cappedLines.values()], rejectedLines };
}

/** Puts `variantIds` back where they were in `previousLines`. A line added again since is kept. */
function restoreLines(
  lines: LineState['lines'],
  previousLines: LineState['lines'],
  variantIds: readonly string[],
): LineState['lines'] {
  const keptEntries = [...previousLines].filter(
    ([variantId]) => lines.has(variantId) || variantIds.includes(variantId),
  );
  return new Map([...keptEntries, ...lines]);
}

export async function openLineStore(storage: DeviceStorage, name: string): Promise<LineStore> {
  const storedValue: StoredValue<z.infer<typeof storedLinesSchema>> = {
    name,
    formatVersion: 1,
    schema: storedLinesSchema,
    isKeptAfterSignOut: true,
  };
  const stored = await storage.read(storedValue);

  const store = createStore<LineState>((set, get) => {
    function applyMerge(
      existingLines: LineState['lines'],
      addedLines: readonly LabeledLine[],
    ): Overflow {
      const { lines, ...overflow } = mergeLines(existingLines, addedLines);
      set({ lines });
      return overflow;
    }

    function setLinesWithinLimit(lines: LineState['lines']): boolean {
      if (lines.size > MAX_LINE_COUNT) {
        return false;
      }
      set({ lines });
      return true;
    }

    return {
      lines: new Map(stored?.lines.map(line => [line.variantId, line])),
      appliedOrderIds: stored?.appliedOrderIds ?? [],
      addLines: lines => applyMerge(get().lines, lines),
      replaceLines: lines => applyMerge(new Map(), lines),

      setQuantity: line => {
        const lines = new Map(get().lines);
        if (line.quantity === 0) {
          lines.delete(line.variantId);
        } else {
          lines.set(line.variantId, line);
        }
        return setLinesWithinLimit(lines);
      },

      removeLines: variantIds => {
        const previousLines = get().lines;
        set({ lines: new Map([...previousLines].filter(([id]) => !variantIds.includes(id))) });
        return () => setLinesWithinLimit(restoreLines(get().lines, previousLines, variantIds));
      },

      removeOrderedLines: (orderId, orderedLines) => {
        const { appliedOrderIds } = get();
        if (appliedOrderIds.includes(orderId)) {
          return;
        }
        const lines = new Map(get().lines);
        for (const { variantId, quantity } of orderedLines) {
          const line = lines.get(variantId);
          if (line && line.quantity > quantity) {
            lines.set(variantId, { ...line, quantity: line.quantity - quantity });
          } else {
            lines.delete(variantId);
          }
        }
        set({
          lines,
          appliedOrderIds: [...appliedOrderIds, orderId].slice(-REMEMBERED_ORDER_COUNT),
        });
      },
    };
  });

  store.subscribe(({ lines, appliedOrderIds }) => {
    storage
      .write(storedValue, { lines: [...lines.values()], appliedOrderIds })
      .catch(() => showToast('We couldn’t save that change on this phone. Free up some space.'));
  });
  return store;
}
