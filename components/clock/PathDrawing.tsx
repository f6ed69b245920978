import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import Svg, { Circle, G, Polyline, Rect, Text } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { fontFamilies, spacing, textStyles } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { createProjection } from '@/domain/geo/createProjection';
import type { LocationPoint } from '@/domain/shifts/types';
import type { Instant } from '@/domain/time/types';
import { t } from '@/translation';

import { PathLegend } from './PathLegend';

const FRAME = { width: 320, height: 170, padding: 14 };
const END_MARKER_RADIUS = 6;
const STOP_MARKER_RADIUS = 9;

interface Vertex {
  x: number;
  y: number;
}

/** Moves `vertex` toward the center by one marker width for each of `earlierVertices` that it would cover. */
function offsetMarker(
  vertex: Vertex,
  earlierVertices: (Vertex | undefined)[]
): Vertex {
  const overlapCount = earlierVertices.filter(
    (other) =>
      other &&
      Math.hypot(other.x - vertex.x, other.y - vertex.y) < STOP_MARKER_RADIUS
  ).length;
  const direction = vertex.x < FRAME.width / 2 ? 1 : -1;
  return {
    x: vertex.x + direction * overlapCount * 2 * STOP_MARKER_RADIUS,
    y: vertex.y,
  };
}

interface PathDrawingProps {
  path: LocationPoint[];
  /** Each gets a numbered marker at the truck's position at that time. */
  stopTimes: Instant[];
  isShiftOpen: boolean;
}

export function PathDrawing({
  path,
  stopTimes,
  isShiftOpen,
}: PathDrawingProps): ReactElement {
  const { colors } = useAppTheme();
  const vertices = path.map(createProjection(path, FRAME));
  const [start] = vertices;
  const end = vertices.at(-1);
  const stopVertices = stopTimes.map(
    (time) => vertices[path.findLastIndex((point) => point.recorded_at <= time)]
  );
  const markerVertices = stopVertices.map(
    (vertex, index) =>
      vertex && offsetMarker(vertex, stopVertices.slice(0, index))
  );

  return (
    <Card variant="filled">
      <View
        accessible
        role="img"
        aria-label={t('clock.path.label')}
        style={styles.drawing}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}
        >
          <G
            stroke={colors.link}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Polyline
              points={vertices
                .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
                .join(' ')}
              fill="none"
            />
            {end && (
              <Rect
                x={end.x - END_MARKER_RADIUS}
                y={end.y - END_MARKER_RADIUS}
                width={2 * END_MARKER_RADIUS}
                height={2 * END_MARKER_RADIUS}
                fill={colors.link}
              />
            )}
            {start && (
              <Circle
                cx={start.x}
                cy={start.y}
                r={END_MARKER_RADIUS}
                fill={colors.background}
              />
            )}
          </G>
          {markerVertices.map(
            (vertex, index) =>
              vertex && (
                <G key={index}>
                  <Circle
                    cx={vertex.x}
                    cy={vertex.y}
                    r={STOP_MARKER_RADIUS}
                    fill={colors.accent}
                    stroke={colors.surface}
                    strokeWidth={1.5}
                  />
                  <Text
                    x={vertex.x}
                    y={vertex.y + spacing.xs}
                    textAnchor="middle"
                    fontFamily={fontFamilies.bold}
                    fontSize={textStyles.tileLabel.fontSize}
                    fill={colors.onAccent}
                  >
                    {index + 1}
                  </Text>
                </G>
              )
          )}
        </Svg>
      </View>
      <PathLegend isShiftOpen={isShiftOpen} />
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: FRAME.width / FRAME.height },
});
