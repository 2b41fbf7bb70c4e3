import type { ReactElement } from 'react';
import { getUserMessage } from '../../../contracts/errors';
import { Notice } from '../../ui/Notice';
import { OPEN_SETTINGS_ACTION } from '../openSettingsAction';
import { pushErrors } from './usePushSetting';

export function PushErrorNotice({ error }: { error: Error }): ReactElement {
  const message = getUserMessage(error);
  return pushErrors.matches(error, 'permission_denied') ? (
    <Notice icon="bell-off-outline" message={message} actions={[OPEN_SETTINGS_ACTION]} />
  ) : (
    <Notice tone="danger" message={message} />
  );
}
