import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { LoadErrorState } from '../../core/components/LoadErrorState';
import { useCurrentSalon } from '../../core/salons/salonHooks';
import { useAccess, useAccount, useUser } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { LockedSalonScreen } from './LockedSalonScreen';
import { SalonDetails } from './SalonDetails';
import { useConfirmation } from './useConfirmation';

/**
 * Returns a function that opens `CopyClients` once the given salon is the user's current one. The
 * response to an acceptance can arrive before the user's changed document does.
 */
function useCopyClientsOffer(): (joinedSalonId: string) => void {
  const navigation = useNavigation();
  const salonId = useUser()?.salonId;
  const [joinedSalonId, setJoinedSalonId] = useState<string>();
  useEffect(() => {
    if (joinedSalonId && joinedSalonId === salonId) {
      navigation.navigate('CopyClients');
    }
  }, [joinedSalonId, salonId, navigation]);
  return setJoinedSalonId;
}

function ProSalonScreen(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { data: salon, error, retry } = useCurrentSalon();
  const { confirmAction, sheet } = useConfirmation();
  const offerCopyClients = useCopyClientsOffer();
  const isOwner = salon?.ownerUserId === userId;
  return (
    <Screen
      title="Salon"
      headerAction={
        isOwner && (
          <Button
            label="Rename"
            variant="link"
            isCompact
            onPress={() => navigation.navigate('RenameSalon', { name: salon.name })}
          />
        )
      }
      footer={
        isOwner && (
          <Button
            label="Invite a teammate"
            icon="account-plus-outline"
            onPress={() => navigation.navigate('InviteMember')}
          />
        )
      }
    >
      {salon && (
        <SalonDetails
          key={salon.id}
          salon={salon}
          isOwner={isOwner}
          confirmAction={confirmAction}
          onJoined={offerCopyClients}
        />
      )}
      {error && <LoadErrorState title="Your salon didn’t load" error={error} onRetry={retry} />}
      {!salon && !error && <ListSkeleton rowCount={4} />}
      {sheet}
    </Screen>
  );
}

export function SalonScreen(): ReactElement {
  return useAccess() === 'pro' ? <ProSalonScreen /> : <LockedSalonScreen />;
}
