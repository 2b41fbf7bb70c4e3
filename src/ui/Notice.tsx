import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'advice' | 'danger';
  icon?: IconName;
  actions?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'accessibilityLabel'>[];
}

export function Notice({
  message,
  title,
  tone = 'advice',
  icon,
  actions,
}: NoticeProps): ReactElement {
  const isDanger = tone === 'danger';
  useAnnouncement(isDanger ? message : undefined);
  return (
    <Card
      tone={tone}
      role={isDanger ? 'alert' : undefined}
      aria-live={isDanger ? 'assertive' : 'polite'}
    >
      <Row gap="md" style={styles.content}>
        <Icon
          name={icon ?? (isDanger ? 'alert-circle-outline' : 'information-outline')}
          size={20}
          color={isDanger ? 'danger' : 'gold'}
        />
        <Column isFlexible>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant="caption" color={isDanger ? 'danger' : 'text'}>
            {message}
          </Text>
          {actions && (
            <Row gap="sm" style={styles.actions}>
              {actions.map(action => (
                <Button key={action.label} variant="secondary" isCompact {...action} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start' },
  actions: { flexWrap: 'wrap', marginTop: spacing.sm },
});
