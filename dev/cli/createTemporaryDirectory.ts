import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from './runScript';

/** Creates a directory that is deleted when the script exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'cartside-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return directory;
}
