import type { ComponentType } from 'react';

import type { SchemeName } from '@/constants/theme';
import type { Clock } from '@/domain/services/clock';

import type { ServerConnection } from './authService';
import type { Backend } from './backend';
import type { BackgroundExecution } from './backgroundExecution';
import type { BackgroundTask } from './backgroundTask';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceStatusStore } from './deviceStatus';
import type { FileSharing } from './fileSharing';
import type { FleetMapProps } from './fleetMap';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkOpener } from './linkOpener';
import type { LocationService } from './locationService';
import type { LockScreen } from './lockScreen';
import type { PushService } from './pushService';
import type { ShiftReminder } from './shiftReminder';
import type { VideoCapture } from './videoCapture';
import type { VideoFiles } from './videoFiles';
import type { VideoPlayerProps } from './videoPlayer';
import type { VideoStore } from './videoStore';

interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the map keys are not configured. */
  FleetMap: ComponentType<FleetMapProps> | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

/** Everything outside JavaScript that the app uses. An entry point creates it. */
export interface AppServices {
  appVersion: string;
  /** Null when Firebase is not configured. */
  server: ServerConnection | null;
  clock: Clock;
  createId: () => string;
  keyValueStorage: KeyValueStorage;
  deviceStatus: DeviceStatusStore;
  backgroundTask: BackgroundTask;
  links: LinkOpener;
  videoCapture: VideoCapture;
  videoFiles: VideoFiles;
  /** Resolves the bundled clip that the demo plays for its sample videos. */
  getSampleVideoUri: () => Promise<string>;
  createVideoStore: (backend: Backend) => VideoStore;
  backgroundExecution: BackgroundExecution;
  lockScreen: LockScreen;
  location: LocationService;
  shiftReminder: ShiftReminder;
  push: PushService;
  fileSharing: FileSharing;
  /** Themes what the system draws in the app, such as date pickers. */
  setNativeColorScheme: (choice: SchemeName | 'system') => void;
  views: NativeViews;
}
