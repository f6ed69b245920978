import { buildBooking, buildCart } from '@/test/builders';
import {
  buildBookedRental,
  createOwnerContext,
} from '@/test/builders/bookings';

import { setCartRetired } from './setCartRetired';

const INPUT = { cart_id: 'cart-42', retired: true };

describe('setCartRetired', () => {
  it('retires a cart whose rentals are finished', async () => {
    const context = createOwnerContext({
      bookings: [buildBooking({ status: 'completed', held_cart_ids: [] })],
    });

    await setCartRetired(context, INPUT);

    expect(context.database.listDocuments('carts')).toMatchObject([
      { retired: true },
    ]);
  });

  it.each([
    ['cart_in_use', 'that a booking holds', buildBookedRental()],
    [
      'not_found',
      'of another company',
      { carts: [buildCart({ company_id: 'company-2' })] },
    ],
  ])('returns %s for a cart %s', async (code, _, documents) => {
    expect(await setCartRetired(createOwnerContext(documents), INPUT)).toEqual({
      ok: false,
      code,
    });
  });
});
