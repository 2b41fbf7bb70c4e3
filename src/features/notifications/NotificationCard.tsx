import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notification, NotificationKind } from '../../../contracts/notifications';
import { formatTime } from '../../core/dates';
import { TouchableCard } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';

const ICONS: Record<NotificationKind, IconName> = {
  confirmed: 'check-circle-outline',
  processing: 'package-variant',
  shipped: 'truck-fast-outline',
  out_for_delivery: 'map-marker-radius-outline',
  delivered: 'home-outline',
  cancelled: 'close-circle-outline',
  pro_approved: 'check-decagram-outline',
  pro_update: 'file-search-outline',
  salon_update: 'account-multiple-outline',
};

interface NotificationCardProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { kind, title, body, read, createdAt } = notification;
  const time = formatTime(createdAt);
  return (
    <TouchableCard
      aria-label={`${read ? '' : 'Unread: '}${title}. ${body} ${time}`}
      tone={read ? 'outlined' : 'advice'}
      onPress={onPress}
    >
      <Row gap="md" style={styles.topAligned}>
        <View>
          <IconTile icon={ICONS[kind]} />
          {!read && <View style={styles.unreadDot} />}
        </View>
        <Column isFlexible>
          <Row gap="sm" style={styles.titleRow}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" isNumeric>
              {time}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {body}
          </Text>
        </Column>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  titleRow: { alignItems: 'baseline' },
  title: { flex: 1 },
  unreadDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.advice,
    backgroundColor: colors.gold,
  },
});
