import { useState, type ReactElement } from 'react';
import { formatCount } from '../../../contracts/format';
import type { LabeledLine } from '../../../contracts/lines';
import { Button, type ButtonProps } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useFillBag, type FillBag } from '../catalog/useFillBag';
import { useAccount } from '../session/sessionHooks';

interface ReorderButtonProps extends Omit<ButtonProps, 'onPress'> {
  lines: readonly LabeledLine[];
}

/** Puts `lines` in the bag and opens it. Asks replace or merge only when the bag has lines. */
export function ReorderButton({ lines, ...buttonProps }: ReorderButtonProps): ReactElement {
  const { bagStore } = useAccount();
  const fillBag = useFillBag();
  const [prompt, setPrompt] = useState({ isVisible: false, bagLineCount: 0 });
  const closePrompt = (): void => setPrompt({ ...prompt, isVisible: false });

  function handlePress(): void {
    const bagLineCount = bagStore.getState().lines.size;
    if (bagLineCount === 0) {
      fillBag(lines, 'replace');
    } else {
      setPrompt({ isVisible: true, bagLineCount });
    }
  }

  function handleChoice(mode: Parameters<FillBag>[1]): void {
    // The sheet still takes taps while it closes, and a second merge would double the quantities.
    if (prompt.isVisible) {
      closePrompt();
      fillBag(lines, mode);
    }
  }

  return (
    <>
      <Button {...buttonProps} onPress={handlePress} />
      <Sheet isVisible={prompt.isVisible} title="Replace or merge?" onClose={closePrompt}>
        <Text color="textSecondary">
          Your bag already has {formatCount(prompt.bagLineCount, 'item')}. Start over with these, or
          add them to what’s there.
        </Text>
        <Button label="Replace bag" onPress={() => handleChoice('replace')} />
        <Button label="Merge into bag" variant="secondary" onPress={() => handleChoice('merge')} />
      </Sheet>
    </>
  );
}
