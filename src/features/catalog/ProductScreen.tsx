import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Variant } from '../../../contracts/catalog';
import type { Catalog, CatalogItem } from '../../core/catalog/Catalog';
import { CatalogLoader } from '../../core/catalog/CatalogLoader';
import { useCatalog } from '../../core/catalog/useCatalog';
import { useProAccessAction } from '../../core/components/LockedState';
import { BagButton } from '../../core/components/TabScreen';
import type { ScreenProps } from '../../core/navigation';
import { PriceNotice } from '../../core/prices/PriceNotice';
import { useAccess } from '../../core/session/sessionHooks';
import { FocusedStatusBar } from '../../ui/FocusedStatusBar';
import { Footer } from '../../ui/Footer';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { AddToBagBar } from './AddToBagBar';
import { chooseVariant } from './chooseVariant';
import { ProductGallery } from './ProductGallery';
import { ProductSummary } from './ProductSummary';
import { RemovedState } from './RemovedState';
import type { CatalogRoutes } from './routes';
import { OptionPicker, ShadePicker } from './VariantPickers';

interface ProductDetailProps {
  catalog: Catalog;
  item: CatalogItem;
  onSelect: (variant: Variant) => void;
}

function ProductDetail({ catalog, item, onSelect }: ProductDetailProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const access = useAccess();
  const proAccessAction = useProAccessAction();
  const { product, variant, shade } = item;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <FocusedStatusBar />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <ProductGallery product={product} shade={shade} />
        <Column gap="md" style={styles.body}>
          <ProductSummary item={item} />
          <PriceNotice />
          {variant.shadeCode && <ShadePicker item={item} catalog={catalog} onSelect={onSelect} />}
          {product.variants.length > 1 && <OptionPicker item={item} onSelect={onSelect} />}
          <Text color="textSecondary">{product.description}</Text>
          <Text variant="caption" color="textSecondary" selectable>
            SKU {variant.sku}
          </Text>
          {access !== 'pro' && (
            <Notice
              icon="check-decagram-outline"
              message="Approved professionals order at their own prices."
              actions={[proAccessAction]}
            />
          )}
        </Column>
      </ScrollView>
      <Row style={[styles.header, { top: insets.top + spacing.xs }]}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Back"
          isFilled
          onPress={navigation.goBack}
        />
        <BagButton />
      </Row>
      <View style={{ marginBottom: insets.bottom }}>
        <Footer>
          <AddToBagBar item={item} />
        </Footer>
      </View>
    </KeyboardAvoidingView>
  );
}

export function ProductScreen({
  route: { params },
}: ScreenProps<CatalogRoutes['Product']>): ReactElement {
  const { data: catalog } = useCatalog();
  const [selectedId, setSelectedId] = useState<string>();
  const variants = catalog?.productsById.get(params.productId)?.variants ?? [];
  const variant = variants.find(({ id }) => id === selectedId) ?? chooseVariant(variants, params);
  const item = variant && catalog?.itemsByVariantId.get(variant.id);

  if (!catalog || !item) {
    return (
      <Screen>
        <CatalogLoader>{() => <RemovedState subject="product" />}</CatalogLoader>
      </Screen>
    );
  }
  return <ProductDetail catalog={catalog} item={item} onSelect={({ id }) => setSelectedId(id)} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  body: { padding: spacing.lg },
});
