import { screen } from '@testing-library/react-native';

import {
  NOW,
  buildBooking,
  buildCart,
  buildInspection,
  buildPickupStop,
  buildStop,
} from '@/test/builders';
import { buildBookedRental, buildNextBooking } from '@/test/builders/bookings';
import {
  buildDeliveredRental,
  buildLeftBehindRental,
} from '@/test/builders/rentals';
import { buildMistakenPickup } from '@/test/harness/buildMistakenPickup';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';

function renderCart(documents, userId = 'office-1') {
  return renderScreen(
    'CartDetail',
    { cartId: 'cart-42' },
    { documents, userId }
  );
}

describe('CartDetail', () => {
  it('shows a driver the current and upcoming rentals, and no actions', async () => {
    const documents = buildDeliveredRental();
    documents.bookings.push(buildNextBooking());

    await renderCart(documents, 'driver-1');

    expect(screen.getByText('Current rental')).toBeOnTheScreen();
    expect(screen.getByText('Tom Lindqvist')).toBeOnTheScreen();
    expect(screen.queryByText('Retire')).toBeNull();
  });

  it('loads a second page of history when the end of the first is visible', async () => {
    await renderCart({
      stops: Array.from({ length: 22 }, (_, index) =>
        buildStop({ id: `stop-${index}`, status: 'done', completed_at: NOW })
      ),
    });

    expect(screen.getAllByText('Drop-off')).toHaveLength(22);
  });

  it('names the other cart in the history of a pickup that took it', async () => {
    await renderCart({
      stops: [
        buildPickupStop({
          status: 'done',
          completed_at: NOW,
          inspection_id: 'inspection-1',
        }),
      ],
      carts: [buildCart(), buildCart({ number: '51' })],
      inspections: [buildInspection({ cart_id: 'cart-51' })],
    });

    expect(await screen.findByText('Took cart 51')).toBeOnTheScreen();
  });

  it('lists the pickup of another booking that collected the cart', async () => {
    await renderCart(await buildMistakenPickup());

    const rows = screen.getAllByRole('button', { name: /Drop-off|Pickup/ });
    expect(rows[0]).toHaveTextContent(/Tom Lindqvist.*Instead of cart 17/);
  });

  it('keeps the rental current after its cart was collected by mistake', async () => {
    await renderCart(await buildMistakenPickup());

    expect(screen.getByText('Current rental')).toBeOnTheScreen();
    expect(screen.getByText('No upcoming bookings.')).toBeOnTheScreen();
  });

  it('lists an active booking under Upcoming until this cart is dropped off', async () => {
    await renderCart({
      ...buildBookedRental(),
      bookings: [buildBooking({ status: 'active' })],
    });

    expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
    expect(screen.queryByText('Current rental')).toBeNull();
  });

  it('lists the affected bookings before setting maintenance', async () => {
    const { database } = await renderCart(buildBookedRental());
    await pressByRole('button', 'Maintenance');
    expect(await screen.findByText('Jul 10–17 · Oak Island')).toBeOnTheScreen();

    await pressByRole('button', 'Take out of service');

    expect(await database.get('carts', 'cart-42')).toMatchObject({
      status: 'maintenance',
    });
  });

  it('replaces the cart on an affected booking from the maintenance sheet', async () => {
    await renderCart(buildBookedRental());
    await pressByRole('button', 'Maintenance');

    await pressByRole('button', 'Replace for Dana Whitfield');
    await pressByRole('radio', /Cart 51/);
    await pressByRole('button', /cart 51/);

    expect(screen.getByText('No bookings have this cart.')).toBeOnTheScreen();
  });

  it('returns a cart to service', async () => {
    await renderCart({ carts: [buildCart({ status: 'maintenance' })] });

    await pressByRole('button', 'Repaired');
    await pressByRole('button', 'Return to service');

    expect(screen.getByText('Available')).toBeOnTheScreen();
  });

  it('offers to recover a rented cart that no booking holds', async () => {
    await renderCart({ carts: [buildCart({ status: 'rented' })] });

    expect(
      screen.getByRole('button', { name: 'Mark recovered' })
    ).toBeOnTheScreen();
  });

  it('recovers a cart that a pickup left behind', async () => {
    await renderCart(buildLeftBehindRental());

    await pressByRole('button', 'Mark recovered');
    await pressByRole('button', 'Mark recovered');

    expect(screen.getByText('Available')).toBeOnTheScreen();
  });

  it('retires a cart', async () => {
    await renderCart({});

    await pressByRole('button', 'Retire');
    await pressByRole('button', 'Retire cart');

    expect(screen.getByText('Retired')).toBeOnTheScreen();
  });

  it('refuses to retire a booked cart before asking for confirmation', async () => {
    await renderCart(buildBookedRental());

    await pressByRole('button', 'Retire');

    expect(screen.getByText(/still has bookings/)).toBeOnTheScreen();
    expect(screen.queryByText('Retire cart 42?')).toBeNull();
  });

  it('restores a retired cart', async () => {
    await renderCart({ carts: [buildCart({ retired: true })] });

    await pressByRole('button', 'Restore');

    expect(screen.getByText('Available')).toBeOnTheScreen();
  });
});
