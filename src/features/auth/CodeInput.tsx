import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../../contracts/auth';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';

interface CodeInputProps {
  value: string;
  onChange: (digits: string) => void;
  isInvalid: boolean;
}

/** One invisible field over six boxes, so that paste and autofill work as in any other field. */
export function CodeInput({ value, onChange, isInvalid }: CodeInputProps): ReactElement {
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="amount" isNumeric>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        value={value}
        // No maxLength: it would cut a pasted "123 456" before the space is removed.
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  activeBox: { borderColor: colors.black, borderWidth: 2 },
  invalidBox: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
