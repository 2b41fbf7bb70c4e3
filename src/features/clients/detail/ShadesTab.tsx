import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SavedShade } from '../../../../contracts/clients';
import { describeShade } from '../../../core/catalog/Catalog';
import { StoredPhoto } from '../../../core/media/StoredPhoto';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Thumbnail } from '../../../ui/Thumbnail';
import { showErrorToast } from '../../../ui/toast';
import { spacing } from '../../../ui/tokens';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { Byline, EmptyTab, type TabProps } from './tabParts';

const PHOTO_HEIGHT = 140;

function SavedShadeCard({
  savedShade,
  profile,
  catalog,
}: TabProps & { savedShade: SavedShade }): ReactElement {
  const navigation = useNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const { shadeCode, shadeName, photoKey } = savedShade;
  const shade = catalog?.shadesByCode.get(shadeCode);
  return (
    <Card style={styles.card}>
      {photoKey && (
        <Row gap="sm">
          <Column gap="xs" isFlexible>
            <StoredPhoto mediaKey={photoKey} width="100%" height={PHOTO_HEIGHT} />
            <Text variant="overline" color="gold">
              Client’s hair
            </Text>
          </Column>
          <Column gap="xs" isFlexible>
            <Thumbnail url={shade?.swatchUrl} width="100%" height={PHOTO_HEIGHT} />
            <Text variant="overline" color="gold">
              Matched shade
            </Text>
          </Column>
        </Row>
      )}
      <Row gap="md">
        {!photoKey && <Thumbnail url={shade?.swatchUrl} width={52} height={62} />}
        <Column isFlexible>
          <Text variant="bodyStrong">{shadeName}</Text>
          <Text variant="caption" color="textSecondary">
            {shade ? describeShade(shade) : shadeCode}
          </Text>
          <Byline entry={savedShade} profile={profile} />
        </Column>
        <Row style={styles.actions}>
          {shade && (
            <IconButton
              icon="shopping-outline"
              accessibilityLabel={`Shop ${shadeName}`}
              color="gold"
              onPress={() => navigation.navigate('Shade', { shadeCode })}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={`Delete ${shadeName}`}
            color="textSecondary"
            onPress={() => deleteWithUndo(savedShade).catch(showErrorToast)}
          />
        </Row>
      </Row>
    </Card>
  );
}

export function ShadesTab({ profile, catalog }: TabProps): ReactElement {
  const navigation = useNavigation();
  const { client, shades } = profile;
  return (
    <>
      {shades.length === 0 && (
        <EmptyTab
          icon="palette-swatch-outline"
          title="No saved shades"
          message="Match their hair from a photo, or choose a shade you already know."
        />
      )}
      {shades.map(shade => (
        <SavedShadeCard key={shade.id} savedShade={shade} profile={profile} catalog={catalog} />
      ))}
      <Button
        label="Match from a photo"
        icon="eyedropper"
        onPress={() => navigation.navigate('ClientColorMatch', { clientId: client.id })}
      />
      <Button
        label="Choose from catalog"
        icon="palette-swatch-outline"
        variant="secondary"
        onPress={() => navigation.navigate('AttachShade', { client })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { marginHorizontal: -spacing.sm },
});
