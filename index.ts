import { createElement } from 'react';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { App } from '@/app/App';
import { systemClock } from '@/domain/time/systemClock';
import { readAppConfig } from '@/lib/config/readAppConfig';
import { DeviceDateTimePicker } from '@/lib/device/DeviceDateTimePicker';
import { DeviceVideoPlayer } from '@/lib/device/DeviceVideoPlayer';
import { createBackgroundExecution } from '@/lib/device/createBackgroundExecution';
import { createBackgroundTask } from '@/lib/device/createBackgroundTask';
import { createDeviceFleetMap } from '@/lib/device/createDeviceFleetMap';
import { createDeviceStatus } from '@/lib/device/createDeviceStatus';
import { createDeviceVideoStore } from '@/lib/device/createDeviceVideoStore';
import { createFileSharing } from '@/lib/device/createFileSharing';
import { createLinkOpener } from '@/lib/device/createLinkOpener';
import { createLocationService } from '@/lib/device/createLocationService';
import { createLockScreen } from '@/lib/device/createLockScreen';
import { createPushService } from '@/lib/device/createPushService';
import { createShiftReminder } from '@/lib/device/createShiftReminder';
import { createVideoCapture } from '@/lib/device/createVideoCapture';
import { createVideoFiles } from '@/lib/device/createVideoFiles';
import { getSampleVideoUri } from '@/lib/device/getSampleVideoUri';
import { setNativeColorScheme } from '@/lib/device/setNativeColorScheme';
import { connectFirebase } from '@/lib/firebase/connectFirebase';
import { createPhonePersistence } from '@/lib/firebase/createPhonePersistence';
import type { AppServices } from '@/lib/services/appServices';
import { createSessionManager } from '@/lib/session/createSessionManager';

import { version } from './package.json';

const config = readAppConfig();

const services: AppServices = {
  appVersion: version,
  server:
    config.firebase &&
    connectFirebase(config.firebase, createPhonePersistence()),
  clock: systemClock,
  createId: randomUUID,
  keyValueStorage: AsyncStorage,
  deviceStatus: createDeviceStatus(),
  backgroundTask: createBackgroundTask(),
  links: createLinkOpener(),
  videoCapture: createVideoCapture(),
  videoFiles: createVideoFiles(),
  getSampleVideoUri,
  createVideoStore: createDeviceVideoStore,
  backgroundExecution: createBackgroundExecution(),
  lockScreen: createLockScreen(),
  location: createLocationService(),
  shiftReminder: createShiftReminder(),
  push: createPushService(),
  fileSharing: createFileSharing(),
  setNativeColorScheme,
  views: {
    DateTimePicker: DeviceDateTimePicker,
    FleetMap: createDeviceFleetMap(config.map),
    VideoPlayer: DeviceVideoPlayer,
  },
};

// This defines the background tasks, so it must run at module scope: the
// operating system can start the app for a task without rendering anything.
const sessionManager = createSessionManager(services);

registerRootComponent(() => createElement(App, { services, sessionManager }));
