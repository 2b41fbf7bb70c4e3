import type { ReactElement } from 'react';
import { TabScreen } from '../../core/components/TabScreen';
import { MatchStart } from './MatchStart';

export function ColorMatchScreen(): ReactElement {
  return (
    <TabScreen title="Color Match">
      <MatchStart />
    </TabScreen>
  );
}
