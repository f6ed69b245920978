import { cancelBooking } from '@/domain/commands/cancelBooking';
import { deleteBooking } from '@/domain/commands/deleteBooking';
import { buildBooking } from '@/test/builders';
import {
  buildActiveRental,
  buildBookedRental,
  createOwnerContext,
  listNotifications,
} from '@/test/builders/bookings';

const input = { booking_id: 'booking-1' };

describe.each([
  ['cancelBooking', cancelBooking, false],
  ['deleteBooking', deleteBooking, true],
])('%s', (_name, runCommand, deleted) => {
  it('cancels the stops and releases the cart', async () => {
    const context = createOwnerContext(buildBookedRental());

    await runCommand(context, input);

    expect(context.database.listDocuments('bookings')).toMatchObject([
      { status: 'canceled', deleted, held_cart_ids: [] },
    ]);
    expect(context.database.listDocuments('stops')).toMatchObject([
      { status: 'canceled' },
      { status: 'canceled' },
    ]);
  });

  it('tells the driver once when repeated', async () => {
    const context = createOwnerContext(buildBookedRental());
    await runCommand(context, input);

    expect(await runCommand(context, input)).toEqual({ ok: true });
    expect(listNotifications(context)).toEqual(['canceled driver-1']);
  });

  it('is refused after Check In', async () => {
    const context = createOwnerContext(buildActiveRental());

    expect(await runCommand(context, input)).toEqual({
      ok: false,
      code: 'rental_started',
    });
    expect(context.database.listDocuments('stops')).toEqual(
      buildActiveRental().stops
    );
  });

  it("returns not_found for another company's booking", async () => {
    const context = createOwnerContext({
      bookings: [buildBooking({ company_id: 'company-2' })],
    });

    expect(await runCommand(context, input)).toEqual({
      ok: false,
      code: 'not_found',
    });
  });
});

it.each([
  ['cancel, then delete', [cancelBooking, deleteBooking]],
  ['delete, then cancel', [deleteBooking, cancelBooking]],
])('hides the booking after %s', async (_name, commands) => {
  const context = createOwnerContext(buildBookedRental());

  for (const runCommand of commands) await runCommand(context, input);

  expect(context.database.listDocuments('bookings')).toMatchObject([
    { deleted: true },
  ]);
});
