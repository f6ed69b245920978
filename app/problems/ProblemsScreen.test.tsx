import { screen } from '@testing-library/react-native';

import {
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildPickupStop,
  buildTruck,
} from '@/test/builders';
import {
  INSPECTION_REFERENCES,
  buildAlert,
  buildBlockedAlert,
  buildLeftBehindDocuments,
} from '@/test/builders/dispatch';
import { pickDate } from '@/test/fakes/FakeDateTimePicker';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

const DAMAGE = {
  ...INSPECTION_REFERENCES,
  kind: 'cart_problem',
  problems: ['damage'],
  note: '',
};
const DELIVERED_ELSEWHERE = {
  ...INSPECTION_REFERENCES,
  kind: 'cart_delivered_elsewhere',
};

async function renderProblems(documents) {
  const app = await renderApp({
    userId: 'office-1',
    documents: {
      carts: [buildCart(), buildCart({ number: '7' })],
      trucks: [buildTruck()],
      stops: [buildAssignedStop(), buildPickupStop()],
      ...documents,
    },
  });
  await pressByRole('button', /^1 Problem/);
  return app;
}

it.each([
  ['Cart 42: Guest isn’t there', buildBlockedAlert().details],
  ['Cart 42: Damage', DAMAGE],
  ['A note about cart 42', { ...DAMAGE, problems: [], note: 'Squeaks' }],
  ['Cart 42 went to another guest', DELIVERED_ELSEWHERE],
  ['Cart 42 was left behind', buildLeftBehindDocuments().alerts[0].details],
  [
    'Cart 42 was picked up by mistake',
    { ...INSPECTION_REFERENCES, kind: 'cart_collected_elsewhere' },
  ],
  [
    'Cart 42 went out after a cancellation',
    { ...INSPECTION_REFERENCES, kind: 'delivered_after_cancel' },
  ],
  [
    'Cart 42 went out early',
    { ...INSPECTION_REFERENCES, kind: 'delivered_early' },
  ],
  [
    'Truck 1: Lights',
    {
      kind: 'truck_problem',
      truck_id: 'truck-1',
      inspection_id: 'inspection-1',
      failed_items: ['lights'],
      note: '',
    },
  ],
  [
    'Check Marcus Reed’s hours',
    { kind: 'shift_flagged', shift_id: 'shift-1', reason: 'too_long' },
  ],
])('shows the title "%s"', async (title, details) => {
  await renderProblems({ alerts: [buildAlert(details)] });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('names the guest who received a cart instead', async () => {
  await renderProblems({
    bookings: [
      buildBooking(),
      buildBooking({ id: 'booking-2', guest_name: 'Luis Okafor' }),
    ],
    alerts: [
      buildAlert({ ...DELIVERED_ELSEWHERE, other_booking_id: 'booking-2' }),
    ],
  });

  expect(screen.getByText(/dropped it off for Luis Okafor/)).toBeOnTheScreen();
});

it('shows the schedule of the pickup that follows a canceled drop-off', async () => {
  await renderProblems({
    alerts: [
      buildAlert({ ...INSPECTION_REFERENCES, kind: 'delivered_after_cancel' }),
    ],
  });

  expect(screen.getByText('Sat, Jul 17 · 9–11 AM')).toBeOnTheScreen();
});

it('says when a flagged booking has since received another cart', async () => {
  await renderProblems({
    bookings: [buildBooking({ cart_ids: ['cart-7'] })],
    alerts: [buildAlert(DELIVERED_ELSEWHERE)],
  });

  expect(screen.getByText(/no longer has the cart/)).toBeOnTheScreen();
});

it('removes an alert that is marked resolved', async () => {
  await renderProblems({ alerts: [buildAlert(DAMAGE)] });

  await pressByRole('button', 'Mark resolved');

  expect(screen.getByText('No problems')).toBeOnTheScreen();
});

it('keeps an alert that cannot be resolved offline', async () => {
  const app = await renderProblems({ alerts: [buildAlert(DAMAGE)] });
  await app.setConnected(false);

  await pressByRole('button', 'Mark resolved');

  expect(
    await screen.findByText(/Try again when you’re back in range/)
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark resolved' })).toBeEnabled();
});

it('resolves a blocked stop by rescheduling it', async () => {
  await renderProblems({ alerts: [buildBlockedAlert()] });

  await pressByRole('button', 'Reschedule');
  await pickDate(/^Drop-off date/, '2027-07-12');
  await pressByRole('button', 'Reschedule');

  expect(await screen.findByText('No problems')).toBeOnTheScreen();
});

it('resolves a cart delivered elsewhere by replacing it', async () => {
  const app = await renderProblems({
    alerts: [buildAlert(DELIVERED_ELSEWHERE)],
  });

  await pressByRole('button', 'Choose another cart');
  await pressByRole('radio', /Cart 7/);
  await pressByRole('button', /cart 7/i);

  expect(await screen.findByText('No problems')).toBeOnTheScreen();
  expect(app.database.listDocuments('bookings')).toMatchObject([
    { cart_ids: ['cart-7'] },
  ]);
});

it('still offers a replacement after the cart is taken out of service', async () => {
  await renderProblems({ alerts: [buildAlert(DAMAGE)] });

  await pressByRole('button', 'Take cart out of service');
  await pressByRole('button', 'Take out of service');

  expect(await screen.findByText('Cart is out of service')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose another cart' })
  ).toBeOnTheScreen();
});

it('adds an open stop to Dispatch for a reopened pickup', async () => {
  await renderProblems(buildLeftBehindDocuments());

  await pressByRole('button', 'Reopen the pickup');
  await pressByRole('button', 'Back');

  expect(screen.getByRole('button', { name: '1 Open' })).toBeOnTheScreen();
});

it('completes the rental when a cart that was left behind is back', async () => {
  const app = await renderProblems(buildLeftBehindDocuments());

  await pressByRole('button', 'Cart is back');
  await pressByRole('button', 'Mark recovered');

  expect(await screen.findByText('No problems')).toBeOnTheScreen();
  expect(app.database.listDocuments('bookings')).toMatchObject([
    { status: 'completed' },
  ]);
});
