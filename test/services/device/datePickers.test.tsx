import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { AndroidDatePicker } from '@/services/device/AndroidDatePicker';
import { IosDatePicker } from '@/services/device/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_VALUE = new Date(2024, 4, 10, 12);
const PICKED_DATE = new Date(2024, 4, 18, 12);
const PICKED_TIME = new Date(2024, 4, 18, 16, 30);

function createProps(mode) {
  return {
    mode,
    initialValue: INITIAL_VALUE,
    colorScheme: 'dark',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    renderSheet: (picker, onDone) => (
      <>
        {picker}
        <Button title="Done" onPress={onDone} />
      </>
    ),
  };
}

describe('AndroidDatePicker', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  beforeEach(() => DateTimePickerAndroid.open.mockClear());

  test('date mode confirms after one dialog', () => {
    const props = createProps('date');
    render(<AndroidDatePicker {...props} />);
    getOpenDialog().onValueChange({}, PICKED_DATE);
    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('datetime mode opens the time dialog on the picked date, then confirms', () => {
    const props = createProps('datetime');
    render(<AndroidDatePicker {...props} />);
    getOpenDialog().onValueChange({}, PICKED_DATE);
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
    getOpenDialog().onValueChange({}, PICKED_TIME);
    expect(props.onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test('dismissing the dialog cancels', () => {
    const props = createProps('date');
    render(<AndroidDatePicker {...props} />);
    getOpenDialog().onDismiss();
    expect(props.onCancel).toHaveBeenCalled();
  });

  test('new callback identities do not reopen the dialog', () => {
    render(<AndroidDatePicker {...createProps('date')} />);
    screen.rerender(<AndroidDatePicker {...createProps('date')} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('IosDatePicker', () => {
  test('Done without a change confirms the initial value', () => {
    const props = createProps('date');
    render(<IosDatePicker {...props} />);
    fireEvent.press(screen.getByRole('button'));
    expect(props.onConfirm).toHaveBeenCalledWith(INITIAL_VALUE);
  });

  test('Done confirms the last picked value', () => {
    const props = createProps('date');
    render(<IosDatePicker {...props} />);
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, PICKED_DATE);
    fireEvent.press(screen.getByRole('button'));
    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  test('colorScheme is passed as themeVariant', () => {
    render(<IosDatePicker {...createProps('date')} />);
    expect(screen.UNSAFE_getByType('DateTimePicker').props.themeVariant).toBe('dark');
  });
});
