import { createStore } from 'zustand/vanilla';

import { createMemoryConnection } from '@/dev/standIns/createMemoryConnection';
import { createStandInPushService } from '@/dev/standIns/createStandInPushService';
import { SAMPLE_VIDEO_URI } from '@/test/harness/createTestServer';

import { createFakeVideoStore } from './FakeVideoStore';
import { createFakeBackgroundExecution } from './createFakeBackgroundExecution';
import { createFakeFileSharing } from './createFakeFileSharing';
import { createFakeLinkOpener } from './createFakeLinkOpener';
import { createFakeLocationService } from './createFakeLocationService';
import { createFakeLockScreen } from './createFakeLockScreen';
import { createFakeShiftReminder } from './createFakeShiftReminder';
import { createFakeStorage } from './createFakeStorage';
import { createFakeVideoCapture } from './createFakeVideoCapture';
import { createFakeVideoFiles } from './createFakeVideoFiles';

function createFakeBackgroundTask() {
  let taskHandler;
  return {
    setHandler(handler) {
      taskHandler = handler;
    },
    runTask: () => taskHandler(),
  };
}

/** One phone's services, connected to the in-memory `server`. It has no views. */
export function createFakeServices(server, overrides = {}) {
  const deviceStatus =
    overrides.deviceStatus ??
    createStore(() => ({ isConnected: true, isForeground: true }));
  const videoFiles = overrides.videoFiles ?? createFakeVideoFiles();
  const videoStore = createFakeVideoStore({ ...server, videoFiles });

  return {
    appVersion: '1.0.0',
    server: createMemoryConnection(server, deviceStatus),
    clock: server.clock,
    createId: server.createId,
    keyValueStorage: createFakeStorage(),
    deviceStatus,
    backgroundTask: createFakeBackgroundTask(),
    links: createFakeLinkOpener(),
    videoCapture: createFakeVideoCapture(videoFiles),
    videoFiles,
    getSampleVideoUri: async () => SAMPLE_VIDEO_URI,
    videoStore,
    createVideoStore: videoStore.connectBackend,
    backgroundExecution: createFakeBackgroundExecution(),
    lockScreen: createFakeLockScreen(),
    location: createFakeLocationService(),
    shiftReminder: createFakeShiftReminder(),
    push: createStandInPushService(),
    fileSharing: createFakeFileSharing(),
    setNativeColorScheme: () => {},
    ...overrides,
  };
}
