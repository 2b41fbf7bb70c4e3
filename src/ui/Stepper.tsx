import {
  memo,
  useCallback,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { MAX_LINE_QUANTITY } from '../../contracts/lines';
import { Icon } from './Icon';
import { showToast } from './toast';
import { colors, fonts, MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable } from './Touchable';

interface StepButtonProps {
  step: 1 | -1;
  itemLabel: string;
  isDisabled: boolean;
  isOnBlack: boolean;
  onStep: (step: number) => void;
}

const StepButton = memo(function StepButton({
  step,
  itemLabel,
  isDisabled,
  isOnBlack,
  onStep,
}: StepButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${step > 0 ? 'Increase' : 'Decrease'} ${itemLabel}`}
      disabled={isDisabled}
      onPress={() => onStep(step)}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon
        name={step > 0 ? 'plus' : 'minus'}
        size={20}
        color={isOnBlack ? 'textOnBlack' : 'text'}
      />
    </Touchable>
  );
});

interface StepperProps {
  value: number;
  onChange: (value: number) => void;
  /** Names the item in the labels "Increase …", "Decrease …" and "Quantity of …". */
  itemLabel: string;
  min?: number;
  max?: number;
  /** `highlight` turns black above 0. `large` is as tall as a button. */
  variant?: 'plain' | 'highlight' | 'large';
  inputRef?: Ref<TextInput>;
  /** Called by the keyboard's return key. */
  onSubmit?: () => void;
}

/** A typed number is reported on each keystroke, so a following tap elsewhere cannot miss it. */
export function Stepper({
  value,
  onChange,
  itemLabel,
  min = 0,
  max = MAX_LINE_QUANTITY,
  variant = 'plain',
  inputRef,
  onSubmit,
}: StepperProps): ReactElement {
  const [isTextEmpty, setIsTextEmpty] = useState(false);
  // A render after each step resets `latest` to `value`, also when `onChange` refused the step.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // Keeps `applyStep` stable, so that the buttons skip renders, and counts taps within one frame.
  const latest = useRef({ value, min, max, onChange });
  useLayoutEffect(() => {
    latest.current = { value, min, max, onChange };
  });

  const applyStep = useCallback(
    (step: number) => {
      const current = latest.current;
      current.value = Math.min(current.max, Math.max(current.min, current.value + step));
      current.onChange(current.value);
      setIsTextEmpty(false);
      forceRender();
      scale.set(withSequence(withTiming(1.18, { duration: 70 }), withTiming(1, { duration: 110 })));
    },
    [scale],
  );

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setIsTextEmpty(digits === '');
    if (Number(digits) > max) {
      showToast(`The most you can enter is ${max}.`);
    }
    if (Number(digits) >= min) {
      onChange(Math.min(max, Number(digits)));
    }
  }

  const isOnBlack = variant === 'highlight' && value > 0;
  const buttonProps = { itemLabel, isOnBlack, onStep: applyStep };
  return (
    <View style={[styles.stepper, isOnBlack && styles.black, variant === 'large' && styles.large]}>
      <StepButton step={-1} isDisabled={value <= min} {...buttonProps} />
      <Animated.View style={animatedStyle}>
        <TextInput
          ref={inputRef}
          aria-label={`Quantity of ${itemLabel}`}
          value={isTextEmpty ? '' : String(value)}
          onChangeText={handleChangeText}
          onBlur={() => setIsTextEmpty(false)}
          onSubmitEditing={onSubmit}
          submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
          enterKeyHint={onSubmit ? 'next' : 'done'}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          style={[styles.input, value === 0 && styles.zeroInput, isOnBlack && styles.inputOnBlack]}
        />
      </Animated.View>
      <StepButton step={1} isDisabled={value >= max} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  black: { backgroundColor: colors.black, borderColor: colors.black },
  large: { minHeight: 54 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  input: {
    width: 36,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: 15,
    fontVariant: ['tabular-nums'],
    color: colors.text,
  },
  zeroInput: { fontFamily: fonts.regular, color: colors.textSecondary },
  inputOnBlack: { color: colors.textOnBlack },
});
