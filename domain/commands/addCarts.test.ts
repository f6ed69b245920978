import { buildCart, buildCompany } from '@/test/builders';
import { createOwnerContext } from '@/test/builders/bookings';

import { addCarts, addCartsCommand } from './addCarts';

const INPUT = { request_id: 'request-1', numbers: ['101', '102'], seats: 4 };

function listNumbers(context) {
  return context.database
    .listDocuments('carts')
    .map(({ number }) => number)
    .sort();
}

describe('addCarts', () => {
  it('adds available carts at the yard', async () => {
    const context = createOwnerContext({
      carts: [],
      companies: [buildCompany({ yard_lat: 33.9, yard_lng: -78 })],
    });

    await addCarts(context, { ...INPUT, numbers: ['101'] });

    expect(context.database.listDocuments('carts')).toMatchObject([
      {
        number: '101',
        seats: 4,
        status: 'available',
        last_lat: 33.9,
        last_lng: -78,
      },
    ]);
  });

  it('adds each cart once when the request is repeated', async () => {
    const context = createOwnerContext({ carts: [] });
    await addCarts(context, INPUT);

    expect(await addCarts(context, INPUT)).toEqual({ ok: true });
    expect(listNumbers(context)).toEqual(['101', '102']);
  });

  it('adds no cart when a retired one has an equivalent number', async () => {
    const context = createOwnerContext({
      carts: [buildCart({ retired: true })],
    });

    const result = await addCarts(context, {
      ...INPUT,
      numbers: ['41', '042'],
    });

    expect(result).toEqual({
      ok: false,
      code: 'cart_number_taken',
      numbers: ['42'],
      includes_retired: true,
    });
    expect(listNumbers(context)).toEqual(['42']);
  });

  it('accepts one of two simultaneous requests for the same numbers', async () => {
    const context = createOwnerContext({ carts: [] });

    await Promise.all([
      addCarts(context, INPUT),
      addCarts(context, { ...INPUT, request_id: 'request-2' }),
    ]);

    expect(listNumbers(context)).toEqual(['101', '102']);
  });

  it('accepts a number that another company uses', async () => {
    const context = createOwnerContext({
      carts: [buildCart({ number: '101', company_id: 'company-2' })],
    });

    expect(await addCarts(context, INPUT)).toEqual({ ok: true });
  });

  it.each([
    { numbers: [] },
    { numbers: ['#'] },
    { numbers: Array(201).fill('1') },
    { seats: 0 },
    { seats: 4.5 },
  ])('rejects invalid input %#', (fields) => {
    expect(addCartsCommand.schema.isValidSync({ ...INPUT, ...fields })).toBe(
      false
    );
  });
});
