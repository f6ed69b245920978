import { navigationRef } from '@/app/navigation/navigationRef';
import {
  STAND_IN_PUSH_TOKEN,
  createStandInPushService,
} from '@/dev/standIns/createStandInPushService';
import { createStandInServices } from '@/dev/standIns/createStandInServices';
import {
  standInDeviceStatus,
  standInPermissions,
} from '@/dev/standIns/deviceControls';
import { createSessionManager } from '@/lib/session/createSessionManager';

import { adoptSampleShift } from './adoptSampleShift';
import { applyScenario } from './applyScenario';
import { connectEmulators } from './connectEmulators';
import { installSignalSwitch } from './installSignalSwitch';
import { panelSections } from './panelSections';
import { persistAcrossReloads } from './persistAcrossReloads';
import type { PreviewControls } from './types';

/** Starts the app on the emulators, or on the scenario that Playwright set. */
export async function launchPreview(): Promise<PreviewControls> {
  persistAcrossReloads('deviceStatus', standInDeviceStatus);
  persistAcrossReloads('permissions', standInPermissions);
  installSignalSwitch(standInDeviceStatus);

  const standIns = createStandInServices();
  const { services, scenario } = window.cartsideScenario
    ? await applyScenario(window.cartsideScenario, standIns)
    : {
        services: {
          ...standIns,
          push: createStandInPushService(STAND_IN_PUSH_TOKEN),
          server: connectEmulators(),
        },
        scenario: null,
      };
  const controls = {
    services,
    scenario,
    navigationRef,
    deviceStatus: standInDeviceStatus,
    permissions: standInPermissions,
  };
  window.cartside = Object.assign(
    controls,
    ...panelSections.map((section) => section.controls)
  );
  await window.cartsideBeforeLaunch?.(window.cartside);
  window.cartside.sessionManager = createSessionManager(services);
  adoptSampleShift(window.cartside.sessionManager);
  return window.cartside;
}
