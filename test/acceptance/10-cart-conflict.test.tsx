import { screen } from '@testing-library/react-native';

import { buildBookedRental } from '@/test/builders/bookings';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { bookCart } from '@/test/ui/bookingForm';
import { renderApp } from '@/test/ui/renderApp';

it('names the cart when an owner books it on dates that are taken', async () => {
  const company = await createEmulatorCompany(buildBookedRental());
  await renderApp(createEmulatorPhoneOptions(company, { userId: 'owner-1' }));

  await bookCart({
    cartNumber: '42',
    startDate: company.getDate('2027-07-14'),
    endDate: company.getDate('2027-07-20'),
  });

  expect(
    await screen.findByText('Cart 42 is already booked.')
  ).toBeOnTheScreen();
  expect(await company.listDocuments('bookings')).toHaveLength(1);
});
