import { inspect } from 'node:util';

import { DEV_BUCKET } from '@/dev/config/servers';
import { generateSigningKey } from '@/test/utils/generateSigningKey';

import { parseServerConfig } from './parseServerConfig';

const SETTINGS = {
  STORAGE_ENDPOINT: 'https://storage.example.com',
  STORAGE_BUCKET: DEV_BUCKET.bucket,
  STORAGE_REGION: DEV_BUCKET.region,
  STORAGE_ACCESS_KEY_ID: DEV_BUCKET.accessKeyId,
  STORAGE_SECRET_ACCESS_KEY: DEV_BUCKET.secretAccessKey,
  GEOCODER_URL: ' https://geocoder.example.com/search ',
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_BUNDLE_ID: 'com.example.cartside',
  APNS_PRIVATE_KEY: generateSigningKey().trim(),
};

it('disables a service whose settings are missing or empty', () => {
  expect(parseServerConfig({ STORAGE_BUCKET: '', APNS_SANDBOX: '' })).toEqual({
    storage: null,
    geocoderUrl: null,
    apns: null,
  });
});

it('returns the options of each configured service', () => {
  expect(parseServerConfig(SETTINGS)).toEqual({
    storage: { ...DEV_BUCKET, endpoint: 'https://storage.example.com' },
    geocoderUrl: 'https://geocoder.example.com/search',
    apns: {
      token: {
        key: SETTINGS.APNS_PRIVATE_KEY,
        keyId: 'KEY1234567',
        teamId: 'TEAM123456',
      },
      bundleId: 'com.example.cartside',
      production: true,
    },
  });
});

it('selects the APNs sandbox', () => {
  expect(
    parseServerConfig({ ...SETTINGS, APNS_SANDBOX: 'true' }).apns.production
  ).toBe(false);
});

it.each([
  ['STORAGE_SECRET_ACCESS_KEY', ''],
  ['STORAGE_ENDPOINT', 'http://storage.example.com'],
  ['GEOCODER_URL', 'geocoder.example.com'],
  ['APNS_TEAM_ID', 'team'],
  ['APNS_SANDBOX', 'maybe'],
  ['APNS_PRIVATE_KEY', './AuthKey.p8'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseServerConfig({ ...SETTINGS, [name]: value })).toThrow(name);
});

it('keeps secrets out of its error', async () => {
  const error = await Promise.resolve({ ...SETTINGS, STORAGE_BUCKET: '' })
    .then(parseServerConfig)
    .catch((reason) => reason);

  expect(error.message).toContain('STORAGE_BUCKET');
  expect(inspect(error, { depth: null })).not.toContain(
    DEV_BUCKET.secretAccessKey
  );
});
