import { Platform, Pressable } from 'react-native';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const pickedValue = new Date(2027, 6, 17, 23);

function renderPicker() {
  jest.clearAllMocks();
  const props = {
    mode: 'date',
    value: new Date(2027, 6, 10),
    colorScheme: 'dark',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    renderSheet: (control, onDone) => (
      <Pressable
        role="button"
        onPress={onDone}
      >
        {control}
      </Pressable>
    ),
  };
  render(<DeviceDateTimePicker {...props} />);
  return props;
}

if (Platform.OS === 'ios') {
  it('confirms the selection only on Done', () => {
    const { onConfirm } = renderPicker();

    fireEvent(
      screen.UNSAFE_getByType('NativePicker'),
      'valueChange',
      {},
      pickedValue
    );
    expect(onConfirm).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button'));

    expect(onConfirm).toHaveBeenCalledWith(pickedValue);
  });
} else {
  it("confirms the dialog's value", () => {
    const { onConfirm } = renderPicker();

    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, pickedValue);

    expect(onConfirm).toHaveBeenCalledWith(pickedValue);
  });

  it('does not reopen the dialog on a later render', () => {
    const props = renderPicker();

    screen.rerender(
      <DeviceDateTimePicker
        {...props}
        value={new Date(props.value)}
        onConfirm={jest.fn()}
      />
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog when it unmounts', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
