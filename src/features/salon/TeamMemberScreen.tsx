import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { removeMember, transferOwnership } from '../../../contracts/salons';
import type { ScreenProps } from '../../core/navigation';
import { useAccount } from '../../core/session/sessionHooks';
import { Avatar } from '../../ui/Avatar';
import { Intro } from '../../ui/Intro';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import type { SalonRoutes } from './routes';
import { useConfirmation } from './useConfirmation';

export function TeamMemberScreen({ route }: ScreenProps<SalonRoutes['TeamMember']>): ReactElement {
  const { member } = route.params;
  const navigation = useNavigation();
  const { callFunction } = useAccount();
  const { confirmAction, sheet } = useConfirmation();
  const name = member.displayName || member.email;
  const request = { memberId: member.id };

  function closeScreen(): void {
    // The user can leave during the request, and `goBack` would then remove another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function confirmTransfer(): void {
    confirmAction({
      title: `Make ${name} the owner?`,
      message: 'You stay on the team with the same clients. Only the new owner can undo this.',
      confirmLabel: 'Transfer ownership',
      successMessage: `${name} now owns the salon`,
      sendRequest: () => callFunction(transferOwnership, request).then(closeScreen),
    });
  }

  function confirmRemoval(): void {
    confirmAction({
      title: `Remove ${name}?`,
      message: 'They lose access to your clients right away. Everything they added stays with you.',
      confirmLabel: 'Remove',
      isDestructive: true,
      successMessage: `${name} was removed`,
      sendRequest: () => callFunction(removeMember, request).then(closeScreen),
    });
  }

  return (
    <Screen title="Teammate">
      <ScrollContent>
        <Avatar name={name} isLarge />
        <Intro title={name} message={member.displayName ? member.email : undefined} />
        {!member.hasProAccess && (
          <Notice message="Without Pro Access, they can’t open your clients or own the salon." />
        )}
        <ListGroup>
          {member.hasProAccess && (
            <ListRow
              icon="crown-outline"
              title="Make owner"
              description="They’ll manage the salon and its team"
              onPress={confirmTransfer}
            />
          )}
          <ListRow
            icon="account-remove-outline"
            title="Remove from team"
            isDestructive
            onPress={confirmRemoval}
          />
        </ListGroup>
      </ScrollContent>
      {sheet}
    </Screen>
  );
}
