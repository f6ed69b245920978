import { randomUUID } from 'node:crypto';

import { createCompanyQuery } from '@/domain/database/query';
import { TODAY, buildBooking, buildCart } from '@/test/builders';

/** Declares the tests that every implementation of `Database` must pass. */
export function describeDatabaseContract(createDatabase) {
  let database;
  let companyId;
  let cart;

  function storeDocuments(collection, documents) {
    return database.runTransaction(async (transaction) => {
      for (const document of documents) transaction.set(collection, document);
    });
  }

  function updateCart(fields) {
    return database.runTransaction(async (transaction) =>
      transaction.update('carts', cart.id, fields)
    );
  }

  beforeEach(async () => {
    database = createDatabase();
    companyId = randomUUID();
    cart = buildCart({ id: randomUUID(), company_id: companyId, seats: 6 });
    await storeDocuments('carts', [cart]);
  });

  describe('get', () => {
    it('returns a stored document', async () => {
      expect(await database.get('carts', cart.id)).toEqual(cart);
    });

    it('returns null for a missing document', async () => {
      expect(await database.get('trucks', cart.id)).toBeNull();
    });
  });

  describe('runTransaction', () => {
    it('replaces the whole document on set', async () => {
      await updateCart({ color: 'red' });

      await storeDocuments('carts', [cart]);

      expect(await database.get('carts', cart.id)).toEqual(cart);
    });

    it.each([{ seats: 4 }, {}])(
      'keeps the other fields on update with %j',
      async (fields) => {
        await updateCart(fields);

        expect(await database.get('carts', cart.id)).toEqual({
          ...cart,
          ...fields,
        });
      }
    );

    it('replaces a nested object on update', async () => {
      await updateCart({ details: { first: 1 } });

      await updateCart({ details: { second: 2 } });

      expect((await database.get('carts', cart.id)).details).toEqual({
        second: 2,
      });
    });

    it('applies several writes to one document in order', async () => {
      const newCart = { ...cart, id: randomUUID() };

      await database.runTransaction(async (transaction) => {
        transaction.set('carts', newCart);
        transaction.update('carts', newCart.id, { seats: 2, retired: true });
        transaction.update('carts', newCart.id, { seats: 4 });
      });

      expect(await database.get('carts', newCart.id)).toEqual({
        ...newCart,
        seats: 4,
        retired: true,
      });
    });

    it('allows a read after a write, and does not show it the write', async () => {
      const results = await database.runTransaction(async (transaction) => {
        transaction.update('carts', cart.id, { seats: 4 });
        return [
          await transaction.get('carts', cart.id),
          await transaction.query(createCompanyQuery('carts', companyId)),
        ];
      });

      expect(results).toEqual([cart, [cart]]);
    });

    it('writes nothing when the callback throws', async () => {
      const result = database.runTransaction(async (transaction) => {
        transaction.update('carts', cart.id, { seats: 4 });
        throw new Error('callback failed');
      });

      await expect(result).rejects.toThrow('callback failed');
      expect(await database.get('carts', cart.id)).toEqual(cart);
    });

    it('writes nothing when it updates a missing document', async () => {
      const result = database.runTransaction(async (transaction) => {
        transaction.update('carts', cart.id, { seats: 4 });
        transaction.update('carts', randomUUID(), { seats: 4 });
      });

      await expect(result).rejects.toThrow();
      expect(await database.get('carts', cart.id)).toEqual(cart);
    });

    it('loses no update between concurrent transactions', async () => {
      function incrementSeats() {
        return database.runTransaction(async (transaction) => {
          const { seats } = await transaction.get('carts', cart.id);
          transaction.update('carts', cart.id, { seats: seats + 1 });
        });
      }

      await Promise.all([incrementSeats(), incrementSeats(), incrementSeats()]);

      expect((await database.get('carts', cart.id)).seats).toBe(9);
    });
  });

  describe('query', () => {
    beforeEach(() =>
      storeDocuments(
        'bookings',
        [
          {
            guest_name: 'A',
            start_date: '2027-07-11',
            cart_ids: ['cart-1', 'cart-2'],
          },
          {
            guest_name: 'B',
            start_date: '2027-07-09',
            status: 'active',
            lat: null,
          },
          {
            guest_name: 'C',
            start_date: TODAY,
            status: 'canceled',
            cart_ids: ['cart-3'],
            rating: 5,
          },
          { guest_name: 'D', company_id: randomUUID() },
        ].map((fields) =>
          buildBooking({
            id: `${companyId}-${fields.guest_name}`,
            company_id: companyId,
            ...fields,
          })
        )
      )
    );

    async function queryGuestNames(filters, options) {
      const bookings = await database.query(
        createCompanyQuery('bookings', companyId, filters, options)
      );
      return bookings.map((booking) => booking.guest_name);
    }

    it.each([
      [['status', '==', 'active'], ['B']],
      [['lat', '==', null], ['B']],
      [['rating', '==', null], []],
      [['start_date', '<', TODAY], ['B']],
      [
        ['start_date', '<=', TODAY],
        ['B', 'C'],
      ],
      [['start_date', '>', TODAY], ['A']],
      [
        ['start_date', '>=', TODAY],
        ['A', 'C'],
      ],
      [
        ['lat', '<', 90],
        ['A', 'C'],
      ],
      [
        ['status', 'in', ['booked', 'active']],
        ['A', 'B'],
      ],
      [['cart_ids', 'array-contains', 'cart-2'], ['A']],
      [
        ['cart_ids', 'array-contains-any', ['cart-1', 'cart-2', 'cart-3']],
        ['A', 'C'],
      ],
    ])('applies the filter %j', async (filter, expected) => {
      expect((await queryGuestNames([filter])).sort()).toEqual(expected);
    });

    it.each([
      ['orders by id by default', {}, ['A', 'B', 'C']],
      [
        'orders by a field',
        { orderBy: ['start_date', 'asc'] },
        ['B', 'C', 'A'],
      ],
      [
        'limits after ordering',
        { orderBy: ['start_date', 'desc'], limit: 2 },
        ['A', 'C'],
      ],
      [
        'breaks ties by id in the same direction',
        { orderBy: ['town', 'desc'] },
        ['C', 'B', 'A'],
      ],
      [
        'omits documents without the ordered field',
        { orderBy: ['rating', 'asc'] },
        ['C'],
      ],
    ])('%s', async (_description, options, expected) => {
      expect(await queryGuestNames([], options)).toEqual(expected);
    });
  });
}
