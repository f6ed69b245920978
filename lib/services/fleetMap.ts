import type { ReactElement, Ref } from 'react';

import type { SchemeName } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/types';

export interface FleetMarker extends Coordinates {
  id: string;
  color: string;
  /** The accessible name. */
  label: string;
  /** Replaces the platform's pin, and is centered on the position. */
  customPin?: ReactElement;
}

export interface FleetMapHandle {
  /** Moves the camera to show `positions`. An empty list leaves it unchanged. */
  fitToPositions(positions: readonly Coordinates[]): void;
  /**
   * Pans vertically, only as far as needed, until `position` is between `minY`
   * and `maxY` points from the top of the map. `minY` must not exceed `maxY`.
   */
  panIntoRange(position: Coordinates, minY: number, maxY: number): void;
}

/** A map that fills its parent. */
export interface FleetMapProps {
  markers: readonly FleetMarker[];
  /** The non-empty positions that the map shows when it mounts. */
  initialPositions: readonly Coordinates[];
  selectedMarkerId: string | null;
  /** The heights that controls cover at the top and bottom. */
  insets: { top: number; bottom: number };
  scheme: SchemeName;
  onMarkerPress: (markerId: string) => void;
  onMapPress: () => void;
  ref?: Ref<FleetMapHandle>;
}
