import { createStore } from 'zustand/vanilla';

import type {
  FixHandler,
  LocationService,
} from '@/lib/services/locationService';
import { logError } from '@/lib/utils/logError';

import { standInPermissions } from './deviceControls';

interface StandInLocationState {
  isRunning: boolean;
  fixHandler: FixHandler | null;
}

/** The simulated truck sends its fixes to `fixHandler` while `isRunning`. */
export const standInLocation = createStore<StandInLocationState>(() => ({
  isRunning: false,
  fixHandler: null,
}));

export function createStandInLocationService(): LocationService {
  return {
    setFixHandler(fixHandler) {
      standInLocation.setState({ fixHandler });
      // A phone reports a permission change as a location error.
      standInPermissions.subscribe((permissions, previousPermissions) => {
        if (permissions.location !== previousPermissions.location) {
          fixHandler([]).catch(logError);
        }
      });
    },
    getPermission: async () => standInPermissions.getState().location,
    async requestPermission() {
      if (standInPermissions.getState().location === 'undetermined') {
        standInPermissions.setState({ location: 'granted' });
      }
    },
    startUpdates: async () => standInLocation.setState({ isRunning: true }),
    stopUpdates: async () => standInLocation.setState({ isRunning: false }),
  };
}
