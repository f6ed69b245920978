import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_S,
  MIN_VIDEO_DURATION_S,
} from '@/domain/validation/limits';
import { NOW, buildVideo } from '@/test/builders';

import { setUpRules } from './setUpRules';

const { getClient, listAllowedCallers, storeDocuments } = setUpRules();

const CHANGES = [
  ['replace its file', { file_id: 'file-2', bytes: 2000, source: 'library' }],
  ['discard it', { state: 'discarded' }],
];
const SERVER_FIELDS = [
  { state: 'uploaded' },
  { remote_key: 'videos/video-1.mp4' },
  { upload_id: 'upload-1' },
  { upload_open: true },
  { uploaded_at: NOW },
];
const OUT_OF_RANGE_FIELDS = [
  { bytes: 0 },
  { bytes: MAX_VIDEO_BYTES + 1 },
  { duration_s: MIN_VIDEO_DURATION_S - 1 },
  { duration_s: MAX_VIDEO_DURATION_S + 1 },
];

function canWriteVideo(fields) {
  return getClient().canWrite('videos', buildVideo(fields));
}

describe('a new video', () => {
  it.each([
    { bytes: MAX_VIDEO_BYTES },
    { duration_s: MIN_VIDEO_DURATION_S },
    { duration_s: MAX_VIDEO_DURATION_S },
  ])('allows %j', async (fields) => {
    expect(await canWriteVideo(fields)).toBe(true);
  });

  it.each([...SERVER_FIELDS, ...OUT_OF_RANGE_FIELDS])(
    'denies %j',
    async (fields) => {
      expect(await canWriteVideo(fields)).toBe(false);
    }
  );
});

describe('a queued video', () => {
  beforeEach(() => storeDocuments('videos', [buildVideo()]));

  it.each(CHANGES)('allows only its owner to %s', async (_action, fields) => {
    expect(
      await listAllowedCallers((client) =>
        client.canWrite('videos', fields, 'video-1')
      )
    ).toEqual(['driver-1']);
  });

  it.each(SERVER_FIELDS)('denies %j', async (fields) => {
    expect(await canWriteVideo(fields)).toBe(false);
  });

  it.each([{ inspection_id: 'inspection-2' }, { bytes: MAX_VIDEO_BYTES + 1 }])(
    'denies a replacement with %j',
    async (fields) => {
      expect(await canWriteVideo({ file_id: 'file-2', ...fields })).toBe(false);
    }
  );

  it('denies a new size under the same file_id', async () => {
    expect(await canWriteVideo({ bytes: 2000 })).toBe(false);
  });
});

it.each([
  ['uploaded', { file_id: 'file-2' }],
  ['uploaded', { state: 'discarded' }],
  ['uploaded', { state: 'queued' }],
  ['discarded', { file_id: 'file-2' }],
  ['discarded', { state: 'queued' }],
])('in state %s, denies %j', async (state, fields) => {
  await storeDocuments('videos', [buildVideo({ state })]);

  expect(await getClient().canWrite('videos', fields, 'video-1')).toBe(false);
});
