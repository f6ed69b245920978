import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';

/** About the number of steps from a new draft to its delivery. */
const MAX_STEP_OFFSET = 30;
const MAX_CLOCK_SKEW_MS = 6 * HOUR_MS;

function setNetworkFault({ faults }, fault, isActive) {
  faults.setState({ fault: isActive ? fault : null });
}

/** Each turns a fault on or off. */
const PERSISTENT_FAULTS = {
  lostSignal: ({ services }, isActive) =>
    services.deviceStatus.setState({ isConnected: !isActive }),
  stalledNetwork(phone, isActive) {
    setNetworkFault(phone.requestConditions, 'stalled', isActive);
    setNetworkFault(phone.listenerConditions, 'stalled', isActive);
  },
  stalledListeners: (phone, isActive) =>
    setNetworkFault(phone.listenerConditions, 'stalled', isActive),
  lostResponses: (phone, isActive) =>
    setNetworkFault(phone.requestConditions, 'lost_response', isActive),
  deniedWrites: (phone, isActive) =>
    setNetworkFault(phone.requestConditions, 'denied', isActive),
  failedDiskWrites({ services }, isActive) {
    services.keyValueStorage.faults.failsWrites = isActive;
    services.videoFiles.faults.isDiskFull = isActive;
  },
  lockedScreen({ services }, isActive) {
    services.backgroundExecution.suspendsInBackground = isActive;
    services.deviceStatus.setState({ isForeground: !isActive });
  },
  skewedClock(phone, isActive) {
    const { chooseInteger } = phone.simulation.chooser;
    phone.clockSkewMs = isActive
      ? chooseInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS)
      : 0;
  },
  deactivatedAccount: ({ simulation, userId }, isActive) =>
    simulation.database.runTransaction(async (transaction) =>
      transaction.update('users', userId, { active: !isActive })
    ),
};

const INSTANT_FAULTS = {
  restart: (phone) => phone.restartApp(),
  expiredSignIn: ({ services }) => services.server.auth.signOut(),
  deletedVideoFiles({ services, simulation }) {
    for (const uri of services.videoFiles.listFiles()) {
      services.videoFiles.removeFile(uri);
      simulation.removedFileUris.add(uri);
    }
  },
};

export const FAULT_WEIGHTS = {
  lostSignal: 5,
  stalledNetwork: 1,
  stalledListeners: 2,
  lostResponses: 4,
  deniedWrites: 1,
  failedDiskWrites: 4,
  lockedScreen: 1,
  skewedClock: 2,
  deactivatedAccount: 1,
  restart: 5,
  expiredSignIn: 1,
  deletedVideoFiles: 2,
};

/** Starts the fault called `name` now, or at a step of the app's next work. */
export function injectFault(phone, chooser, name) {
  const stepOffset = chooser.chooseInteger(1, MAX_STEP_OFFSET);
  const durationMs = chooser.chooseBoolean(0.3)
    ? chooser.chooseDelayMs(30 * SECOND_MS)
    : chooser.chooseInteger(SECOND_MS, 3 * HOUR_MS);

  function startFault() {
    phone.simulation.faultCount += 1;
    if (name in INSTANT_FAULTS) {
      phone.logEvent(name);
      return INSTANT_FAULTS[name](phone);
    }
    phone.logEvent(name, { durationMs });
    PERSISTENT_FAULTS[name](phone, true);
    phone.simulation.clock.setTimer(
      () => PERSISTENT_FAULTS[name](phone, false),
      durationMs
    );
  }

  if (chooser.chooseBoolean(0.25)) startFault();
  else phone.runAfterSteps(stepOffset, startFault);
}

export function clearFaults(phone) {
  phone.cancelStepCallbacks();
  for (const setFault of Object.values(PERSISTENT_FAULTS)) {
    setFault(phone, false);
  }
}
