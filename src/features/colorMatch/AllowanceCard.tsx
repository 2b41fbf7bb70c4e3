import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAILY_MATCH_ALLOWANCE } from '../../../contracts/shadeMatches';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { formatReset } from './matchText';
import { useAllowance } from './useAllowance';

function describeRemaining(remainingCount: number | null): string {
  if (remainingCount === null) {
    return `${DAILY_MATCH_ALLOWANCE} analyses a day`;
  }
  return remainingCount === 0
    ? `You’ve used all ${DAILY_MATCH_ALLOWANCE} analyses`
    : `${remainingCount} of ${DAILY_MATCH_ALLOWANCE} analyses left`;
}

export function AllowanceCard(): ReactElement {
  const { remainingCount, resetTime } = useAllowance();
  return (
    <Card tone={remainingCount === 0 ? 'advice' : 'tinted'}>
      <Text variant="bodyStrong" isNumeric>
        {describeRemaining(remainingCount)}
      </Text>
      <Row gap="xs" style={styles.meter}>
        {Array.from({ length: DAILY_MATCH_ALLOWANCE }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < (remainingCount ?? 0) && styles.remainingSegment]}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {formatReset(resetTime)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  meter: { marginVertical: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  remainingSegment: { backgroundColor: colors.gold },
});
