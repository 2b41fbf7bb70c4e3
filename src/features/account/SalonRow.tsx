import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../../contracts/format';
import { useCurrentSalon, useInvitations } from '../../core/salons/salonHooks';
import { useUser } from '../../core/session/sessionHooks';
import { ListRow } from '../../ui/ListGroup';
import { Tag } from '../../ui/Tag';

export function SalonRow(): ReactElement {
  const navigation = useNavigation();
  const salon = useCurrentSalon().data;
  const invitationCount = useInvitations('email', useUser()?.email).length;
  return (
    <ListRow
      icon="storefront-outline"
      title="Salon"
      description={salon?.name ?? 'Share clients with your team'}
      trailing={
        invitationCount > 0 && (
          <Tag tone="warning" label={formatCount(invitationCount, 'invitation')} />
        )
      }
      onPress={() => navigation.navigate('Salon')}
    />
  );
}
