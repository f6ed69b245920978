import { parseAppConfig } from './parseAppConfig';

const TILE_URL =
  'https://tiles.example.com/{z}/{x}/{y}@2x?access_token=pk.example';
const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' coastal-carts ',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
};

it('disables Firebase and the map when the variables are missing or empty', () => {
  expect(
    parseAppConfig(
      { EXPO_PUBLIC_FIREBASE_PROJECT_ID: '', EXPO_PUBLIC_MAP_TILE_URL: ' ' },
      false
    )
  ).toEqual({
    firebase: null,
    map: { tileUrl: null, darkTileUrl: null, hasGoogleMapsKey: false },
  });
});

it('returns trimmed Firebase options, without emulators', () => {
  expect(parseAppConfig(ENVIRONMENT, false).firebase).toEqual({
    options: { projectId: 'coastal-carts', apiKey: 'api-key' },
  });
});

it('returns the emulator host', () => {
  const { firebase } = parseAppConfig(
    { ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: 'laptop.local' },
    false
  );

  expect(firebase.emulators.host).toBe('laptop.local');
});

it('returns the map settings', () => {
  expect(
    parseAppConfig({ EXPO_PUBLIC_MAP_TILE_URL: TILE_URL }, true).map
  ).toEqual({
    tileUrl: TILE_URL,
    darkTileUrl: null,
    hasGoogleMapsKey: true,
  });
});

it.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', ''],
  ['EXPO_PUBLIC_FIREBASE_EMULATOR_HOST', 'localhost:8080'],
  ['EXPO_PUBLIC_MAP_TILE_URL', 'https://tiles.example.com/style'],
  ['EXPO_PUBLIC_MAP_DARK_TILE_URL', TILE_URL.replace('pk.', 'sk.')],
])('names %s when it is "%s"', (name, value) => {
  expect(() =>
    parseAppConfig({ ...ENVIRONMENT, [name]: value }, false)
  ).toThrow(name);
});
