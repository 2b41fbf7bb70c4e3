import { doc } from 'firebase/firestore';
import type { ReactElement } from 'react';
import { displayNameSchema } from '../../../contracts/account';
import { SingleFieldScreen } from '../../core/components/SingleFieldScreen';
import { useCommitWrite } from '../../core/firebase/useCommitWrite';
import { useServices } from '../../core/services/ServicesContext';
import { useAccount, useUser } from '../../core/session/sessionHooks';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { showToast } from '../../ui/toast';

export function ProfileScreen(): ReactElement {
  const { firestore } = useServices();
  const { userId } = useAccount();
  const user = useUser();
  const commitWrite = useCommitWrite();

  async function saveName(displayName: string): Promise<void> {
    await commitWrite(transaction =>
      transaction.update(doc(firestore, `users/${userId}`), { displayName }),
    );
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
