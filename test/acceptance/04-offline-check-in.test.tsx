import { screen } from '@testing-library/react-native';

import { buildAssignedStop, buildPickupStop } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { waitForValue } from '@/test/emulators/waitForValue';
import {
  fillInspection,
  renderCheckIn,
  submitInspection,
} from '@/test/ui/inspectionActions';
import { runInAct } from '@/test/ui/runInAct';

let company;
let app;

function listUnsentInspections() {
  return app.phone
    .getOutboxEntries()
    .filter(
      ({ record, status }) =>
        record.kind === 'inspection' && status !== 'delivered'
    );
}

async function waitForDelivery() {
  await runInAct(async () => {
    await waitForValue(
      listUnsentInspections,
      (entries) => entries.length === 0
    );
    await company.waitForDocument(
      'stops',
      'stop-1',
      (stop) => stop.status === 'done'
    );
  });
}

beforeEach(async () => {
  company = await createEmulatorCompany({
    stops: [buildAssignedStop(), buildPickupStop()],
  });
  app = await renderCheckIn(createEmulatorPhoneOptions(company));
  await runInAct(() => waitForValue(() => app.phone.getData().syncedDate));
});

it('shows a Check In made in airplane mode as done, and sends it once on reconnect', async () => {
  await app.setConnected(false);
  await fillInspection();
  await submitInspection();
  expect(await screen.findByText(/1 of 1 done/)).toBeOnTheScreen();
  expect(await company.listDocuments('inspections')).toEqual([]);

  await app.setConnected(true);
  await waitForDelivery();

  expect(await company.listDocuments('inspections')).toHaveLength(1);
});

it('stores one inspection when the app restarts before sending', async () => {
  await app.setConnected(false);
  await fillInspection();
  await submitInspection();
  await app.restartApp();
  expect(await screen.findByText(/1 of 1 done/)).toBeOnTheScreen();

  await app.setConnected(true);
  await waitForDelivery();

  expect(await company.listDocuments('inspections')).toHaveLength(1);
});

it('stores one inspection when the response is lost and the phone resends', async () => {
  await fillInspection();
  app.services.server.setFault('lost_response');
  await submitInspection();
  await runInAct(() =>
    company.waitForDocument('stops', 'stop-1', (stop) => stop.status === 'done')
  );
  expect(listUnsentInspections()).toHaveLength(1);

  app.services.server.setFault(null);
  await runInAct(() => app.phone.session.outbox.sendPending());
  await waitForDelivery();

  expect(await company.listDocuments('inspections')).toHaveLength(1);
});
