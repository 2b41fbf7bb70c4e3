import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  markNotificationsRead,
  notificationSchema,
  type Notification,
} from '../../../contracts/notifications';
import { LockedState } from '../../core/components/LockedState';
import { PagedList } from '../../core/components/PagedList';
import { useOwnDocumentsQuery } from '../../core/firebase/useOwnDocumentsQuery';
import { usePagedQuery } from '../../core/firebase/usePagedQuery';
import { useUnreadCount } from '../../core/notifications/useUnreadCount';
import { useAccess, useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SectionLabel } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { showErrorToast } from '../../ui/toast';
import { spacing } from '../../ui/tokens';
import { formatDayLabel } from './formatDayLabel';
import { NotificationCard } from './NotificationCard';
import { useOpenNotification } from './useOpenNotification';

const TITLE = 'Notifications';

function ReadAllButton({ maxCreatedAt }: { maxCreatedAt: number }): ReactElement | null {
  const { callFunction } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: () => callFunction(markNotificationsRead, { maxCreatedAt }),
    onError: showErrorToast,
  });
  if (useUnreadCount() === 0) {
    return null;
  }
  return <Button label="Read all" variant="link" isCompact isBusy={isPending} onPress={mutate} />;
}

function NotificationCenter(): ReactElement {
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const notificationsQuery = useOwnDocumentsQuery('notifications', 'createdAt');
  const notifications = usePagedQuery(notificationsQuery, notificationSchema);
  const newest = notifications.data?.[0];

  function renderNotification(item: Notification, previous?: Notification): ReactElement {
    const isFirstOfDay = !previous || !isSameDay(previous.createdAt, item.createdAt);
    return (
      <>
        {isFirstOfDay && (
          <View style={styles.dayLabel}>
            <SectionLabel label={formatDayLabel(item.createdAt)} />
          </View>
        )}
        <NotificationCard notification={item} onPress={() => openNotification(item)} />
      </>
    );
  }

  return (
    <Screen
      title={TITLE}
      headerAction={newest && <ReadAllButton maxCreatedAt={newest.createdAt} />}
    >
      <PagedList
        result={notifications}
        errorTitle="Notifications didn’t load"
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="Updates on your orders and your account will be kept here."
            action={{
              label: 'Browse the catalog',
              onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true }),
            }}
          />
        }
        renderItem={renderNotification}
      />
    </Screen>
  );
}

export function NotificationsScreen(): ReactElement {
  if (useAccess() !== 'guest') {
    return <NotificationCenter />;
  }
  return (
    <Screen title={TITLE}>
      <LockedState
        requirement="signIn"
        icon="bell-outline"
        title="Stay up to date"
        message="Sign in to follow your orders and your Pro Access application."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayLabel: { paddingTop: spacing.sm, paddingBottom: 10 },
});
