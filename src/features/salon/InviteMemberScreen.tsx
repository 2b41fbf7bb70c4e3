import type { ReactElement } from 'react';
import { INVITATION_LIFETIME_DAYS, inviteMember } from '../../../contracts/salons';
import { SingleFieldScreen } from '../../core/components/SingleFieldScreen';
import { useAccount } from '../../core/session/sessionHooks';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/toast';

export function InviteMemberScreen(): ReactElement {
  const { callFunction } = useAccount();

  async function sendInvitation(email: string): Promise<void> {
    await callFunction(inviteMember, { email });
    showToast('Invitation sent');
  }

  return (
    <SingleFieldScreen
      title="Invite"
      intro={{
        title: 'Who’s joining you?',
        message: `We’ll email an invitation that’s open for ${INVITATION_LIFETIME_DAYS} days. They need Pro Access to accept it.`,
      }}
      field={{
        label: 'Their email address',
        placeholder: 'name@example.com',
        inputMode: 'email',
        autoCapitalize: 'none',
        autoComplete: 'off',
        autoCorrect: false,
      }}
      schema={inviteMember.request.shape.email}
      submitLabel="Send invitation"
      onSubmit={sendInvitation}
    >
      <Notice
        icon="account-multiple-outline"
        message="Teammates can see and edit all your salon’s clients. Prices and orders stay private."
      />
    </SingleFieldScreen>
  );
}
