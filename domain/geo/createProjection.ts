import { getLongitudeScale } from './distance';
import type { Coordinates } from './types';

/** About 200 m. Keeps a path that barely moves from filling the frame. */
const MIN_SPAN_DEG = 0.002;

interface Frame {
  width: number;
  height: number;
  padding: number;
}

type Projection = (position: Coordinates) => { x: number; y: number };

function getExtent(values: number[]): { center: number; span: number } {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEG) };
}

/** Fits the non-empty `positions` in `frame`, north up and with one scale for both axes. */
export function createProjection(
  positions: readonly Coordinates[],
  { width, height, padding }: Frame
): Projection {
  const latExtent = getExtent(positions.map(({ lat }) => lat));
  const lngExtent = getExtent(positions.map(({ lng }) => lng));
  const longitudeScale = getLongitudeScale(latExtent.center);
  const scale = Math.min(
    (width - 2 * padding) / (lngExtent.span * longitudeScale),
    (height - 2 * padding) / latExtent.span
  );
  return ({ lat, lng }) => ({
    x: width / 2 + (lng - lngExtent.center) * longitudeScale * scale,
    y: height / 2 - (lat - latExtent.center) * scale,
  });
}
