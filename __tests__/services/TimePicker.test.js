import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import TimePicker from '../../services/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const isAndroid = Platform.OS === 'android';

function renderPicker() {
  jest.clearAllMocks();
  const props = {
    time: '07:30',
    is24Hour: false,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<TimePicker {...props} />);
  const nativePicker = isAndroid ? DateTimePickerAndroid.open : DateTimePicker;
  return {props, nativeProps: nativePicker.mock.lastCall[0]};
}

test('opens at the saved time', () => {
  const {value} = renderPicker().nativeProps;

  expect([value.getHours(), value.getMinutes()]).toEqual([7, 30]);
});

test('reports the chosen time as HH:MM', () => {
  const {props, nativeProps} = renderPicker();

  nativeProps.onValueChange({}, new Date(2027, 0, 15, 21, 5));

  expect(props.onChange).toHaveBeenCalledWith('21:05');
});

if (isAndroid) {
  test("uses the device's clock format", () => {
    expect(renderPicker().nativeProps.is24Hour).toBe(false);
  });

  test('does not reset the open dialog on a render', () => {
    const {props} = renderPicker();

    screen.rerender(<TimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
