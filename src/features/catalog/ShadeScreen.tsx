import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { METHODS, type Product, type Shade } from '../../../contracts/catalog';
import { describeShade, type Catalog } from '../../core/catalog/Catalog';
import { CatalogLoader } from '../../core/catalog/CatalogLoader';
import { BagButton } from '../../core/components/TabScreen';
import type { ScreenProps } from '../../core/navigation';
import { usePrices } from '../../core/prices/usePrices';
import { TouchableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Intro } from '../../ui/Intro';
import { SectionLabel } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { radii } from '../../ui/tokens';
import { getPriceStatus, PriceLabel } from './PriceLabel';
import {
  formatLengthRange,
  formatLowestPrice,
  getProductImageUrl,
  getProductKind,
} from './productText';
import { RemovedState } from './RemovedState';
import type { CatalogRoutes } from './routes';

function MethodCard({ product, shade }: { product: Product; shade: Shade }): ReactElement {
  const navigation = useNavigation();
  const prices = usePrices();
  const variants = product.variants.filter(variant => variant.shadeCode === shade.code);
  return (
    <TouchableCard
      onPress={() =>
        navigation.navigate('Product', { productId: product.id, shadeCode: shade.code })
      }
    >
      <Row gap="md">
        <Thumbnail url={getProductImageUrl(product, shade.code)} width={56} height={68} />
        <Column isFlexible>
          <Text variant="bodyStrong">{getProductKind(product)}</Text>
          <Text variant="caption" color="textSecondary">
            {product.packDescription} · {formatLengthRange(variants)}
          </Text>
          <PriceLabel
            price={formatLowestPrice(variants, prices.data)}
            status={getPriceStatus(prices)}
          />
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </TouchableCard>
  );
}

function ShadeMethods({
  catalog,
  shadeCode,
}: {
  catalog: Catalog;
  shadeCode: string;
}): ReactElement {
  const shade = catalog.shadesByCode.get(shadeCode);
  const productsInShade = catalog.products.filter(product =>
    product.variants.some(variant => variant.shadeCode === shadeCode),
  );
  const products = METHODS.flatMap(method =>
    productsInShade.filter(product => product.method === method),
  );
  if (!shade || products.length === 0) {
    return <RemovedState subject="shade" />;
  }
  return (
    <ScrollContent>
      <Thumbnail url={shade.swatchUrl} width="100%" height={190} radius={radii.panel} />
      <Intro title={shade.name} message={describeShade(shade)} />
      <Column gap="sm">
        <SectionLabel label="Choose a method" />
        {products.map(product => (
          <MethodCard key={product.id} product={product} shade={shade} />
        ))}
      </Column>
    </ScrollContent>
  );
}

export function ShadeScreen({ route }: ScreenProps<CatalogRoutes['Shade']>): ReactElement {
  return (
    <Screen title="Shade" headerAction={<BagButton />}>
      <CatalogLoader>
        {catalog => <ShadeMethods catalog={catalog} shadeCode={route.params.shadeCode} />}
      </CatalogLoader>
    </Screen>
  );
}
