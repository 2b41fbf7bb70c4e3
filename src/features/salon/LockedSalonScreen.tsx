import type { ReactElement } from 'react';
import { LockedState, useProAccessAction } from '../../core/components/LockedState';
import { useInvitations } from '../../core/salons/salonHooks';
import { useUser } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { InvitationCard } from './InvitationCard';
import { useConfirmation } from './useConfirmation';

/** For a guest, and for a user without Pro Access, who may already hold invitations. */
export function LockedSalonScreen(): ReactElement {
  const invitations = useInvitations('email', useUser()?.email);
  const proAccessAction = useProAccessAction();
  const { confirmAction, sheet } = useConfirmation();
  const isInvited = invitations.length > 0;
  return (
    <Screen title="Salon" footer={isInvited && <Button {...proAccessAction} />}>
      {isInvited ? (
        <ScrollContent>
          <Intro
            icon="storefront-outline"
            title="A team is waiting for you"
            message="Teammates share clients, formulas and visit history."
          />
          {invitations.map(invitation => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              blockedReason="You can accept once you have Pro Access."
              confirmAction={confirmAction}
            />
          ))}
        </ScrollContent>
      ) : (
        <LockedState
          requirement="proAccess"
          icon="storefront-outline"
          title="Your team’s client book"
          message="With Pro Access you get a salon of your own, and can invite teammates to share its clients."
        />
      )}
      {sheet}
    </Screen>
  );
}
