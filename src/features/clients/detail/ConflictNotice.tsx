import type { ReactElement } from 'react';
import type { Conflict, Entry } from '../../../../contracts/clients';
import { formatDate } from '../../../core/dates';
import { useAccount } from '../../../core/session/sessionHooks';
import { showErrorToast, showToast } from '../../../ui/toast';
import { useClientEditor } from '../clientHooks';
import { describeValues, getAuthorName } from '../entryText';
import type { ClientProfile } from '../sync/ClientProfile';
import { listFields, pickValues } from '../sync/edits';
import { TextNotice } from '../TextNotice';

interface ConflictNoticeProps {
  conflict: Conflict;
  profile: ClientProfile;
}

export function ConflictNotice({ conflict, profile }: ConflictNoticeProps): ReactElement {
  const { userId } = useAccount();
  const editor = useClientEditor();
  const { targetId, overwrittenValues, createdBy, createdAt } = conflict;
  const target = [profile.client, ...profile.formulas, ...profile.visits].find(
    entry => entry.id === targetId,
  );
  const editName = createdBy === userId ? 'Your edit' : `${getAuthorName(conflict, userId)}’s edit`;

  async function undoRestore(entry: Entry): Promise<void> {
    const replacedValues = pickValues(entry, listFields(overwrittenValues));
    await editor.updateEntry({ ...entry, ...overwrittenValues }, replacedValues);
    await editor.restoreEntry(conflict);
  }

  async function restoreValues(entry: Entry): Promise<void> {
    await editor.updateEntry(entry, overwrittenValues);
    await editor.deleteEntry(conflict);
    showToast('Restored', {
      label: 'Undo',
      onPress: () => undoRestore(entry).catch(showErrorToast),
    });
  }

  return (
    <TextNotice
      tone="advice"
      title="Changed by teammate"
      message={`Two edits crossed on ${formatDate(createdAt)}. ${editName} arrived last and replaced this:`}
      texts={describeValues(overwrittenValues)}
      onRestore={target && (() => restoreValues(target))}
      onDismiss={() => editor.deleteEntry(conflict)}
    />
  );
}
