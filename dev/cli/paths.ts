import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds logs and build output. Git ignores it. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

/** Returns the path of the executable that an npm package installs as `name`. */
export function getPackageBinary(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}
