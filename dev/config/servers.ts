export const LOOPBACK_HOST = '127.0.0.1';

/** The `demo-` prefix keeps the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-cartside';

/** The emulator ports repeat `firebase.dev.json`, which the Firebase CLI reads. */
export const PORTS = {
  preview: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  bucket: 9000,
} as const;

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

/** Points firebase-admin and @firebase/rules-unit-testing at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  // Otherwise google-auth-library probes for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
} as const;
