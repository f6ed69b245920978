import { fireEvent, screen } from '@testing-library/react-native';

import { PLAYBACK_URL_LIFETIME_S } from '@/domain/commands/getPlaybackUrl';
import { NOW, buildVideo } from '@/test/builders';
import { buildDeliveredRental } from '@/test/builders/rentals';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderScreen } from '@/test/ui/renderScreen';
import { runInAct } from '@/test/ui/runInAct';

function renderInspection(videoFields, options) {
  return renderScreen(
    'InspectionDetail',
    { inspectionId: 'inspection-1' },
    { documents: buildDeliveredRental(videoFields), ...options }
  );
}

async function firePlayerEvent(...event) {
  const player = await screen.findByTestId('video-player');
  await runInAct(() => fireEvent(player, ...event));
}

describe('InspectionDetail', () => {
  it('shows a spinner until the player is ready', async () => {
    await renderInspection();
    expect(await screen.findByLabelText('Loading the video')).toBeOnTheScreen();

    await firePlayerEvent('ready');

    expect(screen.queryByLabelText('Loading the video')).toBeNull();
  });

  it('resumes at the same position after the URL expires', async () => {
    const app = await renderInspection();
    await firePlayerEvent('ready');
    await firePlayerEvent('seek', 21);
    await app.advanceTime(PLAYBACK_URL_LIFETIME_S * 1000);

    await firePlayerEvent('error');
    await firePlayerEvent('ready');

    expect(screen.getByTestId('video-player')).toHaveProp('positionS', 21);
  });

  it('offers Retry when an unexpired URL fails', async () => {
    await renderInspection();
    await firePlayerEvent('error');

    await pressByRole('button', 'Retry');

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });

  it('reloads when signal returns', async () => {
    const app = await renderInspection();
    await firePlayerEvent('ready');
    await app.setConnected(false);
    await firePlayerEvent('error');
    expect(screen.getByText('No signal')).toBeOnTheScreen();

    await app.setConnected(true);

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });

  it('starts a pending video once it is uploaded', async () => {
    const { database } = await renderInspection({ state: 'queued' });
    await screen.findByText('Video pending');

    await runInAct(() =>
      database.runTransaction(async (transaction) =>
        transaction.update('videos', 'video-1', { state: 'uploaded' })
      )
    );

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });

  it('plays the file on the phone while the driver’s own video is pending', async () => {
    await renderInspection(
      { state: 'queued', user_id: 'driver-1' },
      {
        userId: 'driver-1',
        beforeLaunch(services) {
          services.videoFiles.addFile(buildVideo().local_uri);
          services.videoStore.setFailure('network');
        },
      }
    );

    expect(await screen.findByTestId('video-player')).toHaveProp(
      'uri',
      expect.stringContaining('file-1.mp4')
    );
  });

  it('shows the source and capture time of a video added later', async () => {
    await renderInspection({ source: 'library', captured_at: NOW });

    expect(
      await screen.findByText('Chosen from the photo library')
    ).toBeOnTheScreen();
    expect(screen.getByText('Jul 10, 9:41 AM · 0:34')).toBeOnTheScreen();
    expect(screen.getByText(/added after the check/)).toBeOnTheScreen();
  });
});

describe('links from a stop', () => {
  const rental = buildDeliveredRental();
  const [dropoff, pickup] = rental.stops;
  const closedDropoff = {
    ...dropoff,
    inspection_id: null,
    close_reason: 'Kim called',
  };
  const donePickup = {
    ...pickup,
    id: 'pickup-0',
    status: 'done',
    completed_at: NOW,
  };

  function renderStop(stopId, stops) {
    return renderScreen(
      'StopDetail',
      { stopId },
      { userId: 'driver-1', documents: { ...rental, stops } }
    );
  }

  it.each([
    ['a pickup', [dropoff, pickup]],
    ['a reopened pickup', [dropoff, donePickup, pickup]],
    ['a pickup whose drop-off was closed first', [closedDropoff, pickup]],
  ])('opens the drop-off video from %s', async (_, stops) => {
    await renderStop('pickup-1', stops);

    await pressByRole('button', /Watch the drop-off video/);

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });

  it('offers a Check In that arrived after the office closed its stop', async () => {
    await renderStop('stop-1', [closedDropoff, pickup]);

    expect(
      screen.getByRole('button', { name: /Check In · Cart 42/ })
    ).toBeOnTheScreen();
    expect(screen.queryByText(/No video/)).toBeNull();
  });
});
