import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { confirmShade, type ShadeMatch } from '../../../contracts/shadeMatches';
import { useProAccessAction } from '../../core/components/LockedState';
import { useAccess, useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Row } from '../../ui/Stack';
import { showErrorToast } from '../../ui/toast';

interface MatchActionsProps {
  match: ShadeMatch;
  /** The selected shade. */
  shadeCode: string;
  clientId: string | undefined;
}

function ConfirmShadeButton({ match, shadeCode, clientId }: MatchActionsProps): ReactElement {
  const navigation = useNavigation();
  const { callFunction } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: () => callFunction(confirmShade, { matchId: match.id, shadeCode }),
    onError: showErrorToast,
  });

  function openShade(): void {
    navigation.navigate('Shade', { shadeCode });
  }

  function handleConfirmed(): void {
    const params = { match: { ...match, confirmedShadeCode: shadeCode }, clientId };
    navigation.navigate('MatchResults', params, { pop: true });
    openShade();
  }

  if (shadeCode === match.confirmedShadeCode) {
    return <Button label="Choose method and length" onPress={openShade} />;
  }
  return (
    <Button
      label="Confirm shade"
      isBusy={isPending}
      onPress={() => mutate(undefined, { onSuccess: handleConfirmed })}
    />
  );
}

function SaveToClientButton({ match, shadeCode, clientId }: MatchActionsProps): ReactElement {
  const navigation = useNavigation();
  const hasProAccess = useAccess() === 'pro';
  const proAccessAction = useProAccessAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handlePress(): void {
    if (hasProAccess) {
      navigation.navigate('SaveMatchToClient', { matchId: match.id, shadeCode, clientId });
    } else {
      setIsSheetVisible(true);
    }
  }

  function openProAccess(): void {
    setIsSheetVisible(false);
    proAccessAction.onPress();
  }

  return (
    <>
      <Button label="Save to client" variant="secondary" isFlexible onPress={handlePress} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title="Clients come with Pro Access"
        message="Keep each client’s shades, formulas and visits, and share them with your team. This match stays in your past matches."
        confirmLabel={proAccessAction.label}
        cancelLabel="Not now"
        onConfirm={openProAccess}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function MatchActions(props: MatchActionsProps): ReactElement {
  const navigation = useNavigation();
  const { match, clientId } = props;
  return (
    <>
      <ConfirmShadeButton {...props} />
      <Row gap="sm">
        <Button
          label="Change shade"
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate('ChangeShade', { match, clientId })}
        />
        <SaveToClientButton {...props} />
      </Row>
    </>
  );
}
