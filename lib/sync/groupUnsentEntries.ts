import { dependsOnEntry } from './outboxDependencies';
import type { OutboxEntry, OutboxRecord } from './outboxTypes';

/** What the user did, or `background` for records that the app wrote itself. */
export type UnsentKind =
  | 'checkin'
  | 'checkout'
  | 'truck_morning'
  | 'truck_eod'
  | 'video_replaced'
  | 'blocked'
  | 'arrival_undone'
  | 'clock_in'
  | 'clock_out'
  | 'background';

/** One row in a list of unsent records. */
export interface UnsentGroup {
  kind: UnsentKind;
  firstEntry: OutboxEntry;
  /** The `sequence` of each entry. Only a `background` group has several. */
  sequences: number[];
}

function getUnsentKind(record: OutboxRecord): UnsentKind {
  switch (record.kind) {
    case 'inspection':
      return record.inspection.kind;
    case 'stop_event':
      return record.event.kind === 'arrived' ? 'background' : record.event.kind;
    case 'video_replaced':
    case 'clock_in':
    case 'clock_out':
      return record.kind;
    default:
      return 'background';
  }
}

/** Returns a group per user action in send order, then one for all other entries. */
function groupEntries(entries: readonly OutboxEntry[]): UnsentGroup[] {
  const groups = entries.map((entry) => ({
    kind: getUnsentKind(entry.record),
    firstEntry: entry,
    sequences: [entry.sequence],
  }));
  const actionGroups = groups.filter(({ kind }) => kind !== 'background');
  const backgroundGroups = groups.filter(({ kind }) => kind === 'background');
  const [firstBackgroundGroup] = backgroundGroups;
  if (!firstBackgroundGroup) return actionGroups;

  const sequences = backgroundGroups.flatMap((group) => group.sequences);
  return [...actionGroups, { ...firstBackgroundGroup, sequences }];
}

export function groupPendingEntries(
  entries: readonly OutboxEntry[]
): UnsentGroup[] {
  return groupEntries(entries.filter((entry) => entry.status === 'pending'));
}

/** Omits the dependents of a refused entry, which are retried and discarded with it. */
export function groupRefusedEntries(
  entries: readonly OutboxEntry[]
): UnsentGroup[] {
  const refusedEntries = entries.filter((entry) => entry.status === 'refused');
  return groupEntries(
    refusedEntries.filter(
      (entry) => !refusedEntries.some((parent) => dependsOnEntry(entry, parent))
    )
  );
}
