import { screen } from '@testing-library/react-native';

import { SLOW_SEND_DELAY_MS } from '@/components/outbox/OutboxStatusBanner';
import { HOUR_MS } from '@/domain/time/durations';
import { LOAD_TIMEOUT_MS } from '@/hooks/useLoadState';
import { buildAssignedStop } from '@/test/builders';
import {
  ARRIVAL_RECORD,
  INSPECTION_RECORD,
  POINTS_RECORD,
} from '@/test/builders/outboxRecords';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

const BEFORE_MIDNIGHT = '2027-07-11T03:30:00.000Z';

async function renderNextDayOffline(stops) {
  const app = await renderApp({ documents: { stops }, now: BEFORE_MIDNIGHT });
  await app.setConnected(false);
  await app.advanceTime(HOUR_MS);
  await app.restartApp();
  return app;
}

describe('status line', () => {
  it('counts only the actions of the driver while offline', async () => {
    const app = await renderApp({
      documents: { stops: [buildAssignedStop()] },
    });
    await app.setConnected(false);

    for (const record of [ARRIVAL_RECORD, POINTS_RECORD, INSPECTION_RECORD]) {
      await runInAct(() => app.phone.session.outbox.enqueueRecord(record));
    }

    expect(
      screen.getByRole('button', { name: 'No signal. 1 saved on this phone' })
    ).toBeOnTheScreen();
  });

  it('reports a send only after it becomes slow', async () => {
    const app = await renderApp({
      documents: { stops: [buildAssignedStop()] },
    });
    app.services.server.setFault('stalled');
    await runInAct(() =>
      app.phone.session.outbox.enqueueRecord(INSPECTION_RECORD)
    );
    expect(screen.queryByText('Still sending.')).toBeNull();

    await app.advanceTime(SLOW_SEND_DELAY_MS);

    expect(screen.getByText('Still sending.')).toBeOnTheScreen();
  });
});

describe('data from an earlier day', () => {
  it('does not say that there are no stops', async () => {
    await renderNextDayOffline([]);

    expect(screen.getByText('Stops haven’t loaded')).toBeOnTheScreen();
    expect(screen.queryByText('No stops today')).toBeNull();
  });

  it('says that there are no stops once the phone has synced', async () => {
    const app = await renderNextDayOffline([]);

    await app.setConnected(true);

    expect(screen.getByText('No stops today')).toBeOnTheScreen();
  });

  it('shows the stored stops with the date of the last sync', async () => {
    await renderNextDayOffline([buildAssignedStop({ date: '2027-07-11' })]);

    expect(screen.getByText('214 Sandpiper Lane')).toBeOnTheScreen();
    expect(screen.getByText('Last updated Sat, Jul 10.')).toBeOnTheScreen();
  });
});

it('replaces the skeleton with Retry when the first sync times out', async () => {
  const app = await renderApp({
    beforeLaunch: (services) => services.server.setFault('stalled'),
  });
  expect(
    screen.getByRole('progressbar', { name: 'Loading' })
  ).toBeOnTheScreen();

  await app.advanceTime(LOAD_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
