import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatDate } from '../../core/dates';
import { Notice } from '../../ui/Notice';
import { useDeletionRequest } from './useDeletionRequest';

export function DeletionNotice(): ReactElement | null {
  const navigation = useNavigation();
  const request = useDeletionRequest().data;
  if (!request) {
    return null;
  }
  return (
    <Notice
      icon="calendar-remove-outline"
      title={`Deletion is set for ${formatDate(request.dueAt)}`}
      message="You can still cancel and keep your account."
      actions={[{ label: 'View request', onPress: () => navigation.navigate('DeleteAccount') }]}
    />
  );
}
