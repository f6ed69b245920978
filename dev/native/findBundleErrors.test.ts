import { findBundleErrors } from './findBundleErrors';

it('accepts a package that has its own dev directory', () => {
  const sourcePaths = ['index.ts', 'node_modules/expo/dev/index.js'];

  expect(findBundleErrors({ platform: 'ios', sourcePaths })).toEqual([]);
});

it.each([
  'dev/logins.ts',
  'test/fakes/FakeVideoStore.ts',
  'functions/src/index.ts',
  'domain/shifts/mileage.test.ts',
  'node_modules/firebase-admin/lib/index.js',
])('reports %s', (sourcePath) => {
  const sourcePaths = ['index.ts', sourcePath];

  expect(findBundleErrors({ platform: 'ios', sourcePaths })).toEqual([
    `The ios bundle contains ${sourcePath}.`,
  ]);
});

it('reports a source map whose paths are not relative to the project', () => {
  const sourcePaths = ['home/cartside/index.ts'];

  expect(findBundleErrors({ platform: 'android', sourcePaths })).toEqual([
    'The android source map does not list index.ts.',
  ]);
});
