import './nativeModules';

/** Returns the real `lib/device` services that an upload uses, over mocked native modules. */
export function createDeviceServices() {
  // A static import would load these modules before the mocks are registered.
  const {
    createBackgroundExecution,
  } = require('@/lib/device/createBackgroundExecution');
  const { createDeviceStatus } = require('@/lib/device/createDeviceStatus');
  const {
    createDeviceVideoStore,
  } = require('@/lib/device/createDeviceVideoStore');
  const { createLockScreen } = require('@/lib/device/createLockScreen');
  const { createVideoFiles } = require('@/lib/device/createVideoFiles');

  return {
    backgroundExecution: createBackgroundExecution(),
    createVideoStore: createDeviceVideoStore,
    deviceStatus: createDeviceStatus(),
    lockScreen: createLockScreen(),
    videoFiles: createVideoFiles(),
  };
}
