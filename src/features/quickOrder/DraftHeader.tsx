import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Catalog } from '../../core/catalog/Catalog';
import { ClearLinesButton, SaveTemplateButton } from '../../core/lines/LineActions';
import { UnavailableLinesNotice } from '../../core/lines/UnavailableLinesNotice';
import { PriceNotice } from '../../core/prices/PriceNotice';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';

interface DraftHeaderProps {
  catalog: Catalog;
  onCleared: () => void;
}

/** The actions and notices above the rows. */
export function DraftHeader({ catalog, onCleared }: DraftHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { draftStore } = useAccount();
  return (
    <Column gap="sm">
      <Row style={styles.actions}>
        <Button
          label="Paste a list"
          icon="content-paste"
          variant="link"
          isCompact
          onPress={() => navigation.navigate('PasteList')}
        />
        <View style={styles.spacer} />
        <SaveTemplateButton store={draftStore} />
        <ClearLinesButton store={draftStore} listName="Quick Order" onCleared={onCleared} />
      </Row>
      <UnavailableLinesNotice store={draftStore} catalog={catalog} />
      <PriceNotice />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  spacer: { flex: 1 },
});
