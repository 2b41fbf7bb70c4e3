import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_LINE_QUANTITY } from '../../../contracts/lines';
import { createLine, getItemTitle, type CatalogItem } from '../../core/catalog/Catalog';
import { formatPrice, usePrices } from '../../core/prices/usePrices';
import { useAccount } from '../../core/session/sessionHooks';
import { LINE_LIMIT_MESSAGE } from '../../stores/lineStore';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { showToast } from '../../ui/toast';

/** Below this width, the total goes on the button's second line. */
const MIN_WIDTH_FOR_SINGLE_LINE = 375;

export function AddToBagBar({ item }: { item: CatalogItem }): ReactElement {
  const navigation = useNavigation();
  const { bagStore } = useAccount();
  const [quantity, setQuantity] = useState(1);
  const total = formatPrice(usePrices().data, item.variant.id, quantity);
  const separator = useWindowDimensions().width < MIN_WIDTH_FOR_SINGLE_LINE ? '\n' : ' · ';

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
        label={total ? `Add to bag${separator}${total}` : 'Add to bag'}
        isFlexible
        onPress={addToBag}
      />
    </Row>
  );
}
