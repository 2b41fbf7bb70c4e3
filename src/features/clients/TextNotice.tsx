import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../core/services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { showErrorToast, showToast } from '../../ui/toast';
import { colors, radii, spacing } from '../../ui/tokens';
import type { LabeledText } from './entryText';

interface TextNoticeProps {
  tone: 'advice' | 'danger';
  title: string;
  message: string;
  texts: LabeledText[];
  onRestore?: () => Promise<void>;
  onDismiss: () => Promise<void>;
}

/** Holds text that was overwritten or not saved, until the user dismisses it. */
export function TextNotice({
  tone,
  title,
  message,
  texts,
  onRestore,
  onDismiss,
}: TextNoticeProps): ReactElement {
  const { clipboard } = useServices();

  function copyTexts(): void {
    clipboard.setText(texts.map(({ text }) => text).join('\n'));
    showToast('Copied');
  }

  return (
    <Card tone={tone} aria-live="polite" style={styles.card}>
      <Column>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{message}</Text>
      </Column>
      {texts.map(({ label, text }) => (
        <Column key={label} style={styles.quote}>
          <Text variant="overline" color="gold">
            {label}
          </Text>
          <Text selectable color={text ? 'text' : 'textSecondary'}>
            {text || 'Left empty'}
          </Text>
        </Column>
      ))}
      <Row gap="sm" style={styles.actions}>
        {onRestore && (
          <Button label="Restore" isCompact onPress={() => onRestore().catch(showErrorToast)} />
        )}
        {texts.length > 0 && (
          <Button label="Copy text" variant="secondary" isCompact onPress={copyTexts} />
        )}
        <Button
          label="Dismiss"
          variant="secondary"
          isCompact
          onPress={() => onDismiss().catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  quote: { padding: spacing.md, borderRadius: radii.swatch, backgroundColor: colors.surface },
  actions: { flexWrap: 'wrap' },
});
