import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const requireModule = createRequire(__filename);

interface ModuleFile<Exports> {
  /** The file name without `suffix`. */
  name: string;
  loadExports(): Exports;
}

/** Lists the files in `directory` whose names end with `suffix`. */
export function listModules<Exports>(
  directory: string,
  suffix: string
): ModuleFile<Exports>[] {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => ({
      name: path.basename(fileName, suffix),
      loadExports: () => requireModule(path.join(absoluteDirectory, fileName)),
    }));
}
