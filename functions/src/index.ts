import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineJsonSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createServerServices } from './createServerServices';
import { parseServerConfig } from './parseServerConfig';

const MAX_INSTANCE_COUNT = 5;

// A deploy requires every declared secret to exist. With one JSON secret, each
// service stays optional.
const secrets = defineJsonSecret<Record<string, unknown>>('SERVER_SECRETS');

setGlobalOptions({
  region: defineString('FUNCTIONS_REGION', { default: 'us-central1' }),
  maxInstances: MAX_INSTANCE_COUNT,
  secrets: [secrets],
});

const app = initializeApp();

export const { executeCommand, triggers, jobs } = createFunctions(() =>
  createServerServices(
    app,
    parseServerConfig({ ...process.env, ...secrets.value() })
  )
);
