import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 0, 12);

function createProps() {
  const value = new Date(2027, 0, 10);
  return { mode: 'date', label: 'Treatment date', value, onChange: jest.fn(), onClose: jest.fn() };
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test('reports a change and stays open', () => {
    const props = createProps();
    render(<NativeDateTimePicker {...props} />);

    fireEvent(screen.getByLabelText('Treatment date'), 'valueChange', {}, PICKED_DATE);

    expect([props.onChange.mock.calls, props.onClose.mock.calls]).toEqual([[[PICKED_DATE]], []]);
  });

  test.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ])('displays the %s mode as %s', (mode, display) => {
    render(<NativeDateTimePicker {...createProps()} mode={mode} />);

    expect(screen.getByLabelText('Treatment date')).toHaveProp('display', display);
  });
} else {
  test('reports a change to the latest callback and closes', () => {
    render(<NativeDateTimePicker {...createProps()} />);
    const props = createProps();
    screen.rerender(<NativeDateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect([props.onChange.mock.calls, props.onClose.mock.calls]).toEqual([[[PICKED_DATE]], [[]]]);
  });

  test.each(['onDismiss', 'onError'])('closes without a change after %s', (callbackName) => {
    const props = createProps();
    render(<NativeDateTimePicker {...props} />);

    getDialogOptions()[callbackName](new Error('no activity'));

    expect([props.onChange.mock.calls, props.onClose.mock.calls]).toEqual([[], [[]]]);
  });

  test('opens the dialog once across renders', () => {
    render(<NativeDateTimePicker {...createProps()} />);

    screen.rerender(<NativeDateTimePicker {...createProps()} value={PICKED_DATE} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    render(<NativeDateTimePicker {...createProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date']]);
  });
}
