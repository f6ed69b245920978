const { availableParallelism } = require('node:os');

const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const EMULATOR_TEST_PATTERNS = [
  '<rootDir>/test/(rules|acceptance)/',
  '\\.emulator\\.test\\.ts$',
];
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@?firebase/',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/functions/dist/'],
};

const emulatorOptions = {
  setupFiles: ['<rootDir>/test/setup/emulators.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/corruptFrameRetry.ts'],
};

/** Creates a project without the React Native preset, which is slow to load. */
function createNodeProject(options) {
  return {
    ...sharedOptions,
    testEnvironment: 'node',
    transform: {
      ...iosPreset.transform,
      [SOURCE_PATTERN]: [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    ...options,
  };
}

function createNativeProject(preset, options) {
  const {
    setupFiles = [],
    setupFilesAfterEnv = [],
    moduleNameMapper,
    ...otherOptions
  } = options;
  return {
    ...sharedOptions,
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform[SOURCE_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
      '\\.cjs\\.js$',
    ],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // Metro uses src/ too. Babel finds no worklets in the CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      ...moduleNameMapper,
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', ...setupFiles],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/reactNative.ts',
      ...setupFilesAfterEnv,
    ],
    ...otherOptions,
  };
}

function createScreenProject(preset) {
  return createNativeProject(preset, {
    displayName: preset.haste.defaultPlatform,
    testMatch: ['**/*.test.tsx', '<rootDir>/lib/device/**/*.test.ts'],
    testPathIgnorePatterns: ['/node_modules/', ...EMULATOR_TEST_PATTERNS],
  });
}

function createAcceptanceProject(preset, options) {
  return createNativeProject(preset, {
    ...emulatorOptions,
    moduleNameMapper: {
      // firebase-admin would get the browser build, which is an ES module.
      '^uuid$': require.resolve('uuid'),
      // The React Native build needs XMLHttpRequest, which Node lacks.
      '^@firebase/firestore$':
        '<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js',
    },
    ...options,
  });
}

// Keeps Node's fetch. Expo otherwise replaces it with a mocked native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  // The first render in a file transpiles React Native when the cache is cold.
  testTimeout: 120_000,
  // The default leaves one of two cores idle. A worker takes up to 1.5 GB.
  maxWorkers: Math.min(availableParallelism(), 6),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject({
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/lib/device/',
        ...EMULATOR_TEST_PATTERNS,
      ],
    }),
    createScreenProject(iosPreset),
    createScreenProject(androidPreset),
    createNodeProject({
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/rules/**/*.test.ts', '**/*.emulator.test.ts'],
      ...emulatorOptions,
    }),
    createAcceptanceProject(iosPreset, {
      displayName: 'acceptance',
      testMatch: ['<rootDir>/test/acceptance/**/*.test.ts?(x)'],
    }),
    // Check 5 covers the Lock Screen, which has separate code on each platform.
    createAcceptanceProject(androidPreset, {
      displayName: 'acceptance-android',
      testMatch: ['<rootDir>/test/acceptance/05-*.test.ts?(x)'],
    }),
  ],
};
