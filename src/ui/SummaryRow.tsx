import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';

interface SummaryRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function SummaryRow({ label, value, isTotal }: SummaryRowProps): ReactElement {
  const variant = isTotal ? 'bodyStrong' : 'body';
  return (
    <Row gap="lg" style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
