import { screen, within } from '@testing-library/react-native';

import { addCalendarDays, getWeekStart } from '@/domain/time/calendarDates';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { bookCart } from '@/test/bookingForm';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { pressByRole } from '@/test/pressByRole';
import { renderApp } from '@/test/renderApp';

it("shows an owner's booking in a driver's Week, In on its start date and Out on its end date", async () => {
  const company = await createEmulatorCompany();
  // Monday and Thursday of next week, whatever today's weekday is.
  const startDate = addCalendarDays(getWeekStart(company.today), 8);
  const endDate = addCalendarDays(startDate, 3);
  await renderApp(createEmulatorPhoneOptions(company, { userId: 'owner-1' }));
  await bookCart({ town: 'Holden Beach', startDate, endDate });
  await screen.findByText('Booking saved');
  screen.unmount();

  const driverApp = await renderApp(
    createEmulatorPhoneOptions(company, { userId: 'driver-1' })
  );
  await driverApp.openScreen('Tabs', { screen: 'Rentals' });
  await pressByRole('tab', 'Week');
  await pressByRole('button', 'Next week');

  for (const [tag, date] of Object.entries({ In: startDate, Out: endDate })) {
    const chip = await screen.findByRole('button', {
      name: new RegExp(`${formatCalendarDate(date, 'long')}$`),
    });
    expect(within(chip).getByText(tag)).toBeOnTheScreen();
    expect(within(chip).getByText('Holden Beach')).toBeOnTheScreen();
  }
});
