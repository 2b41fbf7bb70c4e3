import type { ReactElement } from 'react';
import type { Salon } from '../../../contracts/salons';
import { useCurrentSalon } from '../../core/salons/salonHooks';
import { useUser } from '../../core/session/sessionHooks';
import { ListGroup, ListRow } from '../../ui/ListGroup';

function describeTeamEffect(salon: Salon, userId: string | undefined): string {
  return salon.ownerUserId === userId
    ? 'The team keeps its clients, and your longest-standing approved teammate becomes the owner.'
    : 'The team keeps its clients, including the ones you added.';
}

export function DeletionEffects(): ReactElement {
  const user = useUser();
  const salon = useCurrentSalon().data;
  const isInTeam = salon ? salon.memberIds.length > 1 : false;
  return (
    <>
      <ListGroup label="What we delete">
        <ListRow
          icon="account-outline"
          title="Your login and profile"
          description="With your Pro Access, application and documents."
        />
        <ListRow
          icon="package-variant-closed"
          title="Orders, templates and matches"
          description="We also ask the store to erase its records of you."
        />
        {user?.ownSalonId && (
          <ListRow
            icon="storefront-outline"
            title="Any salon that’s only yours"
            description="With all its clients, formulas and photos."
          />
        )}
      </ListGroup>
      {salon && isInTeam && (
        <ListGroup label="What stays">
          <ListRow
            icon="account-multiple-outline"
            title={salon.name}
            description={describeTeamEffect(salon, user?.id)}
          />
        </ListGroup>
      )}
    </>
  );
}
