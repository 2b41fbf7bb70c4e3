import type { ReactElement } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { Screen } from '../../ui/Screen';
import { MatchStart } from './MatchStart';
import type { ColorMatchRoutes } from './routes';

export function ClientColorMatchScreen({
  route,
}: ScreenProps<ColorMatchRoutes['ClientColorMatch']>): ReactElement {
  return (
    <Screen title="Color Match">
      <MatchStart clientId={route.params.clientId} />
    </Screen>
  );
}
