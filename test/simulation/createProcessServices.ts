import {
  addNetworkFaults,
  sendWithFaults,
} from '@/dev/standIns/addNetworkFaults';
import { createMemoryBackend } from '@/lib/demo/createMemoryBackend';
import { createMultipartVideoStore } from '@/lib/uploads/createMultipartVideoStore';

import { addUpdateRules } from './addUpdateRules';
import { wrapMethods } from './wrapMethods';

/** Constant, because AsyncStorage runs its operations in call order. */
const DEVICE_LATENCY_MS = 1;
const MAX_NETWORK_LATENCY_MS = 500;

function createBackend(phone, appProcess, wrapRequest) {
  const { server, mutations } = phone.simulation;
  const serverBackend = addUpdateRules(
    createMemoryBackend(server, phone.userId),
    server.database,
    phone.userId
  );
  const backend =
    mutations.mutateBackend?.(serverBackend, server) ?? serverBackend;
  // Listeners have their own connection, which can lag while requests succeed.
  const listeners = addNetworkFaults(backend, phone.listenerConditions);
  return {
    ...wrapMethods(
      addNetworkFaults(backend, phone.requestConditions),
      wrapRequest
    ),
    subscribeToQuery: appProcess.wrapSubscribe(listeners.subscribeToQuery),
    subscribeToDocument: appProcess.wrapSubscribe(
      listeners.subscribeToDocument
    ),
  };
}

function createFileTransfer(phone, wrapRequest) {
  const { objectStorage } = phone.simulation.server;

  async function sendPart({ localUri, part }) {
    if (!phone.services.videoFiles.readFile(localUri)) {
      return { error: 'missing-file' };
    }
    return sendWithFaults(phone.requestConditions, () =>
      objectStorage.putPart(part.url, part.bytes)
    ).then(
      (status) => ({ status }),
      () => ({ error: 'network' })
    );
  }

  return {
    sendPart: wrapRequest(sendPart),
    deleteTemporaryFiles: async () => {},
  };
}

/** Returns the services of `phone` as `appProcess` reaches them. */
export function createProcessServices(phone, appProcess) {
  const { services, simulation } = phone;
  const { clock, wrapCall, wrapSubscribe } = appProcess;

  function wrapRequest(sendRequest) {
    return wrapCall(sendRequest, () =>
      simulation.chooser.chooseDelayMs(MAX_NETWORK_LATENCY_MS)
    );
  }

  function wrapDeviceService(service) {
    return wrapMethods(service, (method) =>
      wrapCall(method, () => DEVICE_LATENCY_MS)
    );
  }

  const fileTransfer = createFileTransfer(phone, wrapRequest);
  return {
    ...services,
    clock,
    keyValueStorage: wrapDeviceService(services.keyValueStorage),
    videoFiles: wrapDeviceService(services.videoFiles),
    videoCapture: wrapDeviceService(services.videoCapture),
    deviceStatus: {
      ...services.deviceStatus,
      subscribe: wrapSubscribe(services.deviceStatus.subscribe),
    },
    server: {
      auth: {
        ...services.server.auth,
        subscribeToUserId: wrapSubscribe(
          services.server.auth.subscribeToUserId
        ),
      },
      createBackend: () => createBackend(phone, appProcess, wrapRequest),
    },
    createVideoStore: (backend) =>
      createMultipartVideoStore({ backend, clock, fileTransfer }),
  };
}
