import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../core/navigation';
import type { LocalFile } from '../../core/services/deviceServices';
import { Screen } from '../../ui/Screen';
import { AnalysisFailure } from './AnalysisFailure';
import { AnalyzingState } from './AnalyzingState';
import { NoMatchState } from './NoMatchState';
import type { ColorMatchRoutes } from './routes';
import { StartMatchButton } from './StartMatchButton';
import { usePhotoAnalysis } from './usePhotoAnalysis';

export function MatchAnalysisScreen({
  route,
}: ScreenProps<ColorMatchRoutes['MatchAnalysis']>): ReactElement {
  const { photo, clientId } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { result, error, uploadFraction, retry } = usePhotoAnalysis(photo);

  useEffect(() => {
    // `replace` acts on the top screen, which a tapped notification can have opened meanwhile.
    if (isFocused && result?.outcome === 'match') {
      navigation.dispatch(StackActions.replace('MatchResults', { match: result.match, clientId }));
    }
  }, [navigation, isFocused, result, clientId]);

  function replacePhoto(newPhoto: LocalFile): void {
    navigation.dispatch(StackActions.replace('MatchAnalysis', { photo: newPhoto, clientId }));
  }

  if (error) {
    return (
      <AnalysisFailure
        photoUri={photo.uri}
        error={error}
        onRetry={retry}
        onPhotoPicked={replacePhoto}
      />
    );
  }
  if (result?.outcome === 'no_match') {
    return (
      <Screen
        title="Color Match"
        footer={<StartMatchButton label="Use another photo" onPhotoPicked={replacePhoto} />}
      >
        <NoMatchState photoUri={photo.uri} cause={result.cause} />
      </Screen>
    );
  }
  return (
    <Screen title="Color Match">
      <AnalyzingState photoUri={photo.uri} uploadFraction={uploadFraction} />
    </Screen>
  );
}
