import { type BuildOptions, build, context } from 'esbuild';

import { ROOT_DIRECTORY } from '@/dev/cli/paths';

const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  absWorkingDir: ROOT_DIRECTORY,
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/dist/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
};

export async function buildFunctions(): Promise<void> {
  await build(FUNCTIONS_BUILD_OPTIONS);
}

/** Rebuilds the bundle on every source change; the emulator then reloads it. */
export async function watchFunctions(): Promise<void> {
  const buildContext = await context(FUNCTIONS_BUILD_OPTIONS);
  await buildContext.watch();
}
