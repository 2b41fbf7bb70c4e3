import type { Entry } from '../../../contracts/clients';
import { showErrorToast, showToast } from '../../ui/toast';
import { useClientEditor } from './clientHooks';
import { KIND_LABELS } from './entryText';

export function useDeleteWithUndo(): (entry: Entry) => Promise<void> {
  const editor = useClientEditor();
  return async entry => {
    await editor.deleteEntry(entry);
    showToast(`${entry.kind === 'client' ? entry.name : KIND_LABELS[entry.kind]} deleted`, {
      label: 'Undo',
      onPress: () => editor.restoreEntry(entry).catch(showErrorToast),
    });
  };
}
