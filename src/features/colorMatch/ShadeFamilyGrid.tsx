import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SHADE_FAMILIES, SHADE_FAMILY_LABELS } from '../../../contracts/catalog';
import { useCatalog } from '../../core/catalog/useCatalog';
import { TouchableCard } from '../../ui/Card';
import { SectionLabel } from '../../ui/ListGroup';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { spacing } from '../../ui/tokens';

export function ShadeFamilyGrid(): ReactElement {
  const navigation = useNavigation();
  const shades = useCatalog().data?.shades;
  return (
    <Column gap="sm">
      <SectionLabel label="Browse by shade family" />
      <Row gap="sm" style={styles.grid}>
        {SHADE_FAMILIES.map(family => (
          <TouchableCard
            key={family}
            onPress={() => navigation.navigate('Shades', { family })}
            style={styles.tile}
          >
            <Thumbnail
              url={shades?.find(shade => shade.family === family)?.swatchUrl}
              width={36}
              height={44}
            />
            <Column isFlexible>
              <Text variant="captionStrong">{SHADE_FAMILY_LABELS[family]}</Text>
            </Column>
          </TouchableCard>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap' },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    maxWidth: '49%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
