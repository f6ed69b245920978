import assert from 'node:assert/strict';

import { needsAttention } from '@/lib/uploads/uploadPhases';

/** Identifies an inspection by its author and time, so a copy under another id counts. */
export function assertInspectionsStoredOnce({ database, phones }) {
  for (const submission of phones.flatMap((phone) => phone.submissions)) {
    const storedCount = database
      .listDocuments('inspections')
      .filter(({ user_id }) => user_id === submission.user_id)
      .filter(({ video_id }) => video_id === submission.video_id)
      .filter(
        ({ completed_at }) => completed_at === submission.completed_at
      ).length;
    assert.ok(
      storedCount === 1,
      `inspection ${submission.id} is stored ${storedCount} times`
    );
  }
}

export function assertRecordsAppliedOnce({ database, server }) {
  for (const collection of ['inspections', 'stop_events', 'shifts', 'points']) {
    const appliedIds = server.changes
      .filter((change) => change.collection === collection)
      .filter(({ before, after }) => before?.applied_at !== after.applied_at)
      .map(({ after }) => after.id);
    for (const { id } of database.listDocuments(collection)) {
      const applyCount = appliedIds.filter((other) => other === id).length;
      assert.ok(
        applyCount === 1,
        `${collection}/${id} was applied ${applyCount} times`
      );
    }
  }
}

export function assertInspectedStopsDone({ database }) {
  const inspectedStopIds = database
    .listDocuments('inspections')
    .map(({ stop_id }) => stop_id);
  for (const { id, status } of database.listDocuments('stops')) {
    assert.ok(
      status === 'done' || !inspectedStopIds.includes(id),
      `inspected stop ${id} has status ${status}`
    );
  }
}

export function assertVideosUploadedOrNeedAttention({ database, phones }) {
  const videos = database.listDocuments('videos');
  const attentionIds = phones
    .flatMap((phone) => phone.getUploadItems().filter(needsAttention))
    .map(({ video }) => video.id);
  for (const { video_id } of database.listDocuments('inspections')) {
    const video = videos.find(({ id }) => id === video_id);
    assert.ok(video, `video ${video_id} is not stored`);
    assert.ok(
      video.state !== 'queued' || attentionIds.includes(video.id),
      `video ${video.id} is neither uploaded nor shown as needing attention`
    );
  }
}

/** Only a fault or the driver's confirmation at sign-out may remove an unsent file. */
export function assertUnsentFilesKept({ database, phones, removedFileUris }) {
  const fileUris = phones.flatMap(({ services }) =>
    services.videoFiles.listFiles()
  );
  for (const { id, state, local_uri } of database.listDocuments('videos')) {
    if (state === 'uploaded' || removedFileUris.has(local_uri)) continue;
    assert.ok(
      state === 'queued' && fileUris.includes(local_uri),
      `the app deleted ${local_uri}, the file of ${state} video ${id}`
    );
  }
}
