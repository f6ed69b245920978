import { screen } from '@testing-library/react-native';

import { buildAssignedStop } from '@/test/builders';
import { INSPECTION_RECORD } from '@/test/builders/outboxRecords';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

async function renderUnsentCheckIn(fault) {
  const app = await renderApp({ documents: { stops: [buildAssignedStop()] } });
  app.services.server.setFault(fault);
  app.services.videoFiles.addFile(INSPECTION_RECORD.video.local_uri);
  await runInAct(() =>
    app.phone.session.outbox.enqueueRecord(INSPECTION_RECORD)
  );
  return app;
}

async function openRefusedCheckIn() {
  const app = await renderUnsentCheckIn('denied');
  await pressByRole('button', '1 record needs attention');
  return app;
}

it('sends a waiting record on "Send now"', async () => {
  const app = await renderUnsentCheckIn('unreachable');
  await app.openScreen('UnsentRecords');
  expect(screen.getByText('Cart 42 · Check In')).toBeOnTheScreen();
  app.services.server.setFault(null);

  await pressByRole('button', 'Send now');

  expect(screen.getByText('All records sent')).toBeOnTheScreen();
});

it('reports an unreachable server on "Send now"', async () => {
  const app = await renderUnsentCheckIn('unreachable');
  await app.openScreen('UnsentRecords');

  await pressByRole('button', 'Send now');

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
});

it('delivers a refused record on Retry', async () => {
  const app = await openRefusedCheckIn();
  app.services.server.setFault(null);

  await pressByRole('button', 'Retry Cart 42 · Check In');

  expect(app.database.listDocuments('inspections')).toHaveLength(1);
});

it('keeps a refused record when the discard is canceled', async () => {
  const app = await openRefusedCheckIn();

  await pressByRole('button', 'Discard Cart 42 · Check In');
  await pressByRole('button', 'Keep it');

  expect(app.phone.getOutboxEntries()).toMatchObject([{ status: 'refused' }]);
});

it('restores the stop and deletes the video of a discarded Check In', async () => {
  const app = await openRefusedCheckIn();

  await pressByRole('button', 'Discard Cart 42 · Check In');
  await pressByRole('button', 'Discard');

  expect(app.phone.getData().stops['stop-1'].status).toBe('assigned');
  expect(app.services.videoFiles.listFiles()).toEqual([]);
});
