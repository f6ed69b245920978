import { dependsOnEntry } from './outboxDependencies';

const REPLACEMENT = {
  record: {
    kind: 'video_replaced',
    video_id: 'video-1',
    file: { file_id: 'file-2' },
  },
};

function buildDiscard(fileId) {
  return {
    record: { kind: 'video_discarded', video_id: 'video-1', file_id: fileId },
  };
}

it('makes a discard depend on the replacement that added its file', () => {
  expect(dependsOnEntry(buildDiscard('file-2'), REPLACEMENT)).toBe(true);
});

it('does not make a discard depend on a replacement with another file', () => {
  expect(dependsOnEntry(buildDiscard('file-1'), REPLACEMENT)).toBe(false);
});
