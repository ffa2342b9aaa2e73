import '@/locales/i18n';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '@/components/platform/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_ON_20_JANUARY = new Date(2027, 0, 20, 23, 30);

beforeEach(() => jest.clearAllMocks());

function buildPicker(onSelect = jest.fn()) {
  return <NativeDatePicker date="2027-01-11" onSelect={onSelect} onCancel={jest.fn()} />;
}

if (Platform.OS === 'android') {
  it('reports the day that the dialog returns', () => {
    const onSelect = jest.fn();
    render(buildPicker(onSelect));

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_ON_20_JANUARY);

    expect(onSelect).toHaveBeenCalledWith('2027-01-20');
  });

  it('does not open the dialog again when its parent renders', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  it('reports only the day that the user confirms', () => {
    const onSelect = jest.fn();
    render(buildPicker(onSelect));
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 1, 11));
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LATE_ON_20_JANUARY);

    fireEvent.press(screen.getByRole('button', { name: 'Show this day' }));

    expect(onSelect.mock.calls).toEqual([['2027-01-20']]);
  });
}
