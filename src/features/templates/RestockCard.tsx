import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { LabeledLine } from '../../../contracts/lines';
import { getItemImageUrl } from '../../core/catalog/Catalog';
import { useCatalog } from '../../core/catalog/useCatalog';
import { ReorderButton } from '../../core/templates/ReorderButton';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ThumbnailStrip } from '../../ui/ThumbnailStrip';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Below this width, three thumbnails leave too little room for the title. */
const MIN_WIDTH_FOR_STRIP = 375;

interface RestockCardProps {
  title: string;
  description: string;
  lines: LabeledLine[];
  actionLabel: string;
  onOpen: () => void;
}

/** A template or a past order, with the button that puts it in the bag. */
export function RestockCard(props: RestockCardProps): ReactElement {
  const { title, description, lines, actionLabel, onOpen } = props;
  const { data: catalog } = useCatalog();
  const { width, fontScale } = useWindowDimensions();
  const imageUrls = lines
    .flatMap(line => catalog?.itemsByVariantId.get(line.variantId) ?? [])
    .map(getItemImageUrl);
  return (
    <Card tone="tinted" style={styles.card}>
      <Row gap="sm">
        <Touchable onPress={onOpen} style={styles.summary}>
          <ThumbnailStrip
            urls={imageUrls}
            maxCount={width / fontScale < MIN_WIDTH_FOR_STRIP ? 1 : 3}
          />
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </Column>
        </Touchable>
        <ReorderButton
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${title}`}
          lines={lines}
          isCompact
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
