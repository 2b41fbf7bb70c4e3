import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { getUserMessage } from '../../../contracts/errors';
import { deviceErrors, type PhotoRequest } from '../../core/services/deviceServices';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Sheet, type SheetProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const SETTINGS_ACTIONS = [{ label: 'Open Settings', onPress: () => Linking.openSettings() }];

interface PhotoSourceSheetProps extends Omit<SheetProps, 'title'> {
  /** The failure of the last pick, or `null`. */
  error: unknown;
  onSelect: (source: PhotoRequest['source']) => void;
}

export function PhotoSourceSheet({
  error,
  onSelect,
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const isCameraDenied = deviceErrors.matches(error, 'camera_denied');
  const isPermissionDenied = isCameraDenied || deviceErrors.matches(error, 'library_denied');
  const canUseCamera = !isCameraDenied && !deviceErrors.matches(error, 'camera_unavailable');
  return (
    <Sheet {...sheetProps} title="Add a photo">
      <Text color="textSecondary">You’ll crop it to the hair next.</Text>
      {error !== null && (
        <Notice
          message={getUserMessage(error)}
          actions={isPermissionDenied ? SETTINGS_ACTIONS : undefined}
        />
      )}
      <ListGroup>
        {canUseCamera && (
          <ListRow icon="camera-outline" title="Take a photo" onPress={() => onSelect('camera')} />
        )}
        <ListRow
          icon="image-multiple-outline"
          title="Choose from library"
          onPress={() => onSelect('library')}
        />
      </ListGroup>
    </Sheet>
  );
}
