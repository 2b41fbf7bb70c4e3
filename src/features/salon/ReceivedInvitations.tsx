import type { ReactElement } from 'react';
import { acceptInvitation, type Invitation, type Salon } from '../../../contracts/salons';
import { useInvitations } from '../../core/salons/salonHooks';
import { useAccount, useUser } from '../../core/session/sessionHooks';
import { InvitationCard } from './InvitationCard';
import type { ConfirmAction } from './useConfirmation';

interface ReceivedInvitationsProps {
  salon: Salon;
  isOwner: boolean;
  confirmAction: ConfirmAction;
  onJoined: (salonId: string) => void;
}

export function ReceivedInvitations({
  salon,
  isOwner,
  confirmAction,
  onJoined,
}: ReceivedInvitationsProps): ReactElement {
  const { callFunction } = useAccount();
  const invitations = useInvitations('email', useUser()?.email);
  const mustTransfer = isOwner && salon.memberIds.length > 1;

  function confirmAcceptance({ id: invitationId, salonId, salonName }: Invitation): void {
    confirmAction({
      title: `Join ${salonName}?`,
      message: isOwner
        ? `You’ll work with the team’s clients. ${salon.name} and its clients are kept, and come back if you leave.`
        : `You’ll leave ${salon.name} and lose access to its clients.`,
      confirmLabel: 'Join team',
      successMessage: `You joined ${salonName}`,
      sendRequest: () =>
        callFunction(acceptInvitation, { invitationId }).then(() => onJoined(salonId)),
    });
  }

  return (
    <>
      {invitations.map(invitation => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          blockedReason={
            mustTransfer ? 'To accept, first make a teammate the owner of your salon.' : undefined
          }
          onAccept={() => confirmAcceptance(invitation)}
          confirmAction={confirmAction}
        />
      ))}
    </>
  );
}
