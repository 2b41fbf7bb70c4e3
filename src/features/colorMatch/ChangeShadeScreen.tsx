import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Shade } from '../../../contracts/catalog';
import { ShadeBrowser } from '../../core/catalog/ShadeBrowser';
import type { ScreenProps } from '../../core/navigation';
import { Screen } from '../../ui/Screen';
import type { ColorMatchRoutes } from './routes';

export function ChangeShadeScreen({
  route,
}: ScreenProps<ColorMatchRoutes['ChangeShade']>): ReactElement {
  const navigation = useNavigation();

  function returnToResults(shade: Shade): void {
    const params = { ...route.params, selectedShadeCode: shade.code };
    navigation.navigate('MatchResults', params, { pop: true });
  }

  return (
    <Screen title="Change shade">
      <ShadeBrowser onSelect={returnToResults} />
    </Screen>
  );
}
