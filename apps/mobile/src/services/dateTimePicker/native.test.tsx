import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';

import { AndroidPicker } from './AndroidPicker';
import { IosPicker } from './IosPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2026-03-01T14:00:00Z');
const PICKED_TIME = new Date('2026-03-01T20:30:00Z');
const props = {
  mode: 'datetime',
  value: new Date('2026-03-05T14:00:00Z'),
  timeZone: 'America/Chicago',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
const confirmDialog = (date) => act(async () => getDialog().onValueChange({}, date));

beforeEach(jest.clearAllMocks);

describe('on iOS', () => {
  const getWheel = () => DateTimePicker.mock.lastCall[0];

  test('shows the value in the given time zone', () => {
    render(<IosPicker {...props} />);

    expect(getWheel()).toMatchObject({ value: props.value, timeZoneName: 'America/Chicago' });
  });

  test('reports the picked value', () => {
    render(<IosPicker {...props} />);

    getWheel().onValueChange({}, PICKED_TIME);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_TIME);
  });
});

describe('on Android', () => {
  test('asks for a time on the picked date, in the given time zone', async () => {
    render(<AndroidPicker {...props} />);

    await confirmDialog(PICKED_DATE);

    expect(getDialog()).toMatchObject({
      mode: 'time',
      value: PICKED_DATE,
      timeZoneName: 'America/Chicago',
    });
  });

  test('reports one value after both dialogs', async () => {
    render(<AndroidPicker {...props} />);

    await confirmDialog(PICKED_DATE);
    await confirmDialog(PICKED_TIME);

    expect(props.onChange.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test('closes without a change when the second dialog is cancelled', async () => {
    render(<AndroidPicker {...props} />);
    await confirmDialog(PICKED_DATE);

    await act(async () => getDialog().onDismiss());

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('asks for no time in date mode', async () => {
    render(<AndroidPicker {...props} mode="date" />);

    await confirmDialog(PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('does not reopen when its parent renders', () => {
    const { rerender } = render(<AndroidPicker {...props} />);

    rerender(<AndroidPicker {...props} onChange={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
