import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import type { Catalog } from '../catalog/Catalog';
import { GUEST_PRICE_LABEL } from '../prices/usePrices';
import type { PriceList } from '../../../contracts/prices';
import { useAccess, useAccount } from '../session/sessionHooks';
import { isLineAvailable } from './isLineAvailable';
import { LineTotal } from './LineTotal';

interface CheckoutBarProps {
  source: 'bag' | 'draft';
  catalog: Catalog;
  priceList: PriceList | undefined;
}

/** The pinned total and the Checkout button. Unavailable lines are left out of the total. */
export function CheckoutBar({ source, catalog, priceList }: CheckoutBarProps): ReactElement {
  const navigation = useNavigation();
  const { bagStore, draftStore } = useAccount();
  const lines = useStore(source === 'bag' ? bagStore : draftStore, state => state.lines);
  const isEmpty = lines.size === 0;

  // The same element lets React skip the button when only a quantity changes.
  const checkoutButton = useMemo(
    () => (
      <View style={styles.button}>
        <Button
          label="Checkout"
          isDisabled={isEmpty}
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('Checkout', { source });
          }}
        />
      </View>
    ),
    [isEmpty, navigation, source],
  );

  return (
    <Row gap="md">
      <LineTotal
        lines={[...lines.values()].filter(line => isLineAvailable(catalog, line))}
        priceList={priceList}
        missingPriceLabel={useAccess() === 'guest' ? GUEST_PRICE_LABEL : 'Total at checkout'}
        isFocused={useIsFocused()}
      />
      {checkoutButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { width: '44%' },
});
