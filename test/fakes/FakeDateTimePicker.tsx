import { View } from 'react-native';

import { fireEvent, screen } from '@testing-library/react-native';

import { toLocalDate } from '@/domain/time/calendarDates';
import { toLocalTime } from '@/domain/time/timeWindows';
import { runInAct } from '@/test/ui/runInAct';

export function FakeDateTimePicker(props) {
  return (
    <View
      testID="date-time-picker"
      {...props}
    />
  );
}

/** Presses the button called `name`, and confirms `value` in the picker that opens. */
export async function pickValue(name, value) {
  fireEvent.press(screen.getByRole('button', { name }));
  const picker = screen.getByTestId('date-time-picker');
  await runInAct(() => picker.props.onConfirm(value));
}

export function pickDate(name, date) {
  return pickValue(name, toLocalDate(date));
}

export function pickTime(name, time) {
  return pickValue(name, toLocalTime(time));
}
