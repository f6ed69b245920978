import { createStore } from 'zustand/vanilla';

import { TEST_PASSWORD } from '@/dev/logins';
import { createSessionManager } from '@/lib/session/createSessionManager';
import { buildUser } from '@/test/builders';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { createAppProcess } from './createAppProcess';
import { createProcessServices } from './createProcessServices';

function createNetworkConditions({ deviceStatus }) {
  return { deviceStatus, faults: createStore(() => ({ fault: null })) };
}

/** Like `createTestPhone`, but a fault can start between any two steps of the app. */
export async function createSimulatedPhone(simulation, userId, name) {
  const clock = {
    ...simulation.clock,
    getNow: () =>
      new Date(simulation.clock.getNow().getTime() + phone.clockSkewMs),
  };
  const services = createFakeServices(simulation.server, { clock });
  await services.server.restoreSignIn(services.keyValueStorage, userId);
  const callbacksByStep = new Map();
  let stepCount = 0;
  let appProcess;

  function countStep() {
    stepCount += 1;
    callbacksByStep.get(stepCount)?.();
  }

  const phone = {
    name,
    userId,
    simulation,
    /** The fakes, which outlive a restart. */
    services,
    requestConditions: createNetworkConditions(services),
    listenerConditions: createNetworkConditions(services),
    sessionManager: null,
    clockSkewMs: 0,
    /** The driver is waiting for an action to finish. */
    isBusy: false,
    /** The inspections that the app reported as submitted. */
    submissions: [],
    /** Undefined while launching or signed out. */
    get session() {
      return phone.sessionManager.store.getState().session;
    },
    getData: () => phone.session.data.getState(),
    listDocuments: (collection) => Object.values(phone.getData()[collection]),
    getOutboxEntries: () => phone.session.outbox.store.getState().entries,
    getUploadItems: () => phone.session.uploads.store.getState().items,
    logEvent: (...values) => simulation.logEvent(name, ...values),
    signIn: () =>
      phone.sessionManager.signIn(
        buildUser({ id: userId }).email,
        TEST_PASSWORD
      ),
    runAfterSteps: (count, callback) =>
      callbacksByStep.set(stepCount + count, callback),
    cancelStepCallbacks: () => callbacksByStep.clear(),
    /** Ends the process without warning, and launches with the same storage and files. */
    restartApp() {
      appProcess?.exitProcess();
      appProcess = createAppProcess(clock, countStep);
      phone.isBusy = false;
      phone.sessionManager = createSessionManager(
        createProcessServices(phone, appProcess)
      );
    },
  };
  phone.restartApp();
  return phone;
}
