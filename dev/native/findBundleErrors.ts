import type { NativeBundle } from './exportNativeBundles';

const ENTRY_PATH = 'index.ts';
const UNSHIPPED_PATH_PATTERN =
  /^(dev|test|functions)\/|\.test\.tsx?$|^node_modules\/(firebase-admin|react-native-web)\//;

/** Returns one message for each module that a release must not contain. */
export function findBundleErrors({
  platform,
  sourcePaths,
}: Pick<NativeBundle, 'platform' | 'sourcePaths'>): string[] {
  // With another path format the pattern would match nothing, and pass.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    return [`The ${platform} source map does not list ${ENTRY_PATH}.`];
  }
  return sourcePaths
    .filter((sourcePath) => UNSHIPPED_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}.`);
}
