import { boolean, object, string } from 'yup';

import type { S3Options } from './storage/createS3ObjectStorage';

interface ApnsConfig {
  token: { key: string; keyId: string; teamId: string };
  bundleId: string;
  production: boolean;
}

/** A service is null when none of its settings is given. */
export interface ServerConfig {
  storage: S3Options | null;
  geocoderUrl: string | null;
  apns: ApnsConfig | null;
}

type Settings = Record<string, unknown>;

// yup's default type error would log the value, which can be a secret.
const requiredText = string()
  .typeError('${path} must be a string')
  .trim()
  .required();

const httpsUrl = requiredText.test(
  'https-url',
  '${path} must be an https URL',
  (value) => URL.canParse(value) && value.startsWith('https://')
);

const appleIdentifier = requiredText.matches(
  /^[A-Z0-9]{10}$/,
  '${path} must be 10 capital letters or digits'
);

function parseStorageConfig(settings: Settings): S3Options {
  const values = object({
    STORAGE_ENDPOINT: httpsUrl,
    STORAGE_BUCKET: requiredText,
    STORAGE_REGION: requiredText,
    STORAGE_ACCESS_KEY_ID: requiredText,
    STORAGE_SECRET_ACCESS_KEY: requiredText,
  }).validateSync(settings);
  return {
    endpoint: values.STORAGE_ENDPOINT,
    bucket: values.STORAGE_BUCKET,
    region: values.STORAGE_REGION,
    accessKeyId: values.STORAGE_ACCESS_KEY_ID,
    secretAccessKey: values.STORAGE_SECRET_ACCESS_KEY,
  };
}

function parseGeocoderUrl(settings: Settings): string {
  return object({ GEOCODER_URL: httpsUrl }).validateSync(settings).GEOCODER_URL;
}

function parseApnsConfig(settings: Settings): ApnsConfig {
  const values = object({
    APNS_KEY_ID: appleIdentifier,
    APNS_TEAM_ID: appleIdentifier,
    APNS_BUNDLE_ID: requiredText,
    APNS_SANDBOX: boolean().default(false),
    APNS_PRIVATE_KEY: requiredText.matches(
      /^-----BEGIN PRIVATE KEY-----/,
      '${path} must be the contents of the .p8 file'
    ),
  }).validateSync(settings);
  return {
    token: {
      key: values.APNS_PRIVATE_KEY,
      keyId: values.APNS_KEY_ID,
      teamId: values.APNS_TEAM_ID,
    },
    bundleId: values.APNS_BUNDLE_ID,
    production: !values.APNS_SANDBOX,
  };
}

/** Throws an error that names the setting when one is invalid or missing. */
export function parseServerConfig(settings: Settings): ServerConfig {
  function parseGroup<T>(
    prefix: string,
    parseSettings: (settings: Settings) => T
  ): T | null {
    const entries = Object.entries(settings).filter(
      ([name, value]) => name.startsWith(prefix) && value
    );
    if (entries.length === 0) return null;
    try {
      return parseSettings(Object.fromEntries(entries));
    } catch (error) {
      // A ValidationError holds every value, so it must not reach the log.
      throw new Error(`invalid server configuration: ${String(error)}`);
    }
  }

  return {
    storage: parseGroup('STORAGE_', parseStorageConfig),
    geocoderUrl: parseGroup('GEOCODER_', parseGeocoderUrl),
    apns: parseGroup('APNS_', parseApnsConfig),
  };
}
