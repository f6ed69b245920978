import { screen, within } from '@testing-library/react-native';

import { buildAssignedStop } from '@/test/builders';
import { INSPECTION_RECORD } from '@/test/builders/outboxRecords';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

it('lists a video whose file was deleted under Needs attention, with Re-pick and Re-record', async () => {
  const app = await renderApp({ documents: { stops: [buildAssignedStop()] } });
  const { videoFiles, videoStore } = app.services;
  await app.setConnected(false);
  videoFiles.addFile(INSPECTION_RECORD.video.local_uri);
  await runInAct(() =>
    app.phone.session.outbox.enqueueRecord(INSPECTION_RECORD)
  );

  videoFiles.removeFile(INSPECTION_RECORD.video.local_uri);
  await app.setConnected(true);
  await pressByRole('tab', /^Videos/);
  await pressByRole('tab', 'Needs attention 1');

  const card = within(screen.getByTestId('upload-video-1'));
  expect(videoStore.attempts).toHaveLength(1);
  expect(card.getByText('Cart 42 · Check In')).toBeOnTheScreen();
  expect(
    card.getByText('The video is no longer on this phone.')
  ).toBeOnTheScreen();
  expect(card.getByRole('button', { name: 'Re-pick file' })).toBeEnabled();
  expect(card.getByRole('button', { name: 'Re-record' })).toBeEnabled();
});
