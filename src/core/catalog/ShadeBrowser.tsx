import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SHADE_FAMILIES,
  SHADE_FAMILY_LABELS,
  type Shade,
  type ShadeFamily,
} from '../../../contracts/catalog';
import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { normalizeText } from '../search';
import { describeShade } from './Catalog';
import { CatalogLoader } from './CatalogLoader';

function filterShades(shades: Shade[], family: ShadeFamily | undefined, query: string): Shade[] {
  const term = normalizeText(query).replace('#', '').trim();
  return shades.filter(
    shade =>
      (!family || shade.family === family) &&
      normalizeText(`${shade.name} ${shade.code}`).includes(term),
  );
}

function ShadeTile({ shade, onPress }: { shade: Shade; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={`${shade.name}, ${describeShade(shade)}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.swatch}>
        <Thumbnail url={shade.swatchUrl} width="100%" height="100%" radius={radii.control} />
      </View>
      <Text variant="captionStrong">{shade.name}</Text>
      <Text variant="caption" color="textSecondary">
        {shade.code}
      </Text>
    </Touchable>
  );
}

interface ShadeBrowserProps {
  initialFamily?: ShadeFamily;
  onSelect: (shade: Shade) => void;
}

/** Fills a screen with every shade, by family and with a search. */
export function ShadeBrowser({ initialFamily, onSelect }: ShadeBrowserProps): ReactElement {
  const [family, setFamily] = useState(initialFamily);
  const [query, setQuery] = useState('');

  function showAllShades(): void {
    setFamily(undefined);
    setQuery('');
  }

  function renderShades(shades: Shade[]): ReactElement {
    if (shades.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title="No shade matches"
          message="Try part of its name, or a code like 613."
          action={{ label: 'Show all shades', onPress: showAllShades }}
        />
      );
    }
    return (
      <FlashList
        key={family}
        data={shades}
        numColumns={3}
        keyExtractor={shade => shade.id}
        renderItem={({ item }) => <ShadeTile shade={item} onPress={() => onSelect(item)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      />
    );
  }

  return (
    <Column gap="sm" isFlexible>
      <View style={styles.search}>
        <SearchField label="Search by name or code" value={query} onChangeText={setQuery} />
      </View>
      <ChipRow>
        <Chip role="radio" label="All" isSelected={!family} onPress={() => setFamily(undefined)} />
        {SHADE_FAMILIES.map(value => (
          <Chip
            key={value}
            role="radio"
            label={SHADE_FAMILY_LABELS[value]}
            isSelected={family === value}
            onPress={() => setFamily(value)}
          />
        ))}
      </ChipRow>
      <CatalogLoader>
        {catalog => renderShades(filterShades(catalog.shades, family, query))}
      </CatalogLoader>
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  grid: { paddingHorizontal: 11 },
  tile: { paddingHorizontal: 5, paddingBottom: spacing.lg },
  swatch: { aspectRatio: 0.86, marginBottom: 6 },
});
