import { ValidationError } from 'yup';

import { buildBookingInput } from '@/test/builders/bookings';

import { bookingInputSchema } from './bookingSchema';

function validateInput(fields) {
  return bookingInputSchema.validate(buildBookingInput(fields));
}

it.each(['(910) 555-0142', '910.555.0142', '+1 910 555 0142'])(
  'stores the phone %s in E.164',
  async (phone) => {
    expect(await validateInput({ guest_phone: phone })).toMatchObject({
      guest_phone: '+19105550142',
    });
  }
);

it('collapses the white space of pasted text', async () => {
  expect(
    await validateInput({ address: ' 12 Sand & Surf Ct\n #4 ' })
  ).toMatchObject({ address: '12 Sand & Surf Ct #4' });
});

it('removes a repeated cart', async () => {
  expect(await validateInput({ cart_ids: ['a', 'a'] })).toMatchObject({
    cart_ids: ['a'],
  });
});

it.each(['2027-07-10', '2028-07-09'])(
  'accepts the end date %s, within 1 to 366 days',
  async (endDate) => {
    expect(await validateInput({ end_date: endDate })).toMatchObject({
      end_date: endDate,
    });
  }
);

it.each([
  ['guest_name', 'name_required', '  '],
  ['guest_name', 'text_too_long', 'a'.repeat(201)],
  ['guest_phone', 'phone_invalid', '555-01'],
  ['address', 'text_too_long', 'a'.repeat(201)],
  ['notes', 'note_too_long', 'a'.repeat(2001)],
  ['end_date', 'date_order', '2027-07-09'],
  ['end_date', 'too_many_days', '2028-07-10'],
  ['dropoff_window_end', 'window_order', '10:00'],
  ['cart_ids', 'carts_required', []],
  [
    'cart_ids',
    'too_many_carts',
    Array.from({ length: 21 }, (_, index) => `cart-${index}`),
  ],
])('rejects %s with %s', async (path, message, value) => {
  await expect(validateInput({ [path]: value })).rejects.toMatchObject({
    path,
    message,
  });
});

it('rejects a one-day rental whose pickup precedes its drop-off', async () => {
  await expect(
    validateInput({ end_date: '2027-07-10', pickup_window_end: '10:00' })
  ).rejects.toMatchObject({ message: 'same_day_order' });
});

it.each([undefined, null, {}, '2027-02-30', '7/10/2027'])(
  'rejects the date %p',
  async (date) => {
    await expect(validateInput({ start_date: date })).rejects.toThrow(
      ValidationError
    );
    await expect(validateInput({ end_date: date })).rejects.toThrow(
      ValidationError
    );
  }
);
