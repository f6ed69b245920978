import { ScrollView } from 'react-native';

import { screen } from '@testing-library/react-native';

import {
  TODAY,
  buildBooking,
  buildCart,
  buildPickupStop,
} from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';

function renderRentals(bookings, stops = []) {
  return renderScreen(
    'Tabs',
    { screen: 'Rentals' },
    {
      userId: 'driver-1',
      documents: {
        bookings,
        stops,
        carts: [buildCart(), buildCart({ number: '7' })],
      },
    }
  );
}

async function renderWeek(bookings) {
  const app = await renderRentals(bookings);
  await pressByRole('tab', 'Week');
  return app;
}

describe('Today', () => {
  it.each(['jose', 'tern st', '#7', 'southport'])(
    'finds a rental by %j',
    async (searchText) => {
      await renderRentals([
        buildBooking(),
        buildBooking({
          id: 'booking-2',
          guest_name: 'José Ortiz',
          address: '62 Tern Street',
          town: 'Southport',
          cart_ids: ['cart-7'],
        }),
      ]);

      await enterText('Search', searchText);

      expect(screen.getByText('José Ortiz')).toBeOnTheScreen();
      expect(screen.queryByText('Dana Whitfield')).toBeNull();
    }
  );

  it('names the replaced cart on the row of its pickup', async () => {
    await renderRentals(
      [buildBooking({ status: 'active', start_date: '2027-07-08' })],
      [buildPickupStop({ cart_id: 'cart-7', date: TODAY })]
    );

    expect(screen.getByText('Cart 7')).toBeOnTheScreen();
    expect(screen.queryByText('Cart 42')).toBeNull();
  });

  it('shows a stale data notice while offline', async () => {
    const app = await renderRentals([buildBooking()]);

    await app.setConnected(false);

    expect(screen.getByText('This may be out of date.')).toBeOnTheScreen();
  });

  it('restores the list after a search with no matches', async () => {
    await renderRentals([buildBooking()]);
    await enterText('Search', 'zanzibar');
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await enterText('Search', '');

    expect(screen.getByText('Dana Whitfield')).toBeOnTheScreen();
  });

  it('scrolls to the first result of a search', async () => {
    await renderRentals([buildBooking()]);
    const scrollTo = ScrollView.prototype.scrollTo.mockClear();

    await enterText('Search', 'oak');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });

  it('opens the rental from its row', async () => {
    await renderRentals([buildBooking()]);

    await pressByRole('button', /Dana Whitfield/);

    expect(screen.getByText('Timeline')).toBeOnTheScreen();
  });
});

describe('Week', () => {
  it('shows an In and an Out tag for a one-day rental', async () => {
    await renderWeek([buildBooking({ end_date: TODAY })]);

    expect(
      screen.getAllByLabelText(/^(In|Out), Oak Island, .*July 10$/)
    ).toHaveLength(2);
  });

  it('omits a canceled booking', async () => {
    await renderWeek([buildBooking({ status: 'canceled' })]);

    expect(screen.getAllByText('Nothing scheduled')).toHaveLength(7);
  });

  it('omits the future pickup of a cart that came back early', async () => {
    await renderWeek([buildBooking({ status: 'completed' })]);

    await pressByRole('button', 'Next week');

    expect(screen.getAllByText('Nothing scheduled')).toHaveLength(7);
  });

  it('loads an earlier week from the server', async () => {
    await renderWeek([
      buildBooking({
        status: 'completed',
        start_date: '2027-06-20',
        end_date: '2027-06-28',
      }),
    ]);

    await pressByRole('button', 'Previous week');

    expect(
      await screen.findByLabelText(/^Out, Oak Island, .*June 28$/)
    ).toBeOnTheScreen();
  });

  it('shows next week without signal', async () => {
    const app = await renderWeek([buildBooking()]);
    await app.setConnected(false);

    await pressByRole('button', 'Next week');

    expect(
      screen.getByLabelText(/^Out, Oak Island, .*July 17$/)
    ).toBeOnTheScreen();
  });

  it('does not report an unloaded day as empty', async () => {
    const app = await renderWeek([]);
    await app.setConnected(false);

    await pressByRole('button', 'Previous week');

    expect(screen.getAllByText('Nothing saved on this phone')).toHaveLength(7);
  });

  it('groups 80 drop-offs by town, and expands one town', async () => {
    const towns = ['Oak Island', 'oak island', 'Southport', 'Holden Beach'];
    await renderWeek(
      Array.from({ length: 80 }, (_, index) =>
        buildBooking({ id: `booking-${index}`, town: towns[index % 4] })
      )
    );
    expect(screen.getAllByText(/^\d+ In$/)).toHaveLength(3);

    await pressByRole('button', /^Southport, 20 in, 0 out/);

    expect(screen.getAllByText('Dana Whitfield')).toHaveLength(20);
  });

  it('expands a town 40 rentals at a time', async () => {
    await renderWeek(
      Array.from({ length: 41 }, (_, index) =>
        buildBooking({ id: `booking-${index}` })
      )
    );
    await pressByRole('button', /^Oak Island, 41 in/);
    expect(screen.getAllByText('Dana Whitfield')).toHaveLength(40);

    await pressByRole('button', 'Show more');

    expect(screen.getAllByText('Dana Whitfield')).toHaveLength(41);
  });
});
