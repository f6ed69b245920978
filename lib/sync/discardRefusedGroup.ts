import type { SessionCore } from '@/lib/session/types';

import type { UnsentGroup } from './groupUnsentEntries';
import { dependsOnEntry } from './outboxDependencies';
import type { OutboxEntry } from './outboxTypes';

function getFileUris(entries: readonly OutboxEntry[]): string[] {
  return entries.flatMap(({ record }) => {
    if (record.kind === 'inspection') return record.video.local_uri;
    return record.kind === 'video_replaced' ? record.file.local_uri : [];
  });
}

/** Removes the entries of `group`, their dependents and their video files. */
export async function discardRefusedGroup(
  { outbox, services }: SessionCore,
  group: UnsentGroup
): Promise<void> {
  const { firstEntry, sequences } = group;
  const dependents = outbox.store
    .getState()
    .entries.filter((entry) => dependsOnEntry(entry, firstEntry));

  for (const sequence of sequences) await outbox.discardEntry(sequence);

  // An entry that was retried in the meantime is not discarded, and needs its file.
  const retainedUris = getFileUris(outbox.store.getState().entries);
  for (const uri of getFileUris([firstEntry, ...dependents])) {
    if (!retainedUris.includes(uri)) await services.videoFiles.deleteFile(uri);
  }
}
