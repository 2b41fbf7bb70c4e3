import type { ReactElement } from 'react';
import { AppError, getUserMessage } from '../../../contracts/errors';
import { matchErrors } from '../../../contracts/shadeMatches';
import type { LocalFile } from '../../core/services/deviceServices';
import { useIsOnline } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column } from '../../ui/Stack';
import { Thumbnail } from '../../ui/Thumbnail';
import { radii } from '../../ui/tokens';
import { formatReset } from './matchText';
import { StartMatchButton } from './StartMatchButton';
import { useAllowance } from './useAllowance';

/** The same photo would fail again. */
const PHOTO_ERROR_CODES = [
  'photo_unreadable',
  'photo_too_large',
  'photo_too_small',
  'upload_empty',
  'upload_too_large',
];

interface AnalysisFailureProps {
  photoUri: string;
  error: Error;
  onRetry: () => void;
  onPhotoPicked: (photo: LocalFile) => void;
}

export function AnalysisFailure({
  photoUri,
  error,
  onRetry,
  onPhotoPicked,
}: AnalysisFailureProps): ReactElement {
  const isOnline = useIsOnline();
  const { resetTime } = useAllowance();
  const isPhotoError = error instanceof AppError && PHOTO_ERROR_CODES.includes(error.code);
  const isDailyLimit =
    matchErrors.matches(error, 'match_allowance_reached') ||
    matchErrors.matches(error, 'match_attempts_exceeded');
  const footer = isDailyLimit ? (
    <Button label={formatReset(resetTime)} icon="clock-outline" isDisabled onPress={onRetry} />
  ) : (
    <>
      {!isPhotoError && <Button label="Try again" isDisabled={!isOnline} onPress={onRetry} />}
      <StartMatchButton
        label="Use another photo"
        variant={isPhotoError ? 'primary' : 'secondary'}
        onPhotoPicked={onPhotoPicked}
      />
    </>
  );
  return (
    <Screen title="Color Match" footer={footer}>
      <ScrollContent>
        <Column role="alert">
          {isOnline ? (
            <Intro title="We couldn’t match this" message={getUserMessage(error)} />
          ) : (
            <Intro
              title="You’re offline"
              message="Your photo is still here. Try again once you’re back online."
            />
          )}
        </Column>
        <Thumbnail url={photoUri} width="100%" height={280} radius={radii.panel} />
      </ScrollContent>
    </Screen>
  );
}
