import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Entry } from '../../../../contracts/clients';
import type { Catalog } from '../../../core/catalog/Catalog';
import { useAccount } from '../../../core/session/sessionHooks';
import { Card } from '../../../ui/Card';
import type { IconName } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { describeAuthorship, getAuthorName } from '../entryText';
import { PendingMark } from '../PendingMark';
import type { ClientProfile } from '../sync/ClientProfile';

export interface TabProps {
  profile: ClientProfile;
  catalog: Catalog | undefined;
}

interface EmptyTabProps {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptyTab({ icon, title, message }: EmptyTabProps): ReactElement {
  return (
    <Card tone="tinted" style={styles.empty}>
      <IconTile icon={icon} size={52} />
      <Text variant="subtitle" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </Card>
  );
}

interface BylineProps {
  entry: Entry;
  profile: ClientProfile;
  /** Omits the creation date, for a card that shows its own date. */
  isDateHidden?: boolean;
}

/** Says who wrote `entry` and when, and marks it while an edit of it is waiting. */
export function Byline({ entry, profile, isDateHidden }: BylineProps): ReactElement {
  const { userId } = useAccount();
  return (
    <Column>
      <Text variant="caption" color="textSecondary">
        {isDateHidden ? getAuthorName(entry, userId) : describeAuthorship(entry, userId)}
      </Text>
      {profile.pendingEntryIds.includes(entry.id) && <PendingMark />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', padding: spacing.xl, gap: spacing.sm },
});
