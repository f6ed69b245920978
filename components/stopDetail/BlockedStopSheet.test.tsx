import { screen } from '@testing-library/react-native';

import { MAX_NOTE_LENGTH } from '@/domain/validation/limits';
import { buildAssignedStop } from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';

async function openSheet() {
  const app = await renderApp({ documents: { stops: [buildAssignedStop()] } });
  await app.openScreen('StopDetail', { stopId: 'stop-1' });
  await pressByRole('button', 'Can’t complete');
  return app;
}

function enterNote(note) {
  return enterText(/^Note for the office/, note);
}

async function submitReport(reason, note) {
  await pressByRole('radio', reason);
  await enterNote(note);
  await pressByRole('button', 'Tell the office');
}

it('shows a report made offline at once, and alerts the office after reconnecting', async () => {
  const app = await openSheet();
  await app.setConnected(false);

  await submitReport('Can’t get in', ' Gate is chained ');
  expect(screen.getByText('Can’t complete. Can’t get in')).toBeOnTheScreen();
  await app.setConnected(true);

  expect(app.database.listDocuments('alerts')).toMatchObject([
    { details: { reason: 'no_access', note: 'Gate is chained' } },
  ]);
});

it('requires a reason', async () => {
  await openSheet();

  await pressByRole('button', 'Tell the office');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

it.each([
  ['Say what happened.', ' '],
  [
    'Keep the note to 2,000 characters or fewer.',
    'x'.repeat(MAX_NOTE_LENGTH + 1),
  ],
])('rejects a note with "%s"', async (message, note) => {
  const app = await openSheet();

  await submitReport('Something else', note);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(app.database.listDocuments('stop_events')).toEqual([]);
});

it('asks before closing with a typed note', async () => {
  await openSheet();
  await enterNote('Gate is chained');

  await pressByRole('button', 'Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the note when the storage write fails', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await openSheet();
  app.services.keyValueStorage.faults.failsWrites = true;

  await submitReport('Wrong address', 'No number 214');

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('No number 214')).toBeOnTheScreen();
});
