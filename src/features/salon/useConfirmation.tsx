import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { showErrorToast, showToast } from '../../ui/toast';

export interface ConfirmedAction {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  successMessage: string;
  sendRequest: () => Promise<unknown>;
}

export type ConfirmAction = (action: ConfirmedAction) => void;

/** `confirmAction` opens `sheet`, which runs the action and reports its outcome in a toast. */
export function useConfirmation(): { confirmAction: ConfirmAction; sheet: ReactElement | null } {
  // The action stays set after closing, so that the sheet keeps its text while it slides away.
  const [action, setAction] = useState<ConfirmedAction | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest }: ConfirmedAction) => sendRequest(),
    onSuccess: (_result, { successMessage }) => showToast(successMessage),
    onError: showErrorToast,
    onSettled: () => setIsVisible(false),
  });
  return {
    confirmAction: nextAction => {
      setAction(nextAction);
      setIsVisible(true);
    },
    sheet: action && (
      <ConfirmSheet
        isVisible={isVisible}
        title={action.title}
        message={action.message}
        confirmLabel={action.confirmLabel}
        cancelLabel="Not now"
        isDestructive={action.isDestructive}
        isBusy={isPending}
        onConfirm={() => mutate(action)}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}
