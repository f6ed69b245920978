import { captureVideoFile } from '@/lib/inspections/captureVideoFile';
import { sendCommand } from '@/lib/session/sendCommand';
import { buildVideo } from '@/test/builders';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { FAKE_DOCUMENT_DIRECTORY } from '@/test/fakes/createFakeVideoFiles';
import { createTestPhone } from '@/test/harness/createTestPhone';
import { SAMPLE_VIDEO_URI } from '@/test/harness/createTestServer';

import { DEMO_TRANSFER_MS } from './createDemoVideoStorage';

async function openDemo() {
  const phone = await createTestPhone({ userId: null });
  await phone.sessionManager.openDemo('driver');
  await flushTasks();
  return phone;
}

function requestPlayback({ session }, videoId) {
  return sendCommand(session.services, 'getPlaybackUrl', { video_id: videoId });
}

it('plays the video that the visitor recorded', async () => {
  const phone = await openDemo();
  const { companyId, services, userId } = phone.session;
  const { file } = await captureVideoFile(phone.session, {
    source: 'camera',
    targetId: 'draft-1',
  });
  const video = buildVideo({ ...file, company_id: companyId, user_id: userId });
  await services.backend.writeDocuments([
    { collection: 'videos', id: video.id, fields: video },
  ]);

  await phone.clock.advanceTime(DEMO_TRANSFER_MS);

  expect(await requestPlayback(phone, video.id)).toEqual({
    ok: true,
    url: FAKE_DOCUMENT_DIRECTORY + file.local_uri,
  });
});

it('plays the bundled clip for a sample video', async () => {
  const phone = await openDemo();
  const [videoId] = Object.keys(phone.getData().videos);

  expect(await requestPlayback(phone, videoId)).toEqual({
    ok: true,
    url: SAMPLE_VIDEO_URI,
  });
});
