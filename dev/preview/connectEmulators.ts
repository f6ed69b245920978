import { browserLocalPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_ADDRESSES, FIREBASE_OPTIONS } from '@/dev/config/servers';
import { connectFirebase } from '@/lib/firebase/connectFirebase';
import type { ServerConnection } from '@/lib/services/authService';

export function connectEmulators(): ServerConnection {
  // Without signal, Firestore logs every reconnection attempt to the terminal.
  setLogLevel('silent');
  return connectFirebase(
    { options: FIREBASE_OPTIONS, emulators: EMULATOR_ADDRESSES },
    browserLocalPersistence
  );
}
