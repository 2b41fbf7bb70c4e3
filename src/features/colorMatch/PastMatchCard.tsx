import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShadeMatch } from '../../../contracts/shadeMatches';
import type { Catalog } from '../../core/catalog/Catalog';
import { formatDateTime } from '../../core/dates';
import { StoredPhoto } from '../../core/media/StoredPhoto';
import { TouchableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { radii, spacing } from '../../ui/tokens';
import { getMatchShades } from './getMatchShades';

interface PastMatchCardProps {
  match: ShadeMatch;
  catalog: Catalog | undefined;
  onPress: () => void;
}

export function PastMatchCard({ match, catalog, onPress }: PastMatchCardProps): ReactElement {
  const shade = catalog && getMatchShades(catalog, match).selectedShade;
  const isConfirmed = shade?.code === match.confirmedShadeCode;
  return (
    <TouchableCard onPress={onPress} style={styles.card}>
      <Row gap="md">
        <Row style={styles.images}>
          <StoredPhoto mediaKey={match.photoKey} width={40} height={60} radius={0} />
          <Thumbnail url={shade?.swatchUrl} width={40} height={60} radius={0} />
        </Row>
        <Column isFlexible>
          <Text variant="bodyStrong">{shade?.name ?? 'Color match'}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(match.createdAt)}
          </Text>
          <Text variant="captionMedium" color={isConfirmed ? 'success' : 'gold'}>
            {isConfirmed ? 'Confirmed' : 'Not confirmed yet'}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, marginBottom: spacing.sm },
  images: { gap: 2, borderRadius: radii.swatch, overflow: 'hidden' },
});
