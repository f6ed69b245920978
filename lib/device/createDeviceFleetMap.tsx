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
import { logError } from '@/lib/utils/logError';

/** About 1 km. `fitToCoordinates` would show a single position at maximum zoom. */
const MIN_SPAN_DEG = 0.01;
/** Leaves a margin for the pins at the edges. */
const SPAN_FACTOR = 1.3;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const UNSELECTED_OPACITY = 0.5;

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

// Changing `mapPadding` instead would move Android's camera without an animation.
async function panMapIntoRange(
  map: MapView,
  { lat, lng }: Coordinates,
  minY: number,
  maxY: number
): Promise<void> {
  const { x, y } = await map.pointForCoordinate({
    latitude: lat,
    longitude: lng,
  });
  if (y >= minY && y <= maxY) return;

  const [{ center }, target] = await Promise.all([
    map.getCamera(),
    map.coordinateForPoint({ x, y: y < minY ? minY : maxY }),
  ]);
  map.animateCamera({
    center: { ...center, latitude: center.latitude + lat - target.latitude },
  });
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
    selectedMarkerId,
    insets,
    scheme,
    onMarkerPress,
    onMapPress,
    ref,
  }: FleetMapProps): ReactElement {
    const mapRef = useRef<MapView>(null);
    const [initialRegion] = useState(() => getRegion(initialPositions));
    // iOS enlarges the selected pin, and Android does not distinguish it.
    const dimsOtherMarkers = isAndroid && selectedMarkerId !== null;

    useImperativeHandle(ref, () => ({
      fitToPositions(positions) {
        if (positions.length > 0) {
          mapRef.current?.animateToRegion(getRegion(positions));
        }
      },
      panIntoRange(position, minY, maxY) {
        if (mapRef.current) {
          panMapIntoRange(mapRef.current, position, minY, maxY).catch(logError);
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
            opacity={
              dimsOtherMarkers && id !== selectedMarkerId
                ? UNSELECTED_OPACITY
                : 1
            }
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
