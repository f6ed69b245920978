import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_DOCUMENT_DIRECTORY } from '@/test/fakes/createFakeVideoFiles';
import {
  fillInspection,
  listDrafts,
  renderCheckIn,
  submitInspection,
} from '@/test/ui/inspectionActions';
import { pressByRole } from '@/test/ui/pressByRole';

jest.mock('@/lib/utils/logError');

function renderWithDeniedSources(sources) {
  return renderCheckIn({
    beforeLaunch: ({ videoCapture }) => videoCapture.setDeniedSources(sources),
  });
}

async function retakeVideo(app, result) {
  app.services.videoCapture.queueResult(result);
  await pressByRole('button', 'Retake');
  await pressByRole('button', 'Record video');
}

describe('limits', () => {
  it.each([
    [
      { durationMs: 7000 },
      'It’s 0:07, and it needs to be at least 10 seconds.',
    ],
    [{ durationMs: 222_000 }, 'It’s 3:42, and the limit is 3 minutes.'],
    [{ bytes: 500_000_001 }, 'It’s 501 MB, and the limit is 500 MB.'],
  ])('rejects a pick with %j', async (fields, expectedMessage) => {
    const app = await renderCheckIn();
    app.services.videoCapture.queueResult(fields);

    await pressByRole('button', 'Choose video');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Retake')).toBeNull();
  });
});

describe('permissions', () => {
  it.each([
    ['camera', 'Choose video', 'Record video'],
    ['library', 'Record video', 'Choose video'],
  ])(
    'with the %s denied, offers only "%s"',
    async (source, offeredLabel, hiddenLabel) => {
      await renderWithDeniedSources([source]);

      expect(screen.getByText(offeredLabel)).toBeOnTheScreen();
      expect(screen.queryByText(hiddenLabel)).toBeNull();
    }
  );

  it("with both denied, offers the phone's settings", async () => {
    const app = await renderWithDeniedSources(['camera', 'library']);

    await pressByRole('button', 'Open phone settings');

    expect(app.services.links.openPhoneSettings).toHaveBeenCalled();
    expect(screen.queryByText(/^(Record|Choose) video$/)).toBeNull();
  });

  it('offers recording again when the driver returns from the settings', async () => {
    const app = await renderWithDeniedSources(['camera']);
    await app.setForeground(false);
    app.services.videoCapture.setDeniedSources([]);

    await app.setForeground(true);

    expect(screen.getByText('Record video')).toBeOnTheScreen();
  });
});

describe('an attached video', () => {
  let app;

  beforeEach(async () => {
    app = await renderCheckIn();
    await fillInspection();
  });

  it('plays from its thumbnail', async () => {
    await pressByRole('button', 'Play video');

    const [localUri] = app.services.videoFiles.listFiles();
    expect(screen.getByTestId('video-player')).toHaveProp(
      'uri',
      `${FAKE_DOCUMENT_DIRECTORY}${localUri}`
    );
  });

  it('shows a message when playback fails', async () => {
    await pressByRole('button', 'Play video');

    fireEvent(screen.getByTestId('video-player'), 'error');

    expect(screen.getByText(/This video won’t play/)).toBeOnTheScreen();
  });

  it('is replaced and deleted by a retake', async () => {
    await retakeVideo(app, { durationMs: 61_000 });

    expect(screen.getByText(/^1:01 · /)).toBeOnTheScreen();
    expect(app.services.videoFiles.listFiles()).toEqual([
      listDrafts(app)[0].video.local_uri,
    ]);
  });

  it('is kept when a retake is rejected', async () => {
    await retakeVideo(app, { durationMs: 3000 });

    expect(screen.getByText('That video is too short.')).toBeOnTheScreen();
    expect(screen.getByText(/^0:34 · /)).toBeOnTheScreen();
  });

  it('must be recorded again when its file is missing at Submit', async () => {
    app.services.videoFiles.removeFile(listDrafts(app)[0].video.local_uri);

    await submitInspection();

    expect(
      screen.getByText('The video is no longer on this phone.')
    ).toBeOnTheScreen();
    expect(screen.getByText('Record video')).toBeOnTheScreen();
    expect(app.database.listDocuments('inspections')).toEqual([]);
  });
});

it('attaches the same recording after a full disk has free space again', async () => {
  const { services } = await renderCheckIn();
  services.videoFiles.faults.isDiskFull = true;
  await pressByRole('button', 'Record video');
  expect(screen.getByText('This phone is out of space.')).toBeOnTheScreen();
  services.videoFiles.faults.isDiskFull = false;

  await pressByRole('button', 'Record video');

  expect(screen.getByText('Recorded just now')).toBeOnTheScreen();
  expect(services.videoCapture.openedSources).toEqual(['camera']);
});
