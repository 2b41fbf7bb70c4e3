import type { ReactElement } from 'react';
import { renameSalon } from '../../../contracts/salons';
import { SingleFieldScreen } from '../../core/components/SingleFieldScreen';
import type { ScreenProps } from '../../core/navigation';
import { useAccount } from '../../core/session/sessionHooks';
import type { SalonRoutes } from './routes';

export function RenameSalonScreen({
  route,
}: ScreenProps<SalonRoutes['RenameSalon']>): ReactElement {
  const { callFunction } = useAccount();
  return (
    <SingleFieldScreen
      title="Rename salon"
      intro={{ title: 'Name your salon', message: 'Your team and the people you invite see this.' }}
      field={{ label: 'Salon name', autoCapitalize: 'words' }}
      schema={renameSalon.request.shape.name}
      initialValue={route.params.name}
      submitLabel="Save"
      onSubmit={name => callFunction(renameSalon, { name })}
    />
  );
}
