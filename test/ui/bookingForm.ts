import { pickDate } from '@/test/fakes/FakeDateTimePicker';

import { enterText } from './enterText';
import { pressByRole } from './pressByRole';

/** Opens the form from the Bookings tab and completes its first step. */
export async function fillGuestStep({
  guestName = 'Nina Calloway',
  town = 'Oak Island',
} = {}) {
  await pressByRole('button', 'New booking');
  await enterText('Guest name', guestName);
  await enterText('Phone', '(910) 555-0177');
  await enterText('Rental address', '27 Seagrass Lane');
  await enterText('Town', town);
  await pressByRole('button', 'Continue');
}

/** Fills in a new booking from the Bookings tab, and stops on its summary. */
export async function fillBookingForm({
  cartNumber = '42',
  startDate,
  endDate,
  ...guest
} = {}) {
  await fillGuestStep(guest);
  if (startDate) await pickDate(/^Drop-off date/, startDate);
  if (endDate) await pickDate(/^Pickup date/, endDate);
  await pressByRole('checkbox', `Cart ${cartNumber}`);
  await pressByRole('button', 'Review booking');
}

export async function bookCart(entry) {
  await fillBookingForm(entry);
  await pressByRole('button', 'Save booking');
}
