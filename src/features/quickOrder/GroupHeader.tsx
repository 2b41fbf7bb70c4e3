import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeShade, getItemImageUrl, type CatalogItem } from '../../core/catalog/Catalog';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { spacing } from '../../ui/tokens';
import { getSection, SECTION_LABELS } from './sections';

interface GroupHeaderProps {
  item: CatalogItem;
  /** True when the list mixes sections. */
  isSectionShown: boolean;
}

export const GroupHeader = memo(function GroupHeader({
  item,
  isSectionShown,
}: GroupHeaderProps): ReactElement {
  const { shade, variant, product } = item;
  return (
    <Row gap="md" style={styles.header}>
      <Thumbnail url={getItemImageUrl(item)} />
      <Column isFlexible>
        <Text role="heading" variant="bodyStrong">
          {shade?.name ?? variant.shadeCode ?? product.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {shade ? describeShade(shade) : product.packDescription}
        </Text>
      </Column>
      {isSectionShown && <Tag label={SECTION_LABELS[getSection(item)]} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
