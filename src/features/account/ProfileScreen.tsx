import { doc, runTransaction } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { displayNameSchema } from '../../../contracts/account';
import { commonErrors } from '../../../contracts/errors';
import { SingleFieldScreen } from '../../core/components/SingleFieldScreen';
import { toAppError } from '../../core/firebase/documents';
import { useServices } from '../../core/services/ServicesContext';
import { useAccount, useIsOnline, useUser } from '../../core/session/sessionHooks';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { showToast } from '../../ui/toast';

export function ProfileScreen(): ReactElement {
  const { firestore } = useServices();
  const { userId } = useAccount();
  const user = useUser();
  const isOnline = useIsOnline();

  async function saveName(displayName: string): Promise<void> {
    if (!isOnline) {
      throw commonErrors.create('offline', 'Saving displayName needs a connection');
    }
    // Without a server, a transaction fails and a plain write never settles.
    await runTransaction(firestore, async transaction => {
      transaction.update(doc(firestore, `users/${userId}`), { displayName });
    }).catch((error: unknown) => {
      throw toAppError(error);
    });
    showToast('Name saved');
  }

  return (
    <SingleFieldScreen
      title="Profile"
      intro={{ title: 'What should we call you?', message: 'Your team sees this name.' }}
      field={{ label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' }}
      schema={displayNameSchema}
      initialValue={user?.displayName}
      submitLabel="Save"
      onSubmit={saveName}
    >
      <ListGroup>
        <ListRow icon="email-outline" title="Sign-in email" description={user?.email} />
      </ListGroup>
    </SingleFieldScreen>
  );
}
