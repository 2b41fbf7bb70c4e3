import type { ReactElement } from 'react';
import { cancelInvitation, type Invitation } from '../../../contracts/salons';
import { formatDate } from '../../core/dates';
import { useInvitations } from '../../core/salons/salonHooks';
import { useAccount } from '../../core/session/sessionHooks';
import { IconButton } from '../../ui/IconButton';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import type { ConfirmAction } from './useConfirmation';

interface SentInvitationsProps {
  salonId: string;
  confirmAction: ConfirmAction;
}

/** Only the owner may read these. */
export function SentInvitations({
  salonId,
  confirmAction,
}: SentInvitationsProps): ReactElement | null {
  const { callFunction } = useAccount();
  const invitations = useInvitations('salonId', salonId);

  function confirmCancellation({ id: invitationId, email }: Invitation): void {
    confirmAction({
      title: 'Cancel this invitation?',
      message: `${email} won’t be able to join. You can invite them again later.`,
      confirmLabel: 'Cancel invitation',
      isDestructive: true,
      successMessage: 'Invitation canceled',
      sendRequest: () => callFunction(cancelInvitation, { invitationId }),
    });
  }

  if (invitations.length === 0) {
    return null;
  }
  return (
    <ListGroup label="Invited">
      {invitations.map(invitation => (
        <ListRow
          key={invitation.id}
          icon="email-fast-outline"
          title={invitation.email}
          description={`Open until ${formatDate(invitation.expiresAt)}`}
          trailing={
            <IconButton
              icon="close"
              color="textSecondary"
              accessibilityLabel={`Cancel invitation to ${invitation.email}`}
              onPress={() => confirmCancellation(invitation)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
