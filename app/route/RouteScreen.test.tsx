import { screen, within } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time/durations';
import { NOW, buildAssignedStop, buildCart, buildStop } from '@/test/builders';
import { buildRouteDocuments, buildSecondStop } from '@/test/builders/route';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { swipeStop, updateStop } from '@/test/ui/routeActions';

function renderRoute(stops) {
  return renderApp({ documents: buildRouteDocuments(stops) });
}

describe('own stops', () => {
  it('shows the window, guest, cart, type and flags of a stop', async () => {
    await renderRoute([buildAssignedStop(), buildSecondStop()]);

    const card = within(
      screen.getByRole('button', { name: /88 Heron Point Drive/ })
    );
    for (const text of [
      '11:00 AM–12:00 PM',
      'Luis Okafor · Caswell Beach',
      '17',
      'Pickup',
      'Gate pass',
      'Waiver',
    ]) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  it('omits the stops of other drivers', async () => {
    await renderRoute([buildAssignedStop({ driver_id: 'driver-2' })]);

    expect(screen.getByText('No stops today')).toBeOnTheScreen();
  });

  it('lists an unfinished stop from an earlier day under Overdue', async () => {
    await renderRoute([
      buildAssignedStop(),
      buildSecondStop({ date: '2027-07-09' }),
    ]);

    expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
    expect(screen.getByText('Yesterday, 11 AM–12 PM')).toBeOnTheScreen();
  });

  it('marks a stop late when its window ends', async () => {
    const app = await renderRoute([buildAssignedStop()]);
    expect(screen.queryByText('Late')).toBeNull();

    await app.advanceTime(2 * HOUR_MS);

    expect(screen.getByText('Late')).toBeOnTheScreen();
  });

  it('counts done stops and lists them only when expanded', async () => {
    await renderRoute([
      buildAssignedStop({ status: 'done', completed_at: NOW }),
      buildSecondStop(),
    ]);
    expect(
      screen.getByText('Saturday, July 10 · 1 of 2 done')
    ).toBeOnTheScreen();
    expect(screen.queryByText('214 Sandpiper Lane')).toBeNull();

    await pressByRole('button', 'Done · 1');

    expect(screen.getByText('Done 9:41 AM')).toBeOnTheScreen();
  });

  it('shows "Cart not picked up yet" until the turnover pickup is done', async () => {
    const pickup = buildSecondStop({
      cart_id: 'cart-42',
      driver_id: 'driver-2',
      window_start: '09:00',
      window_end: '10:00',
    });
    const app = await renderRoute([buildAssignedStop(), pickup]);
    expect(screen.getByText('Cart not picked up yet')).toBeOnTheScreen();

    await updateStop(app, pickup.id, { status: 'done', completed_at: NOW });

    expect(screen.queryByText('Cart not picked up yet')).toBeNull();
  });

  it('warns when the cart of a drop-off is already rented', async () => {
    await renderApp({
      documents: {
        stops: [buildAssignedStop()],
        carts: [buildCart({ status: 'rented' })],
      },
    });

    expect(screen.getByText('Cart is with another guest')).toBeOnTheScreen();
  });

  it('removes a stop as soon as it is canceled', async () => {
    const app = await renderRoute([buildAssignedStop()]);
    expect(screen.getByText('214 Sandpiper Lane')).toBeOnTheScreen();

    await updateStop(app, 'stop-1', { status: 'canceled' });

    expect(screen.queryByText('214 Sandpiper Lane')).toBeNull();
    expect(screen.getByText('No stops today')).toBeOnTheScreen();
  });
});

describe('Take and Give back', () => {
  it('takes an open stop', async () => {
    await renderRoute([buildStop()]);
    await pressByRole('button', 'See 1 open stop');

    await swipeStop(/Sandpiper/, 'Take');

    expect(screen.getByRole('tab', { name: 'My stops 1' })).toBeOnTheScreen();
    expect(screen.getByText('No open stops')).toBeOnTheScreen();
  });

  it('lists a taken stop dated tomorrow under My stops', async () => {
    await renderRoute([buildStop({ date: '2027-07-11' })]);
    await pressByRole('tab', 'Open 1');

    await swipeStop(/Sandpiper/, 'Take');
    await pressByRole('tab', 'My stops 1');

    expect(screen.getByText('Tomorrow, 10–11 AM')).toBeOnTheScreen();
  });

  it.each([
    ['the next stop', /Sandpiper/],
    ['a listed stop', /Heron/],
  ])('gives back %s', async (_, name) => {
    await renderRoute([buildAssignedStop(), buildSecondStop()]);

    await swipeStop(name, 'Give back');

    expect(screen.queryByText(name)).toBeNull();
    expect(screen.getByRole('tab', { name: 'Open 1' })).toBeOnTheScreen();
  });

  it('offers no swipe action on an arrived stop', async () => {
    await renderRoute([
      buildAssignedStop({ status: 'arrived', arrived_at: NOW }),
    ]);

    expect(screen.getByRole('button', { name: /Sandpiper/ })).not.toHaveProp(
      'accessibilityActions'
    );
  });

  it('keeps the stop and explains why when the phone is offline', async () => {
    const app = await renderRoute([buildAssignedStop()]);
    await app.setConnected(false);

    await swipeStop(/Sandpiper/, 'Give back');

    expect(
      screen.getByText(/Try again when you’re back in range/)
    ).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'My stops 1' })).toBeOnTheScreen();
  });
});
