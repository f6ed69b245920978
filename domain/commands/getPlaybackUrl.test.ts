import { buildVideo } from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';

import { getPlaybackUrl } from './getPlaybackUrl';

const INPUT = { video_id: 'video-1' };
const UPLOADED_VIDEO = buildVideo({ state: 'uploaded', remote_key: 'key.mp4' });

it.each(['owner-1', 'office-1', 'driver-2'])(
  'gives %s a URL that lasts 15 minutes',
  async (callerId) => {
    const context = createTestContext({ videos: [UPLOADED_VIDEO] }, callerId);
    context.objectStorage.signDownloadUrl = async (key, lifetimeS) =>
      `${key}?expires=${lifetimeS}`;

    expect(await getPlaybackUrl(context, INPUT)).toEqual({
      ok: true,
      url: 'key.mp4?expires=900',
    });
  }
);

it('returns not_found for the video of another company', async () => {
  const context = createTestContext(
    { videos: [{ ...UPLOADED_VIDEO, company_id: 'company-2' }] },
    'owner-1'
  );

  expect(await getPlaybackUrl(context, INPUT)).toEqual({
    ok: false,
    code: 'not_found',
  });
});

it('returns video_not_uploaded for a queued video', async () => {
  const context = createTestContext({ videos: [buildVideo()] });

  expect((await getPlaybackUrl(context, INPUT)).code).toBe(
    'video_not_uploaded'
  );
});

it('returns storage_not_configured when there is no bucket', async () => {
  const context = createTestContext({ videos: [UPLOADED_VIDEO] });

  const result = await getPlaybackUrl(
    { ...context, objectStorage: null },
    INPUT
  );

  expect(result.code).toBe('storage_not_configured');
});
