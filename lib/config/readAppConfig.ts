import Constants from 'expo-constants';

import { parseAppConfig } from './parseAppConfig';

export interface FirebaseConfig {
  options: { apiKey: string; projectId: string; appId?: string };
  functionsRegion?: string;
  emulators?: {
    host: string;
    authPort: number;
    firestorePort: number;
    functionsPort: number;
  };
}

export interface MapConfig {
  /** A Mapbox raster tile URL with `{z}`, `{x}`, `{y}` and its access token. */
  tileUrl: string | null;
  darkTileUrl: string | null;
  hasGoogleMapsKey: boolean;
}

export interface AppConfig {
  /** Null when no project id is set. */
  firebase: FirebaseConfig | null;
  map: MapConfig;
}

export function readAppConfig(): AppConfig {
  // Expo inlines a variable into the bundle only where its name is written out.
  return parseAppConfig(
    {
      EXPO_PUBLIC_FIREBASE_PROJECT_ID:
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION:
        process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
      EXPO_PUBLIC_FIREBASE_EMULATOR_HOST:
        process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST,
      EXPO_PUBLIC_MAP_TILE_URL: process.env.EXPO_PUBLIC_MAP_TILE_URL,
      EXPO_PUBLIC_MAP_DARK_TILE_URL: process.env.EXPO_PUBLIC_MAP_DARK_TILE_URL,
    },
    Constants.expoConfig?.extra?.hasGoogleMapsKey === true
  );
}
