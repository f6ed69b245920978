import { createMemoryConnection } from '@/dev/standIns/createMemoryConnection';
import { standInPermissions } from '@/dev/standIns/deviceControls';
import { createDemoServer } from '@/lib/demo/createDemoServer';
import type { AppServices } from '@/lib/services/appServices';
import { createVersionedStorage } from '@/lib/storage/createVersionedStorage';

import { setPageTime } from './setPageTime';
import type { PreviewControls, Scenario } from './types';

/** Puts the stand-ins in the state of `scenario`, and starts its server. */
export async function applyScenario(
  scenario: Scenario,
  standIns: Omit<AppServices, 'server'>
): Promise<Pick<PreviewControls, 'services' | 'scenario'>> {
  setPageTime(scenario.now);
  const { deviceStatus, keyValueStorage } = standIns;
  const server = createDemoServer(standIns, scenario.documents);
  const connection = createMemoryConnection(server, deviceStatus);

  deviceStatus.setState({ isConnected: scenario.isConnected });
  standInPermissions.setState(scenario.permissions);
  connection.setFault(scenario.fault);
  if (scenario.userId) {
    await connection.restoreSignIn(keyValueStorage, scenario.userId);
  }
  for (const [namespace, values] of Object.entries(scenario.storedValues)) {
    const storage = createVersionedStorage(keyValueStorage, namespace);
    for (const [key, value] of Object.entries(values)) {
      await storage.writeValue(key, value);
    }
  }

  const { createVideoStore } = server;
  return {
    services: { ...standIns, server: connection, createVideoStore },
    scenario: { server, connection },
  };
}
