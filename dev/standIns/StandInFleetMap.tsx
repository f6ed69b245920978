import { type ReactElement, useImperativeHandle, useState } from 'react';

import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';

import Svg, { Circle, Path } from 'react-native-svg';

import { createProjection } from '@/domain/geo/createProjection';
import type { FleetMapProps } from '@/lib/services/fleetMap';

const PIN_SIZE = 32;
const SELECTED_PIN_SIZE = 52;
const MAP_COLORS = {
  light: { land: '#EDF0E6', water: '#B9DCF0', road: '#FFFFFF' },
  dark: { land: '#202825', water: '#152B3A', road: '#374140' },
};

/** Plots the markers to scale over a drawn coast, which is decoration and not geography. */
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
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number }>(
    windowSize
  );
  const [fittedPositions, setFittedPositions] = useState(initialPositions);
  const { land, water, road } = MAP_COLORS[scheme];
  const projectPosition = createProjection(fittedPositions, {
    width: size.width,
    height: size.height - insets.top - insets.bottom,
    padding: PIN_SIZE,
  });

  useImperativeHandle(ref, () => ({
    fitToPositions(positions) {
      if (positions.length > 0) setFittedPositions(positions);
    },
  }));

  return (
    <View
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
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
      {markers.map((marker) => {
        const isSelected = marker.id === selectedMarkerId;
        const pinSize = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
        const { x, y } = projectPosition(marker);
        return (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.label}
            onPress={() => onMarkerPress(marker.id)}
            style={{
              position: 'absolute',
              left: x - pinSize / 2,
              top: insets.top + y - pinSize,
              zIndex: Number(isSelected),
            }}
          >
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
          </Pressable>
        );
      })}
    </View>
  );
}
