import { createRef } from 'react';

import { Platform, Text } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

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

function renderMap(scheme = 'light', marker = MARKER) {
  const FleetMap = createDeviceFleetMap(CONFIG);
  const props = {
    ref: createRef(),
    onMarkerPress: jest.fn(),
    onMapPress: jest.fn(),
  };
  const animateToRegion = jest.fn();
  render(
    <FleetMap
      markers={[marker]}
      initialPositions={[MARKER]}
      insets={{ top: 0, bottom: 0 }}
      scheme={scheme}
      {...props}
    />,
    { createNodeMock: () => ({ animateToRegion }) }
  );
  return { ...props, animateToRegion };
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
    renderMap('dark');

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
    renderMap('light', { ...MARKER, customPin: <Text>41</Text> });

    expect(screen.getByLabelText('Cart 42')).toHaveTextContent('41');
  });

  it('does not report a bubbled marker press as a map press', () => {
    const { onMarkerPress, onMapPress } = renderMap();

    fireEvent.press(screen.getByLabelText('Cart 42'));
    fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press' } });

    expect(onMarkerPress).toHaveBeenCalledWith('cart-42');
    expect(onMapPress).not.toHaveBeenCalled();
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
