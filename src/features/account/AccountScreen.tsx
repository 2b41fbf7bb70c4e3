import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { TabScreen } from '../../core/components/TabScreen';
import { PushSettingRow } from '../../core/notifications/PushSettingRow';
import { useAccess } from '../../core/session/sessionHooks';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { DeletionNotice } from './DeletionNotice';
import { GuestCard } from './GuestCard';
import { ProAccessRow } from './ProAccessRow';
import { ProfileCard } from './ProfileCard';
import { SalonRow } from './SalonRow';
import { SignOutRow } from './SignOutRow';

interface AccountScreenProps {
  /** Client edits on this phone that the server has not received. */
  pendingEditCount: number;
}

function PrivacyRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="shield-lock-outline"
      title="Your data"
      description="What we keep and share"
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}

function GuestSections(): ReactElement {
  return (
    <>
      <GuestCard />
      <ListGroup>
        <ProAccessRow />
        <PrivacyRow />
      </ListGroup>
    </>
  );
}

function SignedInSections({ pendingEditCount }: AccountScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <ProfileCard />
      <DeletionNotice />
      <ListGroup label="Your business">
        <ProAccessRow />
        <SalonRow />
        <ListRow
          icon="package-variant-closed"
          title="Orders"
          description="Track and order again"
          onPress={() => navigation.navigate('Orders')}
        />
        <ListRow
          icon="bookmark-outline"
          title="Templates"
          description="Your saved restocks"
          onPress={() => navigation.navigate('Templates')}
        />
      </ListGroup>
      <ListGroup label="Settings">
        <PushSettingRow />
        <PrivacyRow />
      </ListGroup>
      <ListGroup>
        <SignOutRow pendingEditCount={pendingEditCount} />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}

export function AccountScreen({ pendingEditCount }: AccountScreenProps): ReactElement {
  const isGuest = useAccess() === 'guest';
  return (
    <TabScreen title="Account">
      <ScrollContent>
        {isGuest ? <GuestSections /> : <SignedInSections pendingEditCount={pendingEditCount} />}
        <Text variant="caption" color="textSecondary" isCentered>
          Weftline {version}
        </Text>
      </ScrollContent>
    </TabScreen>
  );
}
