import firebaseConfig from '@/firebase.dev.json';

const { emulators } = firebaseConfig;

export const LOOPBACK_HOST = '127.0.0.1';

/** The `demo-` prefix keeps the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-cartside';

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  firestoreWebSocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  logging: emulators.logging.port,
  eventarc: emulators.eventarc.port,
  tasks: emulators.tasks.port,
};

export const PORTS = { ...EMULATOR_PORTS, preview: 8081, bucket: 9000 };

export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

export const DEV_BUCKET = {
  bucket: 'cartside-videos',
  region: 'us-east-1',
  accessKeyId: 'dev-access-key',
  secretAccessKey: 'dev-secret-key',
} as const;

export const DEV_BUCKET_ENDPOINT = `http://${LOOPBACK_HOST}:${PORTS.bucket}`;

/** Options for `initializeApp`. The emulators accept any key and app id. */
export const FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'dev-api-key',
  appId: 'dev-app-id',
} as const;

/** The `emulators` setting of `connectFirebase`. */
export const EMULATOR_ADDRESSES = {
  host: LOOPBACK_HOST,
  authPort: PORTS.auth,
  firestorePort: PORTS.firestore,
  functionsPort: PORTS.functions,
};

/** Points firebase-admin and @firebase/rules-unit-testing at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  // Otherwise google-auth-library probes for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
} as const;
