import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MAX_LINE_QUANTITY } from '../../../contracts/lines';
import { createLine, getItemTitle, type CatalogItem } from '../../core/catalog/Catalog';
import { formatPrice, usePrices } from '../../core/prices/usePrices';
import { useAccount } from '../../core/session/sessionHooks';
import { LINE_LIMIT_MESSAGE } from '../../stores/lineStore';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { showToast } from '../../ui/toast';

export function AddToBagBar({ item }: { item: CatalogItem }): ReactElement {
  const navigation = useNavigation();
  const { bagStore } = useAccount();
  const [quantity, setQuantity] = useState(1);
  const total = formatPrice(usePrices().data, item.variant.id, quantity);

  function addToBag(): void {
    const { cappedLines, rejectedLines } = bagStore
      .getState()
      .addLines([createLine(item, quantity)]);
    const viewBag = {
      label: 'View bag',
      onPress: () => navigation.navigate('Bag', undefined, { pop: true }),
    };
    if (rejectedLines.length > 0) {
      showToast(LINE_LIMIT_MESSAGE, viewBag);
    } else if (cappedLines.length > 0) {
      showToast(`Your bag has ${MAX_LINE_QUANTITY} of these, the most for one order.`, viewBag);
    } else {
      showToast(`Added ${quantity} × ${getItemTitle(item)}`, viewBag);
    }
  }

  if (!item.variant.available) {
    return <Button label="Sold out" isDisabled onPress={addToBag} />;
  }
  return (
    <Row gap="sm">
      <Stepper
        variant="large"
        min={1}
        value={quantity}
        onChange={setQuantity}
        itemLabel="packs to add"
      />
      <Button
        label={total ? `Add to bag · ${total}` : 'Add to bag'}
        isFlexible
        onPress={addToBag}
      />
    </Row>
  );
}
