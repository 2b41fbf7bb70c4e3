import type { ReactElement } from 'react';
import { getUserMessage } from '../../../contracts/errors';
import { OPEN_SETTINGS_ACTION } from '../../core/openSettingsAction';
import {
  deviceErrors,
  isPermissionError,
  type PhotoRequest,
} from '../../core/services/deviceServices';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Sheet, type SheetProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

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
  const canUseCamera =
    !deviceErrors.matches(error, 'camera_denied') &&
    !deviceErrors.matches(error, 'camera_unavailable');
  return (
    <Sheet {...sheetProps} title="Add a photo">
      <Text color="textSecondary">You’ll crop it to the hair next.</Text>
      {error !== null && (
        <Notice
          message={getUserMessage(error)}
          actions={isPermissionError(error) ? [OPEN_SETTINGS_ACTION] : undefined}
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
