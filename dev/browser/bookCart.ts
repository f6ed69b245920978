import type { Page } from '@playwright/test';

import type { CalendarDate } from '@/domain/time/types';

import { pickDate } from './pickDateTime';
import { tapButton } from './tapButtons';

interface BookingEntry {
  cartNumber: string;
  guestName?: string;
  address?: string;
  town?: string;
  /** The form's default is today, or tomorrow after 4 PM. */
  startDate?: CalendarDate;
  endDate?: CalendarDate;
}

/** Opens the form from the Bookings tab and completes its first step. */
export async function fillGuestStep(
  page: Page,
  {
    guestName = 'Nina Calloway',
    address = '27 Seagrass Lane',
    town = 'Oak Island',
  }: Partial<BookingEntry> = {}
): Promise<void> {
  await tapButton(page, 'New booking');
  const textByLabel = {
    'Guest name': guestName,
    Phone: '(910) 555-0177',
    'Rental address': address,
    Town: town,
  };
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await tapButton(page, 'Continue');
}

/** Fills in a new booking from the Bookings tab, and stops on its summary. */
export async function fillBookingForm(
  page: Page,
  entry: BookingEntry
): Promise<void> {
  await fillGuestStep(page, entry);
  if (entry.startDate) await pickDate(page, /^Drop-off date/, entry.startDate);
  if (entry.endDate) await pickDate(page, /^Pickup date/, entry.endDate);
  await tapButton(page, 'Find a cart');
  await page.getByPlaceholder('Cart number').fill(entry.cartNumber);
  await page
    .getByRole('checkbox')
    .getByText(`Cart ${entry.cartNumber}`, { exact: true })
    .tap();
  await tapButton(page, 'Review booking');
}

/** Books a cart through the form. Starts and ends on the Bookings tab. */
export async function bookCart(page: Page, entry: BookingEntry): Promise<void> {
  await fillBookingForm(page, entry);
  await tapButton(page, 'Save booking');
  await page.getByText('Booking saved').waitFor();
}
