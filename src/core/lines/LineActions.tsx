import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { LineStore } from '../../stores/lineStore';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useAccess } from '../session/sessionHooks';

/** Renders nothing without Pro Access. */
export function SaveTemplateButton({ store }: { store: LineStore }): ReactElement | null {
  const navigation = useNavigation();
  const isEmpty = useStore(store, state => state.lines.size === 0);
  if (useAccess() !== 'pro') {
    return null;
  }
  return (
    <Button
      label="Save as template"
      variant="link"
      isCompact
      isDisabled={isEmpty}
      onPress={() =>
        navigation.navigate('SaveTemplate', { lines: [...store.getState().lines.values()] })
      }
    />
  );
}

interface ClearLinesButtonProps {
  store: LineStore;
  /** "bag" or "Quick Order". */
  listName: string;
  onCleared?: () => void;
}

export function ClearLinesButton({
  store,
  listName,
  onCleared,
}: ClearLinesButtonProps): ReactElement {
  const isEmpty = useStore(store, state => state.lines.size === 0);
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'confirmed'>('closed');

  // Clearing can unmount this component, so it waits until the sheet has left the screen.
  function handleHidden(): void {
    if (sheetState === 'confirmed') {
      setSheetState('closed');
      store.getState().replaceLines([]);
      onCleared?.();
    }
  }

  return (
    <>
      <Button
        label="Clear"
        accessibilityLabel={`Clear ${listName}`}
        variant="link"
        isCompact
        isDisabled={isEmpty}
        onPress={() => setSheetState('open')}
      />
      <ConfirmSheet
        title={`Clear your ${listName}?`}
        message="This removes every item and its quantity."
        confirmLabel="Clear all"
        cancelLabel="Keep items"
        isDestructive
        isVisible={sheetState === 'open'}
        onConfirm={() => setSheetState('confirmed')}
        onClose={() => setSheetState('closed')}
        onHidden={handleHidden}
      />
    </>
  );
}
