import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { EmptyTab, type TabProps } from './tabParts';

export function NotesTab({ profile: { client } }: TabProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {client.notes ? (
        <Card tone="tinted">
          <Text selectable>{client.notes}</Text>
        </Card>
      ) : (
        <EmptyTab
          icon="note-text-outline"
          title="No notes yet"
          message="Sensitivities, preferences, anything the next stylist should know."
        />
      )}
      <Button
        label={client.notes ? 'Edit notes' : 'Add notes'}
        icon={client.notes ? 'pencil-outline' : 'plus'}
        variant="secondary"
        onPress={() => navigation.navigate('ClientNotesForm', { client })}
      />
    </>
  );
}
