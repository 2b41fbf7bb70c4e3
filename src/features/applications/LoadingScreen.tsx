import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { radii } from '../../ui/tokens';

export function LoadingScreen(): ReactElement {
  return (
    <Screen title="Pro Access">
      <Skeleton>
        <SkeletonBlock width={64} height={64} radius={radii.card} />
        <SkeletonBlock width="75%" height={30} />
        <SkeletonBlock width="90%" height={16} />
        <SkeletonBlock height={190} radius={radii.card} />
        <SkeletonBlock height={130} radius={radii.card} />
      </Skeleton>
    </Screen>
  );
}
