import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeShade } from '../../core/catalog/Catalog';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { ShadeOption } from './getMatchShades';
import { formatConfidence } from './matchText';

interface ShadeOptionCardProps extends ShadeOption {
  isSelected: boolean;
  isConfirmed: boolean;
  onSelect: () => void;
}

/** The card selects its shade, and its chevron opens the shade's products. */
export function ShadeOptionCard({
  shade,
  confidence,
  isSelected,
  isConfirmed,
  onSelect,
}: ShadeOptionCardProps): ReactElement {
  const navigation = useNavigation();
  const basis = confidence === null ? 'your choice' : `${formatConfidence(confidence)} confidence`;
  return (
    <Card tone={isSelected ? 'selected' : 'outlined'} style={styles.card}>
      <Touchable
        role="radio"
        aria-label={`${shade.name}, ${basis}${isConfirmed ? ', confirmed' : ''}`}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.option}
      >
        <Thumbnail url={shade.swatchUrl} width={52} height={60} />
        <Column isFlexible>
          <Row gap="xs">
            <Text variant="bodyStrong" style={styles.name}>
              {shade.name}
            </Text>
            {isConfirmed && <Icon name="check-circle" size={16} color="success" />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {describeShade(shade)}
          </Text>
          {confidence === null ? (
            <Text variant="captionMedium" color="gold">
              Your choice
            </Text>
          ) : (
            <View aria-hidden style={styles.bar}>
              <ProgressBar fraction={confidence} accessibilityLabel="Confidence" />
            </View>
          )}
        </Column>
        {confidence !== null && (
          <Text variant="bodyStrong" isNumeric style={styles.confidence}>
            {formatConfidence(confidence)}
          </Text>
        )}
      </Touchable>
      <Touchable
        role="link"
        aria-label={`Shop ${shade.name}`}
        onPress={() => navigation.navigate('Shade', { shadeCode: shade.code })}
        style={styles.link}
      >
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 0,
  },
  name: { flexShrink: 1 },
  bar: { marginTop: spacing.sm },
  confidence: { minWidth: 38, textAlign: 'right' },
  link: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
