import { browserLocalPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { FIREBASE_OPTIONS, LOOPBACK_HOST, PORTS } from '@/dev/config/servers';
import { connectFirebase } from '@/lib/firebase/connectFirebase';
import type { ServerConnection } from '@/lib/services/authService';

export function connectEmulators(): ServerConnection {
  // Without signal, Firestore logs every reconnection attempt to the terminal.
  setLogLevel('silent');
  const emulators = {
    host: LOOPBACK_HOST,
    authPort: PORTS.auth,
    firestorePort: PORTS.firestore,
    functionsPort: PORTS.functions,
  };
  return connectFirebase(
    { options: FIREBASE_OPTIONS, emulators },
    browserLocalPersistence
  );
}
