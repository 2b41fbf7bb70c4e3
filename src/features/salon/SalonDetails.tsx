import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getTeam, leaveSalon, type Salon } from '../../../contracts/salons';
import { useAccount } from '../../core/session/sessionHooks';
import { Intro } from '../../ui/Intro';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { ScrollContent } from '../../ui/ScrollContent';
import { usePullToRefresh } from '../../ui/usePullToRefresh';
import { MemberList } from './MemberList';
import { OtherSalons } from './OtherSalons';
import { ReceivedInvitations } from './ReceivedInvitations';
import { SentInvitations } from './SentInvitations';
import type { ConfirmAction } from './useConfirmation';

interface SalonDetailsProps {
  salon: Salon;
  isOwner: boolean;
  confirmAction: ConfirmAction;
  onJoined: (salonId: string) => void;
}

export function SalonDetails(props: SalonDetailsProps): ReactElement {
  const { salon, isOwner, confirmAction } = props;
  const { callFunction } = useAccount();
  const team = useQuery({
    // The salon's document is live, so a change of members or owner refetches the names.
    queryKey: ['team', salon.id, salon.ownerUserId, salon.memberIds],
    queryFn: () => callFunction(getTeam, {}),
    staleTime: 0,
  });
  const refreshControl = usePullToRefresh(team.refetch);
  const isSolo = salon.memberIds.length === 1;
  const otherSalons = team.data?.otherSalons ?? [];

  function confirmLeaving(): void {
    confirmAction({
      title: `Leave ${salon.name}?`,
      message: 'The team keeps its clients, and you go back to your own salon and its clients.',
      confirmLabel: 'Leave',
      isDestructive: true,
      successMessage: `You left ${salon.name}`,
      sendRequest: () => callFunction(leaveSalon, {}),
    });
  }

  return (
    <ScrollContent refreshControl={refreshControl}>
      <ReceivedInvitations {...props} />
      <Intro
        icon="storefront-outline"
        title={salon.name}
        message={
          isSolo
            ? 'It’s just you so far. Invite a teammate to share clients, formulas and visits.'
            : `${salon.memberIds.length} people share clients, formulas and visits here.`
        }
      />
      <MemberList salon={salon} team={team} />
      {isOwner && <SentInvitations salonId={salon.id} confirmAction={confirmAction} />}
      {otherSalons.length > 0 && (
        <OtherSalons salons={otherSalons} canSwitch={isSolo} confirmAction={confirmAction} />
      )}
      {!isOwner && (
        <ListGroup>
          <ListRow icon="exit-run" title="Leave team" isDestructive onPress={confirmLeaving} />
        </ListGroup>
      )}
    </ScrollContent>
  );
}
