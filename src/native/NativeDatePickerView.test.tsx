import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePickerView } from './NativeDatePickerView';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const LATE_ON_MARCH_9 = new Date(2026, 2, 9, 23, 30);

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(<NativeDatePickerView value="2026-03-01" accessibilityLabel="Date" onChange={onChange} />);
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

describe('NativeDatePickerView', () => {
  it('passes local midnight to the iOS picker', () => {
    renderPicker('ios');
    expect(screen.getByLabelText('Date').props.value).toEqual(new Date(2026, 2, 1));
  });

  it('reports the local day picked on iOS', () => {
    const onChange = renderPicker('ios');
    fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, LATE_ON_MARCH_9);
    expect(onChange).toHaveBeenCalledWith('2026-03-09');
  });

  it('shows the date on Android', () => {
    renderPicker('android');
    expect(screen.getByRole('button', { name: 'Date' })).toHaveTextContent('Mar 1, 2026');
  });

  it('reports the local day picked in the Android dialog', () => {
    const onChange = renderPicker('android');
    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_ON_MARCH_9);
    expect(onChange).toHaveBeenCalledWith('2026-03-09');
  });
});
