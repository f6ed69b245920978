import {
  type ComponentType,
  type ReactElement,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { Platform, StyleSheet } from 'react-native';

import MapView, { Marker, type Region, UrlTile } from 'react-native-maps';

import type { Coordinates } from '@/domain/geo/types';
import type { MapConfig } from '@/lib/config/readAppConfig';
import type { FleetMapProps } from '@/lib/services/fleetMap';

/** About 1 km. `fitToCoordinates` would show a single position at maximum zoom. */
const MIN_SPAN_DEG = 0.01;
/** Leaves a margin for the pins at the edges. */
const SPAN_FACTOR = 1.3;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function getRegion(positions: readonly Coordinates[]): Region {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * SPAN_FACTOR, MIN_SPAN_DEG),
    longitudeDelta: Math.max((east - west) * SPAN_FACTOR, MIN_SPAN_DEG),
  };
}

/** Returns null without a tile URL, or on Android without the key that its map view needs to mount. */
export function createDeviceFleetMap({
  tileUrl,
  darkTileUrl,
  hasGoogleMapsKey,
}: MapConfig): ComponentType<FleetMapProps> | null {
  const isAndroid = Platform.OS === 'android';
  if (!tileUrl || (isAndroid && !hasGoogleMapsKey)) return null;
  const tileUrls = { light: tileUrl, dark: darkTileUrl ?? tileUrl };

  return function DeviceFleetMap({
    markers,
    initialPositions,
    insets,
    scheme,
    onMarkerPress,
    onMapPress,
    ref,
  }: FleetMapProps): ReactElement {
    const mapRef = useRef<MapView>(null);
    const [initialRegion] = useState(() => getRegion(initialPositions));

    useImperativeHandle(ref, () => ({
      fitToPositions(positions) {
        if (positions.length > 0) {
          mapRef.current?.animateToRegion(getRegion(positions));
        }
      },
    }));

    return (
      <MapView
        // Android reads `userInterfaceStyle` only when it creates the view.
        key={scheme}
        ref={mapRef}
        initialRegion={initialRegion}
        // Android hides its base map with `none`, and iOS with `shouldReplaceMapContent`.
        mapType={isAndroid ? 'none' : 'standard'}
        mapPadding={{ ...insets, left: 0, right: 0 }}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={({ nativeEvent }) => {
          // On iOS a marker's press also bubbles to the map.
          if (nativeEvent.action !== 'marker-press') onMapPress();
        }}
        style={StyleSheet.absoluteFill}
      >
        <UrlTile
          urlTemplate={tileUrls[scheme]}
          tileSize={256}
          maximumZ={22}
          shouldReplaceMapContent
        />
        {markers.map(({ id, lat, lng, color, label, customPin }) => (
          <Marker
            // Android draws a custom pin into a bitmap, so a changed pin needs a new marker.
            key={`${id} ${color} ${label}`}
            identifier={id}
            coordinate={{ latitude: lat, longitude: lng }}
            pinColor={color}
            accessibilityLabel={label}
            anchor={customPin && CENTER_ANCHOR}
            zIndex={customPin ? 1 : 0}
            onPress={() => onMarkerPress(id)}
          >
            {customPin}
          </Marker>
        ))}
      </MapView>
    );
  };
}
