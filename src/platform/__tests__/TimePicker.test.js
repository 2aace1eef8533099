import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from '../TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const INITIAL_DATE = new Date(2027, 2, 1, 19, 0);
const SELECTED_DATE = new Date(2027, 2, 1, 7, 30);

function buildPicker(props) {
  return (
    <TimePicker
      initialDate={new Date(INITIAL_DATE)}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe('on Android', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('the dialog opens at the initial time', () => {
    render(buildPicker());

    expect(getDialogOptions()).toMatchObject({ mode: 'time', value: INITIAL_DATE });
  });

  test('a render with new props does not reopen the dialog', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the selected time goes to the latest onConfirm', () => {
    const onConfirm = jest.fn();
    render(buildPicker());
    screen.rerender(buildPicker({ onConfirm }));

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test.each(['onDismiss', 'onError'])("the dialog's %s calls onCancel", (callbackName) => {
    const onCancel = jest.fn();
    render(buildPicker({ onCancel }));

    getDialogOptions()[callbackName]();

    expect(onCancel).toHaveBeenCalled();
  });

  test('unmounting closes the dialog', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

test("on iOS the sheet receives the wheel's selected time", () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const renderSheet = jest.fn((wheel) => wheel);
  render(buildPicker({ renderSheet }));

  fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);

  const [, getSelectedDate] = renderSheet.mock.lastCall;
  expect(getSelectedDate()).toBe(SELECTED_DATE);
});
