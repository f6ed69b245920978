import { fireEvent, screen } from '@testing-library/react-native';

import { CART_ITEM_LABELS } from '@/dev/browser/inspectionSteps';
import {
  fillInspection,
  getSubmitButton,
  listDrafts,
  pressCheckboxes,
  renderCheckIn,
  submitInspection,
} from '@/test/ui/inspectionActions';
import { pressByRole } from '@/test/ui/pressByRole';
import { updateStop } from '@/test/ui/routeActions';
import { runInAct } from '@/test/ui/runInAct';

jest.mock('@/lib/utils/logError');

describe('a draft', () => {
  it('is not created by opening the screen', async () => {
    const app = await renderCheckIn();

    expect(listDrafts(app)).toEqual([]);
  });

  it('is not left behind by a canceled camera', async () => {
    const app = await renderCheckIn();
    app.services.videoCapture.queueResult('canceled');

    await pressByRole('button', 'Record video');

    expect(listDrafts(app)).toEqual([]);
  });

  it('is removed when its only answer is undone', async () => {
    const app = await renderCheckIn();

    await pressCheckboxes(['Cleaned', 'Cleaned']);

    expect(listDrafts(app)).toEqual([]);
  });

  it('keeps the answers and the recording when the app is ended behind the camera', async () => {
    const app = await renderCheckIn();
    app.services.videoCapture.queueResult('stalled');
    await fillInspection();
    app.services.videoCapture.setPendingVideo();

    await app.restartApp();
    await pressByRole('button', 'Resume Check In');

    expect(screen.getByText('Recorded just now')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeEnabled();
  });

  it('is discarded with its video after a confirmation', async () => {
    const app = await renderCheckIn();
    await fillInspection();

    await pressByRole('button', 'Discard answers');
    await pressByRole('button', 'Discard');

    expect(screen.getByText('Start Check In')).toBeOnTheScreen();
    expect(app.services.videoFiles.listFiles()).toEqual([]);
  });

  it.each([
    ['canceled', { status: 'canceled' }, 'This stop was canceled.'],
    ['reassigned', { driver_id: 'driver-2' }, 'This stop isn’t on your route.'],
    [
      'done by another driver',
      { status: 'done' },
      'This stop is already done.',
    ],
  ])(
    'can be submitted after its stop was %s',
    async (_, fields, expectedNotice) => {
      const app = await renderCheckIn();
      await fillInspection();
      await pressByRole('button', 'Back');
      await updateStop(app, 'stop-1', fields);

      await pressByRole('button', 'Resume Cart 42 · Check In');
      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
      await submitInspection();

      expect(app.database.listDocuments('inspections')).toHaveLength(1);
    }
  );

  it('can be submitted offline after its stop left the synced range', async () => {
    const app = await renderCheckIn();
    await fillInspection();
    await pressByRole('button', 'Back');
    await updateStop(app, 'stop-1', { date: '2027-07-15' });
    await app.setConnected(false);

    await pressByRole('button', 'Resume Cart 42 · Check In');
    await submitInspection();
    await app.setConnected(true);

    expect(await app.database.get('stops', 'stop-1')).toMatchObject({
      status: 'done',
    });
  });

  it("needs its cart confirmed after the office changes the stop's cart", async () => {
    const app = await renderCheckIn();
    await fillInspection();

    await updateStop(app, 'stop-1', { cart_id: 'cart-17' });
    expect(getSubmitButton()).toBeDisabled();
    await pressByRole('button', 'Keep cart 42');

    expect(getSubmitButton()).toBeEnabled();
  });

  it('becomes one outbox entry after a double tap on Submit', async () => {
    const app = await renderCheckIn();
    await fillInspection();
    await app.setConnected(false);
    const submitButton = getSubmitButton();

    await runInAct(() => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
    });

    expect(
      app.phone
        .getOutboxEntries()
        .filter(({ record }) => record.kind === 'inspection')
    ).toHaveLength(1);
  });
});

describe('a storage error', () => {
  it('is shown while the answers stay on the screen', async () => {
    const app = await renderCheckIn();
    app.services.keyValueStorage.faults.failsWrites = true;

    await pressCheckboxes(CART_ITEM_LABELS);

    expect(
      screen.getByText('Your answers aren’t saved yet.')
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });

  it('fails Submit with a message, and a second Submit succeeds', async () => {
    const app = await renderCheckIn();
    await fillInspection();
    app.services.keyValueStorage.faults.failsWrites = true;
    await submitInspection();
    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
    app.services.keyValueStorage.faults.failsWrites = false;

    await submitInspection();

    expect(app.database.listDocuments('inspections')).toHaveLength(1);
  });
});
