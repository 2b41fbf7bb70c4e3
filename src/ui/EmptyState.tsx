import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { ScrollContent } from './ScrollContent';
import { Column } from './Stack';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  isIllustrationHidden?: boolean;
}

/** Fills a screen that has nothing else to show: empty, failed, offline or locked. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isIllustrationHidden,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {!isIllustrationHidden && <Illustration icon={icon} />}
      <Column gap="sm">
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="xs">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="link" {...secondaryAction} />}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingHorizontal: spacing.xxl, gap: spacing.xl },
});
