import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { declineInvitation, type Invitation } from '../../../contracts/salons';
import { formatDate } from '../../core/dates';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { ConfirmAction } from './useConfirmation';

interface InvitationCardProps {
  invitation: Invitation;
  /** Says why the user cannot accept yet. Replaces the accept button. */
  blockedReason?: string;
  onAccept?: () => void;
  confirmAction: ConfirmAction;
}

/** An invitation that the user received. */
export function InvitationCard({
  invitation,
  blockedReason,
  onAccept,
  confirmAction,
}: InvitationCardProps): ReactElement {
  const { callFunction } = useAccount();
  const { id: invitationId, salonName, inviterName, expiresAt } = invitation;

  function confirmDecline(): void {
    confirmAction({
      title: `Decline ${salonName}?`,
      message: 'To join later, you’ll need a new invitation.',
      confirmLabel: 'Decline invitation',
      isDestructive: true,
      successMessage: 'Invitation declined',
      sendRequest: () => callFunction(declineInvitation, { invitationId }),
    });
  }

  return (
    <Card tone="advice">
      <Text variant="overline" color="gold">
        Invitation
      </Text>
      <Text role="heading" variant="subtitle">
        {salonName}
      </Text>
      <Text variant="caption" color="textSecondary">
        {inviterName} invited you to share clients. Open until {formatDate(expiresAt)}.
      </Text>
      {blockedReason ? <Text variant="captionStrong">{blockedReason}</Text> : null}
      <Row gap="sm" style={styles.actions}>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${salonName}`}
          variant="secondary"
          isFlexible
          onPress={confirmDecline}
        />
        {onAccept && !blockedReason && (
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${salonName}`}
            isFlexible
            onPress={onAccept}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.sm },
});
