import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { deleteShadeMatch } from '../../../contracts/shadeMatches';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { showErrorToast, showToast } from '../../ui/toast';

/** Leaves the screen once the match is deleted. */
export function DeleteMatchButton({ matchId }: { matchId: string }): ReactElement {
  const navigation = useNavigation();
  const { callFunction } = useAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => callFunction(deleteShadeMatch, { matchId }),
    onSuccess: () => showToast('Match deleted'),
    onError: showErrorToast,
  });

  function deleteMatch(): void {
    setIsSheetVisible(false);
    mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <Button
        label="Delete this match"
        variant="link"
        isBusy={isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Delete this match?"
        message="Its photo is deleted too. A copy saved to a client stays, and the analysis still counts for its day."
        confirmLabel="Delete match"
        isDestructive
        onConfirm={deleteMatch}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
