import { type ReactElement, useImperativeHandle, useState } from 'react';

import { Pressable, StyleSheet, View } from 'react-native';

import Svg, { Circle, Path } from 'react-native-svg';

import type { FleetMapProps } from '@/lib/services/fleetMap';

const PIN_SIZE = 32;
const SELECTED_PIN_SIZE = 52;
const MAP_COLORS = {
  light: { land: '#EDF0E6', water: '#B9DCF0', road: '#FFFFFF' },
  dark: { land: '#202825', water: '#152B3A', road: '#374140' },
};

function getRankPercent(value: number, distinctValues: number[]): number {
  const rank = distinctValues.filter((other) => other < value).length;
  return (100 * (rank + 0.5)) / distinctValues.length;
}

/**
 * A drawn coast that cannot zoom. Markers keep their compass order and are
 * spaced evenly instead of to scale, so that each one can be pressed.
 */
export function StandInFleetMap({
  markers,
  initialPositions,
  selectedMarkerId,
  insets,
  scheme,
  onMarkerPress,
  onMapPress,
  ref,
}: FleetMapProps): ReactElement {
  const [fittedPositions, setFittedPositions] = useState(initialPositions);
  const [pinAreaHeight, setPinAreaHeight] = useState(0);
  const [panY, setPanY] = useState(0);
  const pinAreaTop = insets.top + SELECTED_PIN_SIZE;
  const { land, water, road } = MAP_COLORS[scheme];
  const lats = [...new Set(fittedPositions.map(({ lat }) => lat))];
  const lngs = [...new Set(fittedPositions.map(({ lng }) => lng))];

  useImperativeHandle(ref, () => ({
    fitToPositions(positions) {
      if (positions.length === 0) return;
      setFittedPositions(positions);
      setPanY(0);
    },
    panIntoRange({ lat }, minY, maxY) {
      const y =
        pinAreaTop + pinAreaHeight * (1 - getRankPercent(lat, lats) / 100);
      setPanY(Math.min(Math.max(panY, minY - y), maxY - y));
    },
  }));

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: land, overflow: 'hidden' },
      ]}
    >
      <Pressable
        testID="fleet-map"
        onPress={onMapPress}
        style={StyleSheet.absoluteFill}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 390 660"
          preserveAspectRatio="xMidYMid slice"
        >
          <Path
            d="M0 90q190 30 390-30v28q-200 58-390 28zM0 380q190-20 390-90v370H0z"
            fill={water}
          />
          <Path
            d="M0 230q190-12 390-60M0 330q200-25 390-90M60 126v196M130 130v180M200 0v294M270 114v162M340 100v156"
            fill="none"
            stroke={road}
            strokeWidth={6}
          />
        </Svg>
      </Pressable>
      <View
        style={[
          styles.pinArea,
          { top: pinAreaTop, transform: [{ translateY: panY }] },
        ]}
        onLayout={({ nativeEvent }) =>
          setPinAreaHeight(nativeEvent.layout.height)
        }
      >
        {markers.map((marker) => {
          const isSelected = marker.id === selectedMarkerId;
          const pinSize =
            isSelected && !marker.customPin ? SELECTED_PIN_SIZE : PIN_SIZE;

          return (
            <Pressable
              key={marker.id}
              role="button"
              aria-label={marker.label}
              onPress={() => onMarkerPress(marker.id)}
              style={{
                position: 'absolute',
                left: `${getRankPercent(marker.lng, lngs)}%`,
                bottom: `${getRankPercent(marker.lat, lats)}%`,
                marginLeft: -pinSize / 2,
                marginBottom: marker.customPin ? -PIN_SIZE / 2 : 0,
                zIndex: isSelected || marker.customPin ? 1 : 0,
              }}
            >
              {marker.customPin ?? (
                <Svg
                  width={pinSize}
                  height={pinSize}
                  viewBox="0 0 32 32"
                >
                  <Path
                    d="M16 31C9 23 5 18 5 12a11 11 0 0 1 22 0c0 6-4 11-11 19z"
                    fill={marker.color}
                    stroke="white"
                    strokeWidth={1.5}
                  />
                  <Circle
                    cx={16}
                    cy={12}
                    r={4}
                    fill="white"
                  />
                </Svg>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pinArea: {
    position: 'absolute',
    left: PIN_SIZE,
    right: PIN_SIZE,
    bottom: '52%',
    pointerEvents: 'box-none',
  },
});
