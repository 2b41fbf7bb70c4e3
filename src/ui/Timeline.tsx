import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { colors, spacing, type ColorName } from './tokens';

export type StepState = 'done' | 'current' | 'upcoming' | 'stopped';

export const STEP_MARKERS: Record<StepState, { icon: IconName; color: ColorName; label: string }> =
  {
    done: { icon: 'check-circle', color: 'black', label: 'done' },
    current: { icon: 'record-circle-outline', color: 'gold', label: 'current step' },
    upcoming: { icon: 'circle-outline', color: 'borderStrong', label: 'not yet' },
    stopped: { icon: 'close-circle', color: 'danger', label: 'stopped' },
  };

export interface TimelineStep {
  title: string;
  state: StepState;
  description?: string;
  action?: ReactNode;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {steps.map(({ title, state, description, action }, index) => {
        const { icon, color, label } = STEP_MARKERS[state];
        const isLast = index === steps.length - 1;
        const isUpcoming = state === 'upcoming';
        return (
          <View key={title} style={styles.step}>
            <View accessible role="img" aria-label={`${title}: ${label}`} style={styles.track}>
              <Icon name={icon} color={color} />
              {!isLast && <View style={[styles.line, state === 'done' && styles.doneLine]} />}
            </View>
            <Column isFlexible style={!isLast && styles.spaced}>
              <Text
                variant={isUpcoming ? 'body' : 'bodyStrong'}
                color={isUpcoming ? 'textSecondary' : 'text'}
              >
                {title}
              </Text>
              {description ? (
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              ) : null}
            </Column>
            <View>{action}</View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.black },
  spaced: { paddingBottom: spacing.md },
});
