import { buildCart } from '@/test/builders';
import {
  buildBookedRental,
  createOwnerContext,
} from '@/test/builders/bookings';

import { updateCart } from './updateCart';

const INPUT = { cart_id: 'cart-42', number: '42', seats: 8 };

describe('updateCart', () => {
  it('does not conflict with its own number', async () => {
    const context = createOwnerContext();

    await updateCart(context, INPUT);

    expect(await context.database.get('carts', 'cart-42')).toMatchObject({
      seats: 8,
    });
  });

  it('refuses the number of another cart', async () => {
    const result = await updateCart(createOwnerContext(buildBookedRental()), {
      ...INPUT,
      number: '51',
    });

    expect(result).toMatchObject({
      code: 'cart_number_taken',
      numbers: ['51'],
    });
  });

  it('returns not_found for a cart of another company', async () => {
    const context = createOwnerContext({
      carts: [buildCart({ company_id: 'company-2' })],
    });

    expect(await updateCart(context, INPUT)).toEqual({
      ok: false,
      code: 'not_found',
    });
  });
});
