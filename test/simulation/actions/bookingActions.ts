import { isStopUnfinished } from '@/domain/stops/stopStatus';
import { addCalendarDays } from '@/domain/time/calendarDates';
import { buildBooking } from '@/test/builders';

import { sendLoggedCommand } from './sendLoggedCommand';

function chooseCartId(phone, chooser) {
  return chooser.chooseItem(phone.listDocuments('carts'))?.id;
}

function chooseDate(firstDate, chooser) {
  return addCalendarDays(firstDate, chooser.chooseItem([0, 0, 1, 2]));
}

function chooseBooking(phone, chooser) {
  return chooser.chooseItem(
    phone
      .listDocuments('bookings')
      .filter(({ status }) => status === 'booked' || status === 'active')
  );
}

/** Accepts "Book as same-day turnover" whenever a conflict offers it. */
async function sendWithTurnover(phone, name, input) {
  const { conflicts } = await sendLoggedCommand(phone, name, input);
  if (
    phone.session &&
    conflicts?.every(({ allows_turnover }) => allows_turnover)
  ) {
    await sendLoggedCommand(phone, name, {
      ...input,
      turnover_booking_ids: conflicts.map(({ booking_id }) => booking_id),
    });
  }
}

export function createBooking(phone, chooser) {
  const startDate = chooseDate(phone.getData().today, chooser);
  const endDate = chooseDate(startDate, chooser);
  return sendWithTurnover(phone, 'saveBooking', {
    ...buildBooking({ start_date: startDate, end_date: endDate }),
    // An afternoon drop-off can follow another booking's morning pickup.
    ...(endDate > startDate && {
      dropoff_window_start: '14:00',
      dropoff_window_end: '16:00',
    }),
    cart_ids: Array.from({ length: chooser.chooseInteger(1, 2) }, () =>
      chooseCartId(phone, chooser)
    ),
    booking_id: phone.services.createId(),
    revision: 0,
  });
}

export async function editBooking(phone, chooser) {
  const booking = chooseBooking(phone, chooser);
  if (!booking) return;
  const { today } = phone.getData();
  const addedCartId = chooseCartId(phone, chooser);
  const change = chooser.chooseItem([
    { start_date: chooseDate(today, chooser) },
    { end_date: chooseDate(today, chooser) },
    { cart_ids: [...booking.cart_ids, addedCartId] },
    { cart_ids: [...booking.cart_ids.slice(1), addedCartId] },
    { address: `${chooser.chooseInteger(1, 99)} Seagrass Lane` },
  ]);
  await sendWithTurnover(phone, 'saveBooking', {
    ...booking,
    ...change,
    booking_id: booking.id,
  });
}

export async function cancelBooking(phone, chooser) {
  const booking = chooseBooking(phone, chooser);
  const name = chooser.chooseItem(['cancelBooking', 'deleteBooking']);
  if (booking) await sendLoggedCommand(phone, name, { booking_id: booking.id });
}

export async function replaceCart(phone, chooser) {
  const booking = chooseBooking(phone, chooser);
  if (!booking) return;
  await sendWithTurnover(phone, 'replaceCart', {
    booking_id: booking.id,
    cart_id: chooser.chooseItem(booking.cart_ids),
    new_cart_id: chooseCartId(phone, chooser),
  });
}

export async function rescheduleStop(phone, chooser) {
  const stop = chooser.chooseItem(
    phone.listDocuments('stops').filter(isStopUnfinished)
  );
  if (!stop) return;
  await sendWithTurnover(phone, 'rescheduleStop', {
    stop_id: stop.id,
    date: chooseDate(phone.getData().today, chooser),
    ...chooser.chooseItem([
      { window_start: '09:00', window_end: '11:00' },
      { window_start: '14:00', window_end: '16:00' },
    ]),
  });
}

export function setCartStatus(phone, chooser) {
  return sendLoggedCommand(phone, 'setCartStatus', {
    cart_id: chooseCartId(phone, chooser),
    status: chooser.chooseItem(['available', 'maintenance']),
    is_recovered: chooser.chooseBoolean(),
  });
}
