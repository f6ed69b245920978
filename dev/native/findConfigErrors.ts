import { execFileSync } from 'node:child_process';

import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

import { ROOT_DIRECTORY, getPackageBinary } from '@/dev/cli/paths';
import { OFFLINE_EXPO_ENVIRONMENT } from '@/dev/cli/processes';

const SAMPLE_MAPS_KEY = 'sample-maps-key';
const IOS_BACKGROUND_MODES = ['location', 'processing'];
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'FOREGROUND_SERVICE_LOCATION',
  'WAKE_LOCK',
];

interface NativeConfig {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: { key?: string; value?: string }[];
  };
}

type Requirement = [description: string, isMet: boolean | undefined];

/** Runs the config plugins without generating the native projects. */
function introspectNativeConfig(): NativeConfig {
  const output = execFileSync(
    getPackageBinary('expo'),
    ['config', '--type=introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        ...OFFLINE_EXPO_ENVIRONMENT,
        GOOGLE_MAPS_ANDROID_API_KEY: SAMPLE_MAPS_KEY,
      },
    }
  );
  return JSON.parse(output)._internal.modResults;
}

function listIosRequirements({
  infoPlist,
  entitlements,
}: NativeConfig['ios']): Requirement[] {
  return [
    ...IOS_BACKGROUND_MODES.map<Requirement>((mode) => [
      `the iOS background mode ${mode}`,
      infoPlist.UIBackgroundModes?.includes(mode),
    ]),
    ...IOS_USAGE_KEYS.map<Requirement>((key) => [
      `a Cartside text for ${key}`,
      String(infoPlist[key]).includes('Cartside'),
    ]),
    ['NSSupportsLiveActivities', infoPlist.NSSupportsLiveActivities === true],
    ['the scene life cycle', 'UIApplicationSceneManifest' in infoPlist],
    ['the push entitlement', 'aps-environment' in entitlements],
    [
      'the app group of the Live Activity',
      'com.apple.security.application-groups' in entitlements,
    ],
  ];
}

function listAndroidRequirements({
  manifest,
  gradleProperties,
}: NativeConfig['android']): Requirement[] {
  const { Manifest, Permissions } = AndroidConfig;
  const application = Manifest.getMainApplicationOrThrow(manifest);
  const permissions = Permissions.getPermissions(manifest);
  const mapsKey = Manifest.getMainApplicationMetaDataValue(
    manifest,
    'com.google.android.geo.API_KEY'
  );
  return [
    ...ANDROID_PERMISSIONS.map<Requirement>((permission) => [
      `the Android permission ${permission}`,
      permissions.includes(`android.permission.${permission}`),
    ]),
    ['allowBackup="false"', application.$['android:allowBackup'] === 'false'],
    ['the Google Maps key', mapsKey === SAMPLE_MAPS_KEY],
    [
      'a dataSync foreground service',
      application.service?.some(
        (service) => service.$['android:foregroundServiceType'] === 'dataSync'
      ),
    ],
    [
      'AsyncStorage_db_size_in_MB',
      gradleProperties.some(({ key }) => key === 'AsyncStorage_db_size_in_MB'),
    ],
  ];
}

/** Returns one message for each setting that the generated projects lack. */
export function findConfigErrors(): string[] {
  const { ios, android } = introspectNativeConfig();
  return [...listIosRequirements(ios), ...listAndroidRequirements(android)]
    .filter(([, isMet]) => !isMet)
    .map(([description]) => `The native configuration lacks ${description}.`);
}
