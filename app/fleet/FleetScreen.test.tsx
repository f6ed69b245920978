import { useImperativeHandle } from 'react';

import { Dimensions } from 'react-native';

import { fireEvent, screen } from '@testing-library/react-native';

import { StandInFleetMap } from '@/dev/standIns/StandInFleetMap';
import { NOW, buildCart } from '@/test/builders';
import { buildDeliveredRental } from '@/test/builders/rentals';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';

beforeAll(() => {
  // The preset's fontScale of 2 selects the compact card.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
});

/** Cart 42 is rented, 2 and 10 are at the yard, 51 has no position and 99 is retired. */
function renderFleet(options) {
  const documents = buildDeliveredRental();
  const yard = { last_lat: 34, last_lng: -78, last_seen_at: NOW };
  documents.carts.push(
    buildCart({ ...yard, number: '10', status: 'maintenance' }),
    buildCart({ ...yard, number: '2' }),
    buildCart({ ...yard, number: '99', retired: true })
  );
  return renderScreen(
    'Tabs',
    { screen: 'Fleet' },
    { userId: 'driver-1', documents, ...options }
  );
}

function listCartLabels() {
  return screen
    .getAllByRole('img', { name: /^Cart \d/ })
    .map((tile) => tile.props['aria-label']);
}

describe('map', () => {
  it('opens a cart’s rental from its marker', async () => {
    await renderFleet();
    await pressByRole('button', 'Cart 42, Rented');
    expect(screen.getByText('Dana Whitfield · until Jul 17')).toBeOnTheScreen();

    await pressByRole('button', 'View rental');

    expect(screen.getByText('Timeline')).toBeOnTheScreen();
  });

  it('opens directions to the cart’s position', async () => {
    const { services } = await renderFleet();

    await pressByRole('button', 'Cart 42, Rented');
    await pressByRole('button', 'Directions');

    expect(services.links.openDirections).toHaveBeenCalledWith({
      lat: 33.9166,
      lng: -78.1611,
    });
  });

  it('pans the selected pin into the area above its card', async () => {
    const panIntoRange = jest.fn();
    function FleetMap({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ panIntoRange }));
      return <StandInFleetMap {...props} />;
    }
    await renderFleet({ views: { FleetMap } });
    await pressByRole('button', 'Cart 42, Rented');

    fireEvent(screen.getByTestId('uncovered-map-area'), 'layout', {
      nativeEvent: { layout: { y: 60, height: 100 } },
    });

    expect(panIntoRange).toHaveBeenCalledWith(
      expect.objectContaining({ lat: 33.9166, lng: -78.1611 }),
      132,
      156
    );
  });

  it('closes the card when it fits the map to the fleet', async () => {
    await renderFleet();
    await pressByRole('button', 'Cart 42, Rented');

    await pressByRole('button', 'Fit map to the fleet');

    expect(screen.queryByText('View rental')).toBeNull();
  });

  it('shows the number of carts on a shared pin', async () => {
    await renderFleet();

    expect(
      screen.getByRole('button', { name: '2 carts here' })
    ).toHaveTextContent('2');
  });

  it('selects one of the carts that share a position', async () => {
    await renderFleet();
    await pressByRole('button', '2 carts here');

    await pressByRole('button', /Maintenance/);

    expect(listCartLabels()).toEqual(['Cart 10']);
  });

  it('lists the carts with no position', async () => {
    await renderFleet();

    await pressByRole('button', '1 not on the map');

    expect(listCartLabels()).toEqual(['Cart 51']);
  });

  it('filters the markers by status', async () => {
    await renderFleet();

    await pressByRole('checkbox', 'Maintenance 1');

    expect(screen.getByLabelText('Cart 10, Maintenance')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Cart 42, Rented')).toBeNull();
  });

  it('links to the map’s data sources', async () => {
    const { services } = await renderFleet();

    await pressByRole('button', /© Mapbox/);
    await pressByRole('button', '© OpenStreetMap');

    expect(services.links.openWebPage).toHaveBeenCalledWith(
      'https://www.openstreetmap.org/copyright'
    );
  });
});

describe('list', () => {
  it('replaces a map that is not configured, in natural order and without retired carts', async () => {
    await renderFleet({ views: { FleetMap: null } });

    expect(screen.getByText('The map isn’t set up.')).toBeOnTheScreen();
    expect(listCartLabels()).toEqual([
      'Cart 2',
      'Cart 10',
      'Cart 42',
      'Cart 51',
    ]);
  });

  it('finds a retired cart by its number', async () => {
    await renderFleet();
    await pressByRole('tab', 'List');

    await enterText('Search', '#99');

    expect(listCartLabels()).toEqual(['Cart 99']);
  });
});
