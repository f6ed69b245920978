import { useState } from 'react';

import type { Stop } from '@/domain/stops/types';

export interface StopSelection {
  selectedStops: Stop[];
  areSelected: (stops: readonly Stop[]) => boolean;
  /** Deselects `stops` when all are selected, and otherwise selects them. */
  toggleStops: (stops: readonly Stop[]) => void;
  /** Deselects `selectedStops` only, so a late response keeps a newer selection. */
  clearSelection: () => void;
}

/** A stop that leaves `selectableStops`, as when a driver takes it, leaves the selection. */
export function useStopSelection(
  selectableStops: readonly Stop[]
): StopSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set()
  );
  const selectedStops = selectableStops.filter((stop) =>
    selectedIds.has(stop.id)
  );
  if (selectedStops.length < selectedIds.size) {
    setSelectedIds(new Set(selectedStops.map((stop) => stop.id)));
  }

  return {
    selectedStops,
    areSelected: (stops) => stops.every((stop) => selectedIds.has(stop.id)),
    toggleStops: (stops) =>
      setSelectedIds((previousIds) => {
        const ids = stops.map((stop) => stop.id);
        return new Set(
          ids.every((id) => previousIds.has(id))
            ? [...previousIds].filter((id) => !ids.includes(id))
            : [...previousIds, ...ids]
        );
      }),
    clearSelection: () =>
      setSelectedIds(
        (latestIds) =>
          new Set([...latestIds].filter((id) => !selectedIds.has(id)))
      ),
  };
}
