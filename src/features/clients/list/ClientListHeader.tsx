import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../../contracts/format';
import { useIsOnline } from '../../../core/session/sessionHooks';
import { Button, type ButtonProps } from '../../../ui/Button';
import { TouchableCard } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { SectionLabel } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useClientState, useClientSync } from '../clientHooks';
import type { ClientSummary } from '../clientSummary';
import { isDueSoon } from '../moveUp';
import { usePendingEditCount } from '../usePendingEditCount';

function ConnectionNotice(): ReactElement | null {
  const sync = useClientSync();
  const isOnline = useIsOnline();
  const error = useClientState(state => state.error);
  const editCount = usePendingEditCount();
  if (isOnline && !error) {
    return null;
  }
  const message =
    editCount > 0
      ? `${formatCount(editCount, 'change')} will sync when you’re connected.`
      : 'You can keep working. Changes sync when you’re connected.';
  return isOnline ? (
    <Notice
      icon="cloud-alert-outline"
      title="We can’t reach Weftline"
      message={message}
      actions={[{ label: 'Try again', onPress: () => sync.refresh() }]}
    />
  ) : (
    <Notice icon="wifi-off" title="You’re offline" message={message} />
  );
}

function DueSoonCard({ dueCount }: { dueCount: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <TouchableCard tone="tinted" onPress={() => navigation.navigate('DueSoon')}>
      <Row gap="md">
        <IconTile icon="calendar-clock-outline" size={44} />
        <Column isFlexible>
          <Text variant="bodyStrong">Due soon</Text>
          <Text variant="caption" color="textSecondary">
            {dueCount > 0
              ? `${formatCount(dueCount, 'move-up')} to plan`
              : 'No move-ups in the next two weeks'}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </TouchableCard>
  );
}

interface ClientListHeaderProps {
  summaries: ClientSummary[];
  action: ButtonProps | undefined;
}

export function ClientListHeader({ summaries, action }: ClientListHeaderProps): ReactElement {
  const today = new Date();
  const dueCount = summaries.filter(summary => isDueSoon(summary.moveUpDate, today)).length;
  return (
    <Column gap="sm" style={styles.header}>
      <ConnectionNotice />
      <DueSoonCard dueCount={dueCount} />
      <Row style={styles.count}>
        <SectionLabel label={formatCount(summaries.length, 'client')} />
        {action && <Button {...action} variant="link" isCompact />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  count: { minHeight: 28, justifyContent: 'space-between', flexWrap: 'wrap' },
});
