import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY } from '@/dev/cli/paths';
import { runExpo } from '@/dev/cli/processes';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'native');
const PLATFORMS = ['ios', 'android'] as const;

/** The hermes-compiler package has no executable for Linux on Arm. */
export const CAN_COMPILE_BYTECODE =
  process.platform !== 'linux' || process.arch === 'x64';

export interface NativeBundle {
  platform: (typeof PLATFORMS)[number];
  sizeBytes: number;
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
}

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

/** Builds the release bundle of each platform from the production entry. */
export async function exportNativeBundles(): Promise<NativeBundle[]> {
  await runExpo([
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    '--source-maps',
  ]);
  const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
  return PLATFORMS.map((platform) => {
    const bundlePath: string = fileMetadata[platform].bundle;
    const sourceMap: { sources: string[] } = JSON.parse(
      readOutputFile(`${bundlePath}.map`)
    );
    return {
      platform,
      sizeBytes: statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size,
      sourcePaths: sourceMap.sources.map((source) => source.replace(/^\//, '')),
    };
  });
}
