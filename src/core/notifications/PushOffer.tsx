import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAccount } from '../session/sessionHooks';
import { PushErrorNotice } from './PushErrorNotice';
import { HAS_CHOSEN_PUSH, usePushSetting } from './usePushSetting';

/** Offers push after an order, until the user has made a choice on this phone. */
export function PushOffer(): ReactElement | null {
  const { storage, userStore } = useAccount();
  const { isEnabled, isPending, error, setEnabled } = usePushSetting();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    void storage
      .read(HAS_CHOSEN_PUSH)
      .then(hasChosen => setIsVisible(!hasChosen && !userStore.getState().user?.pushOptIn));
  }, [storage, userStore]);

  function declineOffer(): void {
    storage.writeCache(HAS_CHOSEN_PUSH, true);
    setIsVisible(false);
  }

  if (!isVisible) {
    return null;
  }
  if (isEnabled) {
    return (
      <Notice icon="bell-check-outline" message="Updates are on. We’ll tell you when it ships." />
    );
  }
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon="bell-ring-outline" />
          <Column isFlexible>
            <Text variant="bodyStrong">Know when it ships</Text>
            <Text variant="caption" color="textSecondary">
              Get a notification at each step.
            </Text>
          </Column>
        </Row>
        {error && <PushErrorNotice error={error} />}
        <Row gap="sm">
          <Button label="Not now" variant="link" isCompact isFlexible onPress={declineOffer} />
          <Button
            label="Notify me"
            variant="secondary"
            isCompact
            isFlexible
            isBusy={isPending}
            onPress={() => setEnabled(true)}
          />
        </Row>
      </Column>
    </Card>
  );
}
