import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PriceList } from '../../../contracts/prices';
import type { Catalog } from '../../core/catalog/Catalog';
import { useCatalogRefresh } from '../../core/catalog/useCatalogRefresh';
import { SaveTemplateButton } from '../../core/lines/LineActions';
import { UnavailableLinesNotice } from '../../core/lines/UnavailableLinesNotice';
import { PriceNotice } from '../../core/prices/PriceNotice';
import { useAccount } from '../../core/session/sessionHooks';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { BagRow } from './BagRow';

interface BagListProps {
  catalog: Catalog;
  priceList: PriceList | undefined;
  notices: ReactNode;
}

export function BagList({ catalog, priceList, notices }: BagListProps): ReactElement {
  const { bagStore } = useAccount();
  const variantIds = useStore(
    bagStore,
    useShallow(state => [...state.lines.keys()]),
  );
  const refreshControl = useCatalogRefresh();
  return (
    <FlashList
      data={variantIds}
      keyExtractor={variantId => variantId}
      renderItem={({ item: variantId }) => (
        <BagRow
          variantId={variantId}
          item={catalog.itemsByVariantId.get(variantId)}
          priceList={priceList}
        />
      )}
      ListHeaderComponent={
        <Column gap="sm">
          {notices}
          <UnavailableLinesNotice store={bagStore} catalog={catalog} />
          <PriceNotice />
          <Row style={styles.actions}>
            <Text variant="caption" color="textSecondary" style={styles.hint}>
              Shipping is added at checkout
            </Text>
            <SaveTemplateButton store={bagStore} />
          </Row>
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  actions: { minHeight: MIN_TOUCH_SIZE, marginRight: -spacing.sm },
  hint: { flex: 1 },
});
