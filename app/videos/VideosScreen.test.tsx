import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { UploadCard } from '@/components/videos/UploadCard';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { useUploadItems } from '@/hooks/useUploadItems';
import { buildAssignedStop, buildTruck } from '@/test/builders';
import { INSPECTION_RECORD } from '@/test/builders/outboxRecords';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';
import {
  buildNumberedVideo,
  buildUploadOptions,
} from '@/test/uploads/phoneUploads';
import { getStoredVideo } from '@/test/uploads/serverUploads';

// These spies count the renders of each row and of the screen.
jest.mock('@/components/videos/UploadCard', () => ({
  UploadCard: jest.fn(
    jest.requireActual('@/components/videos/UploadCard').UploadCard
  ),
}));
jest.mock('@/hooks/useUploadItems', () => ({
  useUploadItems: jest.fn(
    jest.requireActual('@/hooks/useUploadItems').useUploadItems
  ),
}));

const MISSING_FILE = { videos: [], missingVideos: [buildNumberedVideo(1)] };

async function openVideos(options) {
  const app = await renderApp(buildUploadOptions(options));
  await pressByRole('tab', /^Videos/);
  return app;
}

function getCardIds() {
  return screen.queryAllByTestId(/^upload-/).map((card) => card.props.testID);
}

it('shows the progress of a running upload', async () => {
  const app = await openVideos({
    videos: [buildNumberedVideo(1, { bytes: 40_000_000 })],
    stepDelayMs: SECOND_MS,
  });

  await app.advanceTime(6 * SECOND_MS);

  expect(screen.getByText('Sending · 24 of 40 MB')).toBeOnTheScreen();
  expect(screen.getByText('60%')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: 'Progress of Cart 42 · Check In' })
  ).toHaveAccessibilityValue({ now: 60 });
});

it('renders only its own row on progress', async () => {
  const app = await openVideos({
    videos: [1, 2, 3].map((number) => buildNumberedVideo(number)),
    stepDelayMs: SECOND_MS,
  });
  await app.advanceTime(SECOND_MS);
  jest.clearAllMocks();

  await app.advanceTime(SECOND_MS);

  expect(screen.getByText('20%')).toBeOnTheScreen();
  expect(UploadCard.mock.calls.map(([{ item }]) => item.video.id)).toEqual([
    'video-1',
  ]);
  expect(useUploadItems).not.toHaveBeenCalled();
});

it('lists urgent videos first, and filters to those that need attention', async () => {
  await openVideos({
    missingVideos: [buildNumberedVideo(1)],
    videos: [
      buildNumberedVideo(2),
      buildNumberedVideo(3, { state: 'uploaded' }),
    ],
    stepDelayMs: SECOND_MS,
  });
  expect(screen.getByText('1 sending · 1 needs you')).toBeOnTheScreen();
  expect(getCardIds()).toEqual([
    'upload-video-1',
    'upload-video-2',
    'upload-video-3',
  ]);

  await pressByRole('tab', 'Needs attention 1');

  expect(getCardIds()).toEqual(['upload-video-1']);
});

it('names the truck and the time of a sent truck check', async () => {
  const truck = buildTruck({ name: 'Truck 2' });
  await openVideos({
    documents: { trucks: [truck] },
    videos: [
      buildNumberedVideo(1, {
        kind: 'truck_morning',
        cart_id: null,
        truck_id: truck.id,
      }),
    ],
  });

  expect(screen.getByTestId('upload-video-1')).toHaveTextContent(
    'Truck 2 · MorningToday, 8:11 AMSent'
  );
});

it('opens the inspection of a sent video', async () => {
  await openVideos();

  await pressByRole('button', /Cart 42 · Check In/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'InspectionDetail',
    params: { inspectionId: 'inspection-1' },
  });
});

it('counts down to the next retry', async () => {
  const app = await openVideos({ failure: 'network' });
  await app.advanceTime(SECOND_MS);
  expect(screen.getByText('Trying again in 29 s')).toBeOnTheScreen();

  await app.advanceTime(29 * SECOND_MS);

  expect(screen.getByText('Trying again in 2 min')).toBeOnTheScreen();
});

it.each([
  ['network', /Trying again/],
  ['auth', /The server didn’t accept it/],
  ['disk-full', /This phone is too full/],
  ['not-configured', 'Video storage isn’t set up.'],
])(
  'explains the failure %s and sends the video on Retry',
  async (failure, explanation) => {
    const app = await openVideos({ failure });
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    app.services.videoStore.setFailure(null);

    await pressByRole('button', 'Retry');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  }
);

it('says that videos are saved while there is no signal', async () => {
  const app = await openVideos({ failure: 'network' });

  await app.setConnected(false);

  expect(screen.getByText('1 video saved on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
});

describe('a missing file', () => {
  it.each([
    ['Re-pick file', 'library'],
    ['Re-record', 'camera'],
  ])(
    'is replaced by %s, with its own source and time',
    async (label, source) => {
      const app = await openVideos(MISSING_FILE);
      await app.advanceTime(MINUTE_MS);

      await pressByRole('button', label);

      expect(getStoredVideo(app)).toMatchObject({
        state: 'uploaded',
        source,
        captured_at: '2027-07-10T13:42:00.000Z',
      });
    }
  );

  it('still needs attention after the camera is canceled', async () => {
    const app = await openVideos(MISSING_FILE);
    app.services.videoCapture.queueResult('canceled');

    await pressByRole('button', 'Re-record');

    expect(screen.getByRole('tab', { name: /^Videos.*1/ })).toBeOnTheScreen();
  });

  it.each([
    [['camera'], 'Re-pick file'],
    [['library'], 'Re-record'],
    [['camera', 'library'], 'Open phone settings'],
  ])('with %j denied offers only %s', async (deniedSources, label) => {
    const app = await renderApp(buildUploadOptions(MISSING_FILE));
    app.services.videoCapture.setDeniedSources(deniedSources);

    await pressByRole('tab', /^Videos/);

    expect(
      screen.getByRole('button', { name: /^Re-|phone settings/ })
    ).toHaveTextContent(label);
  });
});

it('counts a refused record once, and sends its video after Retry', async () => {
  const app = await openVideos({
    videos: [],
    documents: { stops: [buildAssignedStop()] },
  });
  app.services.server.setFault('denied');
  app.services.videoFiles.addFile(INSPECTION_RECORD.video.local_uri);
  await runInAct(() =>
    app.phone.session.outbox.enqueueRecord(INSPECTION_RECORD)
  );
  await pressByRole('tab', 'Needs attention 1');
  app.services.server.setFault(null);

  await pressByRole('button', /^Retry/);

  expect(screen.getByText('Nothing needs you')).toBeOnTheScreen();
  expect(getStoredVideo(app).state).toBe('uploaded');
});

it('leads to Route when there are no videos', async () => {
  await openVideos({ videos: [] });

  await pressByRole('button', 'Go to Route');

  expect(screen.getByText('No stops today')).toBeOnTheScreen();
});

it('opens from another screen on a Lock Screen tap', async () => {
  const app = await renderApp();
  await app.openScreen('Settings');

  await runInAct(app.services.lockScreen.emitTap);

  expect(await screen.findByText('My Videos')).toBeOnTheScreen();
});

it('opens at launch when a Lock Screen tap started the app', async () => {
  await renderApp({
    beforeLaunch({ lockScreen }) {
      lockScreen.subscribeToTaps = (listener) => listener();
    },
  });

  expect(await screen.findByText('My Videos')).toBeOnTheScreen();
});
