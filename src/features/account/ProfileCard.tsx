import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsOnline, useUser } from '../../core/session/sessionHooks';
import { Avatar } from '../../ui/Avatar';
import { TouchableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radii } from '../../ui/tokens';

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  if (!user) {
    return isOnline ? (
      <SkeletonBlock height={94} radius={radii.card} />
    ) : (
      <Notice icon="wifi-off" message="Your profile will load as soon as you’re back online." />
    );
  }
  const title = user.displayName || 'Add your name';
  return (
    <TouchableCard
      tone="tinted"
      aria-label={`Profile, ${title}, ${user.email}`}
      onPress={() => navigation.navigate('Profile')}
    >
      <Row gap="md">
        <Avatar name={user.displayName || user.email} isLarge />
        <Column isFlexible>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
        <Icon name="pencil-outline" size={20} color="gold" />
      </Row>
    </TouchableCard>
  );
}
