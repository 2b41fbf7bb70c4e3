import type { CSSProperties, ReactElement } from 'react';
import type { DatePickerViewProps } from '../../../src/core/services/deviceServices';
import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing, typography } from '../../../src/ui/tokens';

const inputStyle: CSSProperties = {
  alignSelf: 'flex-start',
  height: MIN_TOUCH_SIZE,
  paddingInline: spacing.md,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.control,
  background: colors.surface,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};

export function BrowserDatePickerView({
  value,
  accessibilityLabel,
  onChange,
}: DatePickerViewProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={value}
      style={inputStyle}
      onChange={event => {
        // A browser input can be cleared, which the phone's picker cannot.
        if (event.target.value) onChange(event.target.value);
      }}
    />
  );
}
