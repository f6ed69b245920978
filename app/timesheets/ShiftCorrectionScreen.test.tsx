import { screen } from '@testing-library/react-native';

import { buildShift } from '@/test/builders';
import { pickDate, pickTime } from '@/test/fakes/FakeDateTimePicker';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

async function openCorrection(clock_out = '2027-07-10T01:00:00.000Z') {
  const app = await renderApp({
    userId: 'office-1',
    documents: {
      shifts: [buildShift({ clock_in: '2027-07-09T12:00:00.000Z', clock_out })],
    },
  });
  await app.openScreen('ShiftDetail', { shiftId: 'shift-1' });
  await pressByRole('button', 'Correct times');
  return app;
}

function typeReason() {
  return enterText('Reason', 'Left at four');
}

it('closes a forgotten shift at the chosen time', async () => {
  await openCorrection(null);

  await pickDate(/^Clock-out date/, '2027-07-09');
  await pickTime(/^Clock out,/, '16:00');
  await typeReason();
  await pressByRole('button', 'Save correction');

  expect(screen.getByLabelText('8:00 hours')).toBeOnTheScreen();
  expect(
    screen.getByText('Corrected by Rosa Medina on Jul 10')
  ).toBeOnTheScreen();
});

it('requires a reason', async () => {
  await openCorrection();

  await pressByRole('button', 'Save correction');

  expect(screen.getByText('Say why the times are changing.')).toBeOnTheScreen();
});

it('refuses a clock-out before the clock-in', async () => {
  await openCorrection();

  await pickTime(/^Clock out,/, '07:00');

  expect(
    screen.getByText('Clock out can’t be before clock in.')
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Save correction' })
  ).toBeDisabled();
});

it('keeps the input when saving fails offline', async () => {
  const app = await openCorrection();
  await typeReason();
  await app.setConnected(false);

  await pressByRole('button', 'Save correction');

  expect(screen.getByText(/No signal\. Try again/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Left at four')).toBeOnTheScreen();
});

it('asks before discarding typed input', async () => {
  await openCorrection();
  await typeReason();

  await pressByRole('button', 'Back');

  expect(
    screen.getByRole('button', { name: 'Keep editing' })
  ).toBeOnTheScreen();
});
