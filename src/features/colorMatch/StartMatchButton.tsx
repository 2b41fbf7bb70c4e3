import { useRef, useState, type ReactElement } from 'react';
import type { LocalFile, PhotoRequest } from '../../core/services/deviceServices';
import { useServices } from '../../core/services/ServicesContext';
import { useIsOnline } from '../../core/session/sessionHooks';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConsentSheet } from './ConsentSheet';
import { formatReset } from './matchText';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { useAllowance } from './useAllowance';

interface StartMatchButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  onPhotoPicked: (photo: LocalFile) => void;
}

/** Asks for consent on every press, then for a photo. */
export function StartMatchButton({
  label,
  variant,
  onPhotoPicked,
}: StartMatchButtonProps): ReactElement {
  const { photoPicker } = useServices();
  const isOnline = useIsOnline();
  const { remainingCount, resetTime } = useAllowance();
  const [visibleSheet, setVisibleSheet] = useState<'consent' | 'source' | null>(null);
  const [pickerError, setPickerError] = useState<unknown>(null);
  const nextStep = useRef<(() => void) | null>(null);

  function closeSheet(stepAfterHidden: (() => void) | null): void {
    nextStep.current = stepAfterHidden;
    setVisibleSheet(null);
  }

  function runNextStep(): void {
    nextStep.current?.();
    nextStep.current = null;
  }

  function showSourceSheet(error: unknown): void {
    setPickerError(error);
    setVisibleSheet('source');
  }

  async function pickPhoto(source: PhotoRequest['source']): Promise<void> {
    try {
      const photo = await photoPicker.pickPhoto({ source, isCropEnabled: true });
      if (photo) {
        onPhotoPicked(photo);
      }
    } catch (error) {
      showSourceSheet(error);
    }
  }

  const isExhausted = remainingCount === 0;
  return (
    <>
      <Button
        label={isExhausted ? formatReset(resetTime) : label}
        icon={isExhausted ? 'clock-outline' : 'camera-outline'}
        variant={variant}
        isDisabled={isExhausted || !isOnline}
        onPress={() => setVisibleSheet('consent')}
      />
      <ConsentSheet
        isVisible={visibleSheet === 'consent'}
        onAgree={() => closeSheet(() => showSourceSheet(null))}
        onClose={() => closeSheet(null)}
        onHidden={runNextStep}
      />
      <PhotoSourceSheet
        isVisible={visibleSheet === 'source'}
        error={pickerError}
        onSelect={source => closeSheet(() => pickPhoto(source))}
        onClose={() => closeSheet(null)}
        onHidden={runNextStep}
      />
    </>
  );
}
