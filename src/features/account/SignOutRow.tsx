import { useState, type ReactElement } from 'react';
import { formatCount } from '../../../contracts/format';
import { useSession } from '../../core/session/sessionHooks';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListGroup';
import { showErrorToast } from '../../ui/toast';

export function SignOutRow({ pendingEditCount }: { pendingEditCount: number }): ReactElement {
  const signOut = useSession(state => state.signOut);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSignOut(): void {
    setIsConfirming(false);
    signOut().catch(showErrorToast);
  }

  return (
    <>
      <ListRow
        icon="logout"
        title="Sign out"
        onPress={pendingEditCount > 0 ? () => setIsConfirming(true) : handleSignOut}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`${formatCount(pendingEditCount, 'client edit hasn’t', 'client edits haven’t')} synced`}
        message="Your changes stay on this phone and sync the next time you sign in here. Your team won’t see them until then."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={handleSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
