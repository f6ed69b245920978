import { randomUUID } from 'expo-crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { systemClock } from '@/domain/time/systemClock';
import { getSampleVideoUri } from '@/lib/device/getSampleVideoUri';
import type { AppServices } from '@/lib/services/appServices';
import { version } from '@/package.json';

import { StandInDateTimePicker } from './StandInDateTimePicker';
import { StandInFleetMap } from './StandInFleetMap';
import { StandInVideoPlayer } from './StandInVideoPlayer';
import { createStandInBackgroundExecution } from './createStandInBackgroundExecution';
import { createStandInFileSharing } from './createStandInFileSharing';
import { createStandInLinkOpener } from './createStandInLinkOpener';
import { createStandInLocationService } from './createStandInLocationService';
import { createStandInLockScreen } from './createStandInLockScreen';
import { createStandInPushService } from './createStandInPushService';
import { createStandInShiftReminder } from './createStandInShiftReminder';
import { createStandInVideoCapture } from './createStandInVideoCapture';
import { createStandInVideoFiles } from './createStandInVideoFiles';
import { createStandInVideoStore } from './createStandInVideoStore';
import { standInDeviceStatus } from './deviceControls';

/** Returns the services for a browser, which lacks the phone's native modules. */
export function createStandInServices(): Omit<AppServices, 'server'> {
  return {
    appVersion: version,
    clock: systemClock,
    createId: randomUUID,
    keyValueStorage: AsyncStorage,
    deviceStatus: standInDeviceStatus,
    // A closed page runs no background work.
    backgroundTask: { setHandler: () => {} },
    links: createStandInLinkOpener(),
    videoCapture: createStandInVideoCapture(),
    videoFiles: createStandInVideoFiles(),
    getSampleVideoUri,
    createVideoStore: createStandInVideoStore,
    backgroundExecution: createStandInBackgroundExecution(),
    lockScreen: createStandInLockScreen(),
    location: createStandInLocationService(),
    shiftReminder: createStandInShiftReminder(),
    push: createStandInPushService(),
    fileSharing: createStandInFileSharing(),
    // The preview shows no system dialogs.
    setNativeColorScheme: () => {},
    views: {
      DateTimePicker: StandInDateTimePicker,
      FleetMap: StandInFleetMap,
      VideoPlayer: StandInVideoPlayer,
    },
  };
}
