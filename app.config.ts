import type { ExpoConfig } from 'expo/config';

import packageManifest from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'com.cartside.app';
const BRAND_COLOR = '#064E3B';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';
const LOCATION_USAGE =
  'Cartside records your route while you are clocked in, even when the app is closed, to count your miles and mark your arrival at each stop. It stops when you clock out.';

const config: ExpoConfig = {
  name: 'Cartside',
  slug: 'cartside',
  scheme: 'cartside',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: BRAND_COLOR,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would replay another phone's outbox without its videos.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#EFFAD1',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
  },
  extra: {
    // On Android the map view crashes when the manifest has no key.
    hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-background-task',
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Cartside uses the camera to record walk-around videos of carts and trucks.',
        microphonePermission:
          'Cartside records sound with walk-around videos, so you can describe any damage.',
        photosPermission:
          'Cartside opens your library so you can attach a walk-around video you already recorded.',
      },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: LOCATION_USAGE,
        locationWhenInUsePermission: LOCATION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: {
          image: './assets/images/splash-icon-dark.png',
          backgroundColor: '#151718',
        },
      },
    ],
    'expo-status-bar',
    'expo-task-manager',
    'expo-video',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY },
    ],
    ['./plugins/withAsyncStorageSize', { sizeMb: 200 }],
    './plugins/withUploadService',
  ],
};

export default config;
