import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { findNextEditableIndex, type ListEntry } from './listEntries';

export interface RowFocus {
  /** `input` is `null` when the row unmounts or is recycled for another variant. */
  registerInput: (variantId: string, input: TextInput | null) => void;
  /** Skips sold-out rows, and closes the keyboard after the last row. */
  focusNextRow: (variantId: string) => Promise<void>;
}

export function useRowFocus(
  listRef: RefObject<FlashListRef<ListEntry> | null>,
  entries: ListEntry[],
): RowFocus {
  const inputsByVariantId = useRef(new Map<string, TextInput | null>());
  return useMemo(
    () => ({
      registerInput: (variantId, input) => {
        inputsByVariantId.current.set(variantId, input);
      },
      focusNextRow: async variantId => {
        const index = findNextEditableIndex(entries, variantId);
        const nextVariantId = entries[index]?.item.variant.id;
        if (!nextVariantId) {
          Keyboard.dismiss();
          return;
        }
        const scrolling = listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
        // A mounted row takes focus at once, so that the next keystroke cannot reach the old row.
        if (!inputsByVariantId.current.get(nextVariantId)) {
          await scrolling;
        }
        inputsByVariantId.current.get(nextVariantId)?.focus();
      },
    }),
    [entries, listRef],
  );
}
