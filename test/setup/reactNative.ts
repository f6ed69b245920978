import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// FlashList's own jestSetup replaces the list with an export that 2.0 lacks.
// Only its layout mocks are used: at these sizes, a list renders 60 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 6000 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});

// This hook sets state on an animation frame, outside of `act`.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/hooks/useOnLoad'
  ),
  useOnListLoad: () => ({ isLoaded: true }),
}));

// React Native loads modules lazily, so a query can include their transpilation.
configure({ asyncUtilTimeout: 20_000 });
