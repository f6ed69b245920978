import { type StringSchema, object, string } from 'yup';

import type { AppConfig } from './readAppConfig';

/** The Firebase CLI's default ports. */
const EMULATOR_PORTS = {
  authPort: 9099,
  firestorePort: 8080,
  functionsPort: 5001,
};

const optionalText = string()
  .trim()
  .transform((value: string) => value || undefined);

const tileUrl = optionalText.matches(
  /^https:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})(?!.*access_token=sk\.)/,
  '${path} must be an https URL with {z}, {x}, {y} and a public access token'
);

function requireWithProjectId(schema: StringSchema): StringSchema {
  return schema.when('EXPO_PUBLIC_FIREBASE_PROJECT_ID', ([projectId]) =>
    projectId
      ? schema.required(
          '${path} is required with EXPO_PUBLIC_FIREBASE_PROJECT_ID'
        )
      : schema
  );
}

const environmentSchema = object({
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: optionalText,
  EXPO_PUBLIC_FIREBASE_API_KEY: requireWithProjectId(optionalText),
  EXPO_PUBLIC_FIREBASE_APP_ID: optionalText,
  EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION: optionalText,
  EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: optionalText.matches(
    /^[\w.-]+$/,
    '${path} must be a host name or an IPv4 address, without a port'
  ),
  EXPO_PUBLIC_MAP_TILE_URL: tileUrl,
  EXPO_PUBLIC_MAP_DARK_TILE_URL: tileUrl,
});

export type AppEnvironment = Record<
  keyof typeof environmentSchema.fields,
  string | undefined
>;

/** Throws an error that names the variable when one is invalid. */
export function parseAppConfig(
  environment: AppEnvironment,
  hasGoogleMapsKey: boolean
): AppConfig {
  const values = environmentSchema.validateSync(environment);
  const projectId = values.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const apiKey = values.EXPO_PUBLIC_FIREBASE_API_KEY;
  const host = values.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST;

  return {
    firebase:
      projectId && apiKey
        ? {
            options: {
              projectId,
              apiKey,
              appId: values.EXPO_PUBLIC_FIREBASE_APP_ID,
            },
            functionsRegion: values.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
            emulators: host ? { host, ...EMULATOR_PORTS } : undefined,
          }
        : null,
    map: {
      tileUrl: values.EXPO_PUBLIC_MAP_TILE_URL ?? null,
      darkTileUrl: values.EXPO_PUBLIC_MAP_DARK_TILE_URL ?? null,
      hasGoogleMapsKey,
    },
  };
}
