import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Salon, TeamMember } from '../../../contracts/salons';
import { useAccount } from '../../core/session/sessionHooks';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** The owner can open every row but their own. */
export function MemberRow({ member, salon }: { member: TeamMember; salon: Salon }): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const name = member.displayName || member.email;
  const isCurrentUser = member.id === userId;
  const content = (
    <>
      <Avatar name={name} />
      <Column isFlexible>
        <Text variant="bodyMedium" numberOfLines={2}>
          {isCurrentUser ? `${name} (you)` : name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {member.hasProAccess ? member.email : 'No Pro Access'}
        </Text>
      </Column>
      {member.id === salon.ownerUserId && <Tag label="Owner" tone="warning" />}
    </>
  );
  if (isCurrentUser || salon.ownerUserId !== userId) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={`Manage ${name}`}
      onPress={() => navigation.navigate('TeamMember', { member })}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
