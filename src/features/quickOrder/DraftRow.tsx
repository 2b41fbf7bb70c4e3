import { memo, useCallback, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import type { PriceList } from '../../../contracts/prices';
import { createLine, type CatalogItem } from '../../core/catalog/Catalog';
import { useAccount } from '../../core/session/sessionHooks';
import { LINE_LIMIT_MESSAGE } from '../../stores/lineStore';
import { showToast } from '../../ui/toast';
import type { RowFocus } from './useRowFocus';
import { VariantRow } from './VariantRow';

interface DraftRowProps {
  item: CatalogItem;
  priceList: PriceList | undefined;
  rowFocus: RowFocus;
}

/** Subscribes to its own quantity, so that a tap renders no other row. */
export const DraftRow = memo(function DraftRow({
  item,
  priceList,
  rowFocus,
}: DraftRowProps): ReactElement {
  const { draftStore } = useAccount();
  const variantId = item.variant.id;
  const quantity = useStore(draftStore, state => state.lines.get(variantId)?.quantity ?? 0);
  const inputRef = useCallback(
    (input: TextInput | null) => rowFocus.registerInput(variantId, input),
    [rowFocus, variantId],
  );

  function handleChange(newQuantity: number): void {
    if (!draftStore.getState().setQuantity(createLine(item, newQuantity))) {
      showToast(LINE_LIMIT_MESSAGE);
    }
  }

  return (
    <VariantRow
      item={item}
      priceList={priceList}
      quantity={quantity}
      onChange={handleChange}
      inputRef={inputRef}
      onSubmit={() => void rowFocus.focusNextRow(variantId)}
    />
  );
});
