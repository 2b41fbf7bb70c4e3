import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Variant } from '../../../contracts/catalog';
import { formatLength, type Catalog, type CatalogItem } from '../../core/catalog/Catalog';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { chooseVariant } from './chooseVariant';
import { listShadeCodes } from './productText';

interface PickerProps {
  item: CatalogItem;
  onSelect: (variant: Variant) => void;
}

function describeOption(label: string, { available }: Variant): string {
  return available ? label : `${label}, sold out`;
}

/** Each swatch stands for its shade in the chosen length. */
export function ShadePicker({
  item,
  catalog,
  onSelect,
}: PickerProps & { catalog: Catalog }): ReactElement {
  const { product, variant: selected, shade: selectedShade } = item;
  const variants = listShadeCodes(product.variants).flatMap(
    shadeCode => chooseVariant(product.variants, { shadeCode, lengthIn: selected.lengthIn }) ?? [],
  );
  return (
    <Column gap="xs">
      <Text variant="bodyStrong">
        Shade{'  '}
        <Text variant="caption" color="textSecondary">
          {[selectedShade?.name, selected.shadeCode].filter(Boolean).join(' · ')}
        </Text>
      </Text>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.swatchScroller}
        contentContainerStyle={styles.swatches}
      >
        {variants.map(variant => {
          const shade = catalog.shadesByCode.get(variant.shadeCode ?? '');
          const isSelected = variant.id === selected.id;
          return (
            <Touchable
              key={variant.shadeCode}
              role="radio"
              aria-checked={isSelected}
              aria-label={describeOption(shade?.name ?? variant.sku, variant)}
              onPress={() => onSelect(variant)}
              style={[styles.swatch, isSelected && styles.selectedSwatch]}
            >
              <Thumbnail url={shade?.swatchUrl} width={52} height={58} />
              {!variant.available && (
                <View style={styles.soldOutMark}>
                  <Icon name="cancel" size={16} color="textSecondary" />
                </View>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </Column>
  );
}

/** Picks a length of the chosen shade, or an option of an accessory. */
export function OptionPicker({ item, onSelect }: PickerProps): ReactElement {
  const { product, variant: selected } = item;
  const variants = product.variants.filter(variant => variant.shadeCode === selected.shadeCode);
  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{selected.lengthIn ? 'Length' : 'Option'}</Text>
      <Row role="radiogroup" style={styles.options}>
        {variants.map(variant => {
          const label = variant.lengthIn
            ? formatLength(variant.lengthIn)
            : (variant.optionName ?? variant.sku);
          const isSelected = variant.id === selected.id;
          const unselectedColor = variant.available ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={variant.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={describeOption(label, variant)}
              onPress={() => onSelect(variant)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'textOnBlack' : unselectedColor}
                style={!variant.available && styles.struck}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatchScroller: { marginHorizontal: -spacing.lg },
  swatches: { paddingHorizontal: spacing.md },
  swatch: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.control },
  selectedSwatch: { borderColor: colors.black },
  soldOutMark: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  options: { flexWrap: 'wrap', gap: spacing.xs },
  option: {
    flexGrow: 1,
    maxWidth: '50%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: { backgroundColor: colors.black, borderColor: colors.black },
  struck: { textDecorationLine: 'line-through' },
});
