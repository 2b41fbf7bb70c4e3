import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { CatalogLoader } from '../../core/catalog/CatalogLoader';
import { useCatalog } from '../../core/catalog/useCatalog';
import { CheckoutBar } from '../../core/lines/CheckoutBar';
import { ClearLinesButton } from '../../core/lines/LineActions';
import { LineListNotice } from '../../core/lines/LineListNotice';
import type { ScreenProps } from '../../core/navigation';
import { usePrices } from '../../core/prices/usePrices';
import { useAccount } from '../../core/session/sessionHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';
import { BagList } from './BagList';
import type { BagRoutes } from './routes';

export function BagScreen({ route }: ScreenProps<BagRoutes['Bag']>): ReactElement {
  const navigation = useNavigation();
  const { bagStore } = useAccount();
  const { data: catalog } = useCatalog();
  const { data: priceList } = usePrices();
  const isEmpty = useStore(bagStore, state => state.lines.size === 0);
  const notices = route.params?.notices?.map(notice => (
    <LineListNotice key={notice.title} {...notice} />
  ));

  function renderContent(): ReactElement {
    if (isEmpty) {
      return (
        <>
          <Column gap="sm" style={styles.notices}>
            {notices}
          </Column>
          <EmptyState
            icon="shopping-outline"
            title="Your bag is empty"
            message="Add shades from the catalog, or restock many at once in Quick Order."
            action={{
              label: 'Browse the catalog',
              variant: 'secondary',
              onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true }),
            }}
          />
        </>
      );
    }
    return catalog ? (
      <BagList catalog={catalog} priceList={priceList} notices={notices} />
    ) : (
      <CatalogLoader />
    );
  }

  return (
    <Screen
      title="Bag"
      headerAction={!isEmpty && <ClearLinesButton store={bagStore} listName="bag" />}
      footer={catalog && <CheckoutBar source="bag" catalog={catalog} priceList={priceList} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg },
});
