import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';

export function RemovedState({ subject }: { subject: 'product' | 'shade' }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="archive-outline"
      title="No longer sold"
      message={`This ${subject} has left the catalog.`}
      action={{
        label: 'Browse the catalog',
        onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true }),
      }}
    />
  );
}
