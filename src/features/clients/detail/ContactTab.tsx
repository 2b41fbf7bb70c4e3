import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAccount } from '../../../core/session/sessionHooks';
import { Button } from '../../../ui/Button';
import { ListGroup, ListRow } from '../../../ui/ListGroup';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
import { getEmailUrl, getPhoneUrl } from '../contactUrls';
import { describeAuthorship } from '../entryText';
import { EmptyTab, type TabProps } from './tabParts';

function openUrl(url: string): void {
  Linking.openURL(url).catch(() => showToast('This device has no app for that.'));
}

export function ContactTab({ profile: { client } }: TabProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { phone, email } = client;
  return (
    <>
      {phone || email ? (
        <ListGroup>
          {phone ? (
            <ListRow
              icon="phone-outline"
              title="Call"
              description={phone}
              onPress={() => openUrl(getPhoneUrl('tel', phone))}
            />
          ) : null}
          {phone ? (
            <ListRow
              icon="message-text-outline"
              title="Text"
              description={phone}
              onPress={() => openUrl(getPhoneUrl('sms', phone))}
            />
          ) : null}
          {email ? (
            <ListRow
              icon="email-outline"
              title="Email"
              description={email}
              onPress={() => openUrl(getEmailUrl(email))}
            />
          ) : null}
        </ListGroup>
      ) : (
        <EmptyTab
          icon="phone-outline"
          title="No contact details"
          message="Add a number or an email address to reach them in one tap."
        />
      )}
      <Button
        label="Edit details"
        icon="pencil-outline"
        variant="secondary"
        onPress={() => navigation.navigate('ClientForm', { client })}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        Added by {describeAuthorship(client, userId)}
      </Text>
    </>
  );
}
