import {
  NOW,
  buildAssignedStop,
  buildCart,
  buildCompany,
  buildPickupStop,
} from '@/test/builders';
import { createOwnerContext } from '@/test/builders/bookings';
import {
  buildDeliveredRental,
  buildLeftBehindRental,
} from '@/test/builders/rentals';

import { setCartStatus } from './setCartStatus';

async function applyStatus(context, status, fields) {
  await setCartStatus(context, { cart_id: 'cart-42', status, ...fields });
  return context.database.get('carts', 'cart-42');
}

const companies = [buildCompany({ yard_lat: 34, yard_lng: -78 })];

describe('setCartStatus', () => {
  it('sets maintenance on a rented cart and leaves it at the guest', async () => {
    const context = createOwnerContext({
      ...buildDeliveredRental(),
      companies,
    });

    expect(await applyStatus(context, 'maintenance')).toMatchObject({
      status: 'maintenance',
      status_changed_at: NOW,
      last_lat: 33.9166,
    });
  });

  it('does not advance status_changed_at when the status is unchanged', async () => {
    expect(await applyStatus(createOwnerContext(), 'available')).toEqual(
      buildCart()
    );
  });

  it.each([
    ['available', 'no guest has', {}],
    ['rented', 'a guest has', buildDeliveredRental()],
  ])(
    'clears maintenance to %s for a cart that %s',
    async (status, _, documents) => {
      const context = createOwnerContext({
        ...documents,
        carts: [buildCart({ status: 'maintenance' })],
      });

      expect(await applyStatus(context, 'available')).toMatchObject({ status });
    }
  );

  it('does not recover a cart left behind when maintenance is set and cleared', async () => {
    const context = createOwnerContext({
      ...buildLeftBehindRental(),
      companies,
    });

    await applyStatus(context, 'maintenance');

    expect(await applyStatus(context, 'available')).toMatchObject({
      status: 'rented',
      last_lat: 33.9166,
    });
    expect(context.database.listDocuments('bookings')).toMatchObject([
      { status: 'active', uncollected_cart_ids: ['cart-42'] },
    ]);
  });

  it('does not rent a cart that was left behind but never dropped off', async () => {
    const rental = buildLeftBehindRental();
    const context = createOwnerContext({
      ...rental,
      carts: [buildCart({ status: 'maintenance' })],
      stops: [
        buildAssignedStop(),
        buildPickupStop({ status: 'done', completed_at: NOW }),
      ],
    });

    expect((await applyStatus(context, 'available')).status).toBe('available');
  });

  it('moves a recovered cart that stays in maintenance to the yard', async () => {
    const context = createOwnerContext({
      ...buildLeftBehindRental(),
      carts: [buildCart({ status: 'maintenance' })],
      companies,
    });

    expect(
      await applyStatus(context, 'maintenance', { is_recovered: true })
    ).toMatchObject({ status: 'maintenance', last_lat: 34 });
  });

  it('returns a recovered cart to the yard and completes its booking', async () => {
    const context = createOwnerContext({
      ...buildLeftBehindRental(),
      companies,
    });

    expect(
      await applyStatus(context, 'available', { is_recovered: true })
    ).toMatchObject({
      status: 'available',
      last_lat: 34,
    });
    expect(context.database.listDocuments('bookings')).toMatchObject([
      { status: 'completed', held_cart_ids: [] },
    ]);
  });

  it('returns not_found for a cart of another company', async () => {
    const context = createOwnerContext({
      carts: [buildCart({ company_id: 'company-2' })],
    });

    expect(
      await setCartStatus(context, {
        cart_id: 'cart-42',
        status: 'maintenance',
      })
    ).toEqual({ ok: false, code: 'not_found' });
  });
});
