import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ShadeBrowser } from '../../core/catalog/ShadeBrowser';
import { BagButton } from '../../core/components/TabScreen';
import type { ScreenProps } from '../../core/navigation';
import { Screen } from '../../ui/Screen';
import type { CatalogRoutes } from './routes';

export function ShadesScreen({ route }: ScreenProps<CatalogRoutes['Shades']>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Shades" headerAction={<BagButton />}>
      <ShadeBrowser
        initialFamily={route.params?.family}
        onSelect={shade => navigation.navigate('Shade', { shadeCode: shade.code })}
      />
    </Screen>
  );
}
