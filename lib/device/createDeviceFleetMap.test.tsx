import { createRef } from 'react';

import { Platform, Text } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { flushTasks } from '@/test/fakes/createFakeClock';

import { createDeviceFleetMap } from './createDeviceFleetMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));

const CONFIG = {
  tileUrl: 'light/{z}/{x}/{y}',
  darkTileUrl: 'dark/{z}/{x}/{y}',
  hasGoogleMapsKey: true,
};
const MARKER = {
  id: 'cart-42',
  lat: 34,
  lng: -78,
  color: '#2563EB',
  label: 'Cart 42',
};

/** Shows `MARKER` at y = 300, at a scale of 1,000 points a degree. */
function createNativeMapMock() {
  return {
    animateToRegion: jest.fn(),
    animateCamera: jest.fn(),
    getCamera: async () => ({ center: { latitude: 34.1, longitude: -78.2 } }),
    pointForCoordinate: async () => ({ x: 50, y: 300 }),
    coordinateForPoint: async ({ y }) => ({ latitude: 34 + (300 - y) / 1000 }),
  };
}

function renderMap(otherProps = {}) {
  const FleetMap = createDeviceFleetMap(CONFIG);
  const props = {
    ref: createRef(),
    onMarkerPress: jest.fn(),
    onMapPress: jest.fn(),
  };
  const nativeMap = createNativeMapMock();
  render(
    <FleetMap
      markers={[MARKER]}
      initialPositions={[MARKER]}
      insets={{ top: 0, bottom: 0 }}
      selectedMarkerId={null}
      scheme="light"
      {...props}
      {...otherProps}
    />,
    { createNodeMock: () => nativeMap }
  );
  return { ...props, ...nativeMap };
}

describe('createDeviceFleetMap', () => {
  it('returns null without a tile URL', () => {
    expect(createDeviceFleetMap({ ...CONFIG, tileUrl: null })).toBeNull();
  });

  it('requires the Google Maps key only on Android', () => {
    const FleetMap = createDeviceFleetMap({
      ...CONFIG,
      hasGoogleMapsKey: false,
    });

    expect(FleetMap === null).toBe(Platform.OS === 'android');
  });

  it('replaces the base map with the tiles of the color scheme', () => {
    renderMap({ scheme: 'dark' });

    expect(screen.root).toHaveProp(
      'mapType',
      Platform.OS === 'android' ? 'none' : 'standard'
    );
    expect(screen.root.children[0].props).toMatchObject({
      urlTemplate: CONFIG.darkTileUrl,
      shouldReplaceMapContent: true,
    });
  });

  it('renders a custom pin inside its marker', () => {
    renderMap({ markers: [{ ...MARKER, customPin: <Text>41</Text> }] });

    expect(screen.getByLabelText('Cart 42')).toHaveTextContent('41');
  });

  it('does not report a bubbled marker press as a map press', () => {
    const { onMarkerPress, onMapPress } = renderMap();

    fireEvent.press(screen.getByLabelText('Cart 42'));
    fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press' } });

    expect(onMarkerPress).toHaveBeenCalledWith('cart-42');
    expect(onMapPress).not.toHaveBeenCalled();
  });

  it('dims an unselected marker on Android', () => {
    renderMap({ selectedMarkerId: 'cart-51' });

    expect(screen.getByLabelText('Cart 42')).toHaveProp(
      'opacity',
      Platform.OS === 'android' ? 0.5 : 1
    );
  });

  it.each([
    ['south', 100, 200, 34],
    ['north', 350, 500, 34.15],
  ])(
    'pans %s to show a position between y = %i and %i',
    async (_, minY, maxY, expectedLatitude) => {
      const { ref, animateCamera } = renderMap();

      ref.current.panIntoRange(MARKER, minY, maxY);
      await flushTasks();

      expect(animateCamera).toHaveBeenCalledWith({
        center: {
          latitude: expect.closeTo(expectedLatitude),
          longitude: -78.2,
        },
      });
    }
  );

  it('does not pan for a position that is in the range', async () => {
    const { ref, animateCamera } = renderMap();

    ref.current.panIntoRange(MARKER, 100, 400);
    await flushTasks();

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('fits a single position at street zoom, and ignores an empty list', () => {
    const { ref, animateToRegion } = renderMap();

    ref.current.fitToPositions([]);
    ref.current.fitToPositions([MARKER]);

    expect(animateToRegion.mock.calls).toEqual([
      [
        {
          latitude: 34,
          longitude: -78,
          latitudeDelta: 0.01,
          longitudeDelta: 0.01,
        },
      ],
    ]);
  });
});
