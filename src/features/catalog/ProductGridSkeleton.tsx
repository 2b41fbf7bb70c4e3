import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { radii } from '../../ui/tokens';

function CardSkeleton(): ReactElement {
  return (
    <Column gap="sm" isFlexible>
      <SkeletonBlock height={204} radius={radii.card} />
      <SkeletonBlock width="45%" height={12} />
      <SkeletonBlock width="70%" height={16} />
      <SkeletonBlock width="55%" height={16} />
    </Column>
  );
}

export function ProductGridSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map(rowIndex => (
        <Row key={rowIndex} gap="md">
          <CardSkeleton />
          <CardSkeleton />
        </Row>
      ))}
    </Skeleton>
  );
}
