import { screen } from '@testing-library/react-native';

import { buildStop } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { signInBackend } from '@/test/emulators/createEmulatorConnection';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { fireSwipeAction } from '@/test/ui/routeActions';
import { runInAct } from '@/test/ui/runInAct';

it('shows "Already taken" to the second driver, and the stop belongs to the first', async () => {
  const company = await createEmulatorCompany({ stops: [buildStop()] });
  const firstDriver = await signInBackend(company, 'driver-1');
  const app = await renderApp(
    createEmulatorPhoneOptions(company, { userId: 'driver-2' })
  );
  await pressByRole('tab', 'Open 1');
  const card = await screen.findByRole('button', {
    name: /214 Sandpiper Lane/,
  });

  // The stall keeps the stop open on the second phone until its driver takes it.
  await runInAct(async () => {
    app.services.server.setFault('stalled');
    await firstDriver.executeCommand('claimStop', {
      stop_id: company.getId('stop-1'),
    });
    app.services.server.setFault(null);
    fireSwipeAction(card, 'Take');
  });

  expect(await screen.findByText('Already taken')).toBeOnTheScreen();
  expect(await company.getDocument('stops', 'stop-1')).toMatchObject({
    status: 'assigned',
    driver_id: company.getId('driver-1'),
  });
});
