import { Fragment, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHECKOUT_STEPS, type CheckoutStep } from '../../../contracts/storeApi';
import { Icon } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { STEP_MARKERS, type StepState } from '../../ui/Timeline';
import { colors, spacing } from '../../ui/tokens';

/** In the order of `CHECKOUT_STEPS`. */
const STEP_TITLES = ['Address', 'Shipping', 'Payment'];

/** Keeps the three titles on one line on a narrow phone. */
const MAX_STEP_FONT_SCALE = 1.2;

function getStepState(index: number, currentIndex: number): StepState {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'done' : 'upcoming';
}

function StepIndicator({ step }: { step: CheckoutStep | null }): ReactElement {
  const currentIndex = step ? CHECKOUT_STEPS.indexOf(step) : -1;
  return (
    <Row gap="sm" style={styles.steps}>
      {STEP_TITLES.map((title, index) => {
        const state = getStepState(index, currentIndex);
        const { icon, color, label } = STEP_MARKERS[state];
        return (
          <Fragment key={title}>
            {index > 0 && <View style={[styles.line, state !== 'upcoming' && styles.doneLine]} />}
            <Row accessible role="img" aria-label={`${title}: ${label}`} gap="xs">
              <Icon name={icon} size={17} color={color} />
              <Text
                variant={state === 'current' ? 'captionStrong' : 'caption'}
                color={state === 'current' ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
              >
                {title}
              </Text>
            </Row>
          </Fragment>
        );
      })}
    </Row>
  );
}

interface CheckoutFrameProps {
  /** `null` until the store's page has reported a step. Without it, no indicator is shown. */
  step?: CheckoutStep | null;
  footer?: ReactNode;
}

export function CheckoutFrame({
  step,
  footer,
  children,
}: PropsWithChildren<CheckoutFrameProps>): ReactElement {
  return (
    <Screen title="Checkout" isModal footer={footer}>
      {step !== undefined && (
        <>
          <Row gap="xs" style={styles.security}>
            <Icon name="lock-outline" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              Secure store checkout
            </Text>
          </Row>
          <StepIndicator step={step} />
        </>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  security: { justifyContent: 'center', marginTop: -spacing.sm },
  steps: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  doneLine: { backgroundColor: colors.black },
});
