import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { STEPS, type ApplicationDraft } from './applicationDraft';

export interface StepProps {
  draft: ApplicationDraft;
}

/** The frame of one step. Back returns to the previous step, and closing keeps the draft. */
export function StepScreen({
  draft: { answerStore },
  footer,
  children,
}: PropsWithChildren<StepProps & { footer: ReactNode }>): ReactElement {
  const navigation = useNavigation();
  const stepIndex = useStore(answerStore, ({ step }) => STEPS.indexOf(step));
  const previousStep = STEPS[stepIndex - 1];
  const progressLabel = `Step ${stepIndex + 1} of ${STEPS.length}`;
  const isClosing = useRef(false);

  function closeScreen(): void {
    isClosing.current = true;
    navigation.dispatch(StackActions.pop());
  }

  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    // The iOS back swipe dispatches POP, as `closeScreen` does.
    const isBackSwipe = action.type === 'POP' && !isClosing.current;
    if (action.type === 'GO_BACK' || isBackSwipe) {
      answerStore.setState({ step: previousStep });
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <Screen
      title="Pro Access"
      headerAction={
        previousStep && (
          <IconButton icon="close" accessibilityLabel="Finish later" onPress={closeScreen} />
        )
      }
      footer={footer}
    >
      <Column gap="sm" style={styles.progress}>
        <Text aria-hidden variant="overline" color="gold">
          {progressLabel}
        </Text>
        <ProgressBar fraction={(stepIndex + 1) / STEPS.length} accessibilityLabel={progressLabel} />
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
