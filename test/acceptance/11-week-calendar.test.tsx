import { screen } from '@testing-library/react-native';

import { addCalendarDays, getWeekStart } from '@/domain/time/calendarDates';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { bookCart } from '@/test/ui/bookingForm';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

function findChip(date) {
  return screen.findByLabelText(
    new RegExp(`Nina Calloway, ${formatCalendarDate(date, 'long')}$`)
  );
}

it('shows a driver the town of a new booking, In on its start date and Out on its end date', async () => {
  const company = await createEmulatorCompany();
  const startDate = addCalendarDays(getWeekStart(company.today), 8);
  const endDate = addCalendarDays(startDate, 3);
  await renderApp(createEmulatorPhoneOptions(company, { userId: 'owner-1' }));
  await bookCart({ town: 'Southport', startDate, endDate });
  await screen.findByText('Booking saved');
  screen.unmount();

  await renderApp(createEmulatorPhoneOptions(company, { userId: 'driver-1' }));
  await pressByRole('tab', 'Rentals');
  await pressByRole('tab', 'Week');
  await pressByRole('button', 'Next week');

  expect(await findChip(startDate)).toHaveTextContent(/^In\s*Southport$/);
  expect(await findChip(endDate)).toHaveTextContent(/^Out\s*Southport$/);
});
