import type { ReactElement } from 'react';
import { switchSalon, type Team } from '../../../contracts/salons';
import { useAccount } from '../../core/session/sessionHooks';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import type { ConfirmAction } from './useConfirmation';

type OtherSalon = Team['otherSalons'][number];

interface OtherSalonsProps {
  salons: OtherSalon[];
  /** Only someone who works alone can switch. */
  canSwitch: boolean;
  confirmAction: ConfirmAction;
}

/** The user's own salons that are kept while they work in another. */
export function OtherSalons({ salons, canSwitch, confirmAction }: OtherSalonsProps): ReactElement {
  const { callFunction } = useAccount();

  function confirmSwitch({ id: salonId, name }: OtherSalon): void {
    confirmAction({
      title: `Switch to ${name}?`,
      message: 'This salon and its clients are kept. Its open invitations are canceled.',
      confirmLabel: 'Switch salon',
      successMessage: `You’re now in ${name}`,
      sendRequest: () => callFunction(switchSalon, { salonId }),
    });
  }

  return (
    <ListGroup label="Kept for you">
      {salons.map(salon => (
        <ListRow
          key={salon.id}
          icon="storefront-outline"
          title={salon.name}
          description={canSwitch ? 'Switch to this salon' : 'Yours again if you leave the team'}
          onPress={canSwitch ? () => confirmSwitch(salon) : undefined}
        />
      ))}
    </ListGroup>
  );
}
