import { render, screen } from '@testing-library/react-native';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { SessionContext } from '@/contexts/sessionContext';
import {
  buildActiveRental,
  buildBookedRental,
  buildNextBooking,
} from '@/test/builders/bookings';
import { FakeDateTimePicker, pickDate } from '@/test/fakes/FakeDateTimePicker';
import { createTestPhone } from '@/test/harness/createTestPhone';
import { pressByRole } from '@/test/ui/pressByRole';
import { runInAct } from '@/test/ui/runInAct';

import { ReplaceCartSheet } from './ReplaceCartSheet';
import { RescheduleStopSheet } from './RescheduleStopSheet';

let phone;

afterEach(() => phone.sessionManager.close());

async function renderSheet(Sheet, documents) {
  const onClose = jest.fn();
  phone = await createTestPhone({
    userId: 'office-1',
    documents,
    services: { views: { DateTimePicker: FakeDateTimePicker } },
  });
  render(
    <SessionContext value={phone.session}>
      <OverlayHost>
        <Sheet
          booking={documents.bookings[0]}
          stop={documents.stops[1]}
          cartId="cart-42"
          onClose={onClose}
        />
      </OverlayHost>
    </SessionContext>
  );
  await runInAct();
  return { onClose };
}

describe('RescheduleStopSheet', () => {
  it('stays open and names the cart on a conflict', async () => {
    const { onClose } = await renderSheet(
      RescheduleStopSheet,
      buildActiveRental([buildNextBooking()])
    );

    await pickDate(/^Pickup date/, '2027-07-21');
    await pressByRole('button', 'Reschedule');

    expect(screen.getByText('Cart 42 is already booked.')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('moves the pickup as a same-day turnover', async () => {
    const { onClose } = await renderSheet(
      RescheduleStopSheet,
      buildActiveRental([buildNextBooking()])
    );

    await pickDate(/^Pickup date/, '2027-07-20');
    await pressByRole('button', 'Reschedule');
    await pressByRole('button', 'Book as same-day turnover');

    expect(await phone.database.get('stops', 'pickup-1')).toMatchObject({
      date: '2027-07-20',
    });
    expect(onClose).toHaveBeenCalled();
  });
});

describe('ReplaceCartSheet', () => {
  it.each([
    ['before', buildBookedRental(), /move to the new cart/],
    ['after', buildActiveRental(), /Adds two open stops today/],
  ])(
    'explains and saves a replacement %s Check In',
    async (_name, documents, explanation) => {
      const { onClose } = await renderSheet(ReplaceCartSheet, documents);
      expect(screen.getByText(explanation)).toBeOnTheScreen();

      await pressByRole('radio', 'Cart 51');
      await pressByRole('button', 'Replace with cart 51');

      expect(phone.database.listDocuments('bookings')).toMatchObject([
        { cart_ids: ['cart-51'] },
      ]);
      expect(onClose).toHaveBeenCalled();
    }
  );

  it("does not offer the booking's own cart", async () => {
    await renderSheet(ReplaceCartSheet, buildBookedRental());

    expect(screen.getByRole('radio')).toHaveTextContent(/Cart 51/);
  });
});
