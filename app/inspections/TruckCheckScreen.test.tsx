import { screen } from '@testing-library/react-native';

import { TRUCK_ITEM_LABELS } from '@/dev/browser/inspectionSteps';
import { buildTruck } from '@/test/builders';
import { enterText } from '@/test/ui/enterText';
import {
  fillInspection,
  getSubmitButton,
  listDrafts,
  submitInspection,
} from '@/test/ui/inspectionActions';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

const TWO_TRUCKS = [
  buildTruck(),
  buildTruck({ id: 'truck-2', name: 'Truck 2' }),
];

async function renderTruckCheck(trucks = [buildTruck()]) {
  const app = await renderApp({ documents: { trucks } });
  await app.openScreen('TruckCheck', { kind: 'truck_morning' });
  return app;
}

describe('Truck Check', () => {
  it("submits the five items and the video for the company's only truck", async () => {
    const app = await renderTruckCheck();
    await fillInspection(TRUCK_ITEM_LABELS);

    await submitInspection();

    expect(app.database.listDocuments('inspections')).toMatchObject([
      {
        kind: 'truck_morning',
        truck_id: 'truck-1',
        stop_id: null,
        checklist: {
          tires: true,
          lights: true,
          fuel: true,
          straps: true,
          ramp: true,
        },
      },
    ]);
    expect(app.database.listDocuments('videos')).toMatchObject([
      { truck_id: 'truck-1', duration_s: 34 },
    ]);
  });

  it('requires a choice between trucks that the driver has not used', async () => {
    await renderTruckCheck(TWO_TRUCKS);

    await fillInspection(TRUCK_ITEM_LABELS);

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.getByText('Choose a truck to finish')).toBeOnTheScreen();
  });

  it('preselects the truck used last', async () => {
    const app = await renderTruckCheck(TWO_TRUCKS);
    await pressByRole('button', 'Choose a truck');
    await pressByRole('radio', 'Truck 2');
    await fillInspection(TRUCK_ITEM_LABELS);
    await submitInspection();

    await app.openScreen('TruckCheck', { kind: 'truck_eod' });

    expect(screen.getByText('Truck 2')).toBeOnTheScreen();
    expect(screen.getByText('Used last time')).toBeOnTheScreen();
  });

  it('accepts a failed item only with a note, and tells the office', async () => {
    const app = await renderTruckCheck();
    await fillInspection(TRUCK_ITEM_LABELS.slice(0, 4));
    expect(getSubmitButton()).toBeDisabled();

    await pressByRole('button', /Report a problem/);
    await enterText('Note', 'Bent hinge');
    await pressByRole('button', 'Done');
    await submitInspection();

    expect(app.database.listDocuments('alerts')).toMatchObject([
      {
        details: {
          kind: 'truck_problem',
          failed_items: ['ramp'],
          note: 'Bent hinge',
        },
      },
    ]);
  });

  it('keeps the answers when the driver switches to end of day', async () => {
    const app = await renderTruckCheck();
    await fillInspection(TRUCK_ITEM_LABELS);

    await pressByRole('tab', 'End of day');

    expect(getSubmitButton()).toBeEnabled();
    expect(listDrafts(app)).toMatchObject([{ kind: 'truck_eod' }]);
  });

  it('keeps the answers when the driver switches while a video is loading', async () => {
    const app = await renderTruckCheck();
    const { videoCapture } = app.services;
    const { openSource } = videoCapture;
    let finishCapture;
    videoCapture.openSource = (source) =>
      new Promise((resolve) => {
        finishCapture = () => resolve(openSource(source));
      });
    await fillInspection(TRUCK_ITEM_LABELS);
    await pressByRole('tab', 'End of day');

    await runInAct(finishCapture);

    expect(getSubmitButton()).toBeEnabled();
  });

  it('says what to do when no truck is in service', async () => {
    await renderTruckCheck([buildTruck({ retired: true })]);

    expect(screen.getByText('No trucks yet')).toBeOnTheScreen();
  });
});
