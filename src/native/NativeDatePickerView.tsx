import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { DatePickerViewProps } from '../core/services/deviceServices';
import { colors, MIN_TOUCH_SIZE, radii, spacing, typography } from '../ui/tokens';

export function NativeDatePickerView({
  value,
  accessibilityLabel,
  onChange,
}: DatePickerViewProps): ReactElement {
  // The pickers work in local time. `new Date(value)` is UTC, which is a day early in the Americas.
  const date = parseISO(value);
  const handleValueChange = (_event: unknown, pickedDate: Date): void =>
    onChange(format(pickedDate, 'yyyy-MM-dd'));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        mode="date"
        display="compact"
        value={date}
        accentColor={colors.gold}
        accessibilityLabel={accessibilityLabel}
        style={styles.control}
        onValueChange={handleValueChange}
      />
    );
  }

  // Android has only a dialog, so the control that opens it is drawn here.
  const dateText = format(date, 'PP');
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: dateText }}
      style={({ pressed }) => [styles.control, styles.button, pressed && styles.pressedButton]}
      onPress={() =>
        DateTimePickerAndroid.open({ mode: 'date', value: date, onValueChange: handleValueChange })
      }
    >
      <Text style={styles.dateText}>{dateText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE },
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  pressedButton: { backgroundColor: colors.imageWell },
  dateText: { ...typography.body, color: colors.text },
});
