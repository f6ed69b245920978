import { ScriptError } from '@/dev/cli/runScript';
import { PORTS, PREVIEW_URL } from '@/dev/config/servers';

import { isPortOpen } from './ports';
import { startBackend } from './startBackend';
import { startPreviewBuild } from './startPreviewBuild';

export interface ServerProvider {
  /** Resolves when the emulators and the dev bucket are running. */
  requireBackend(): Promise<void>;
  /** Resolves to the URL of the preview. */
  requirePreview(): Promise<string>;
}

/** The `parseArgs` option that selects the servers of a running `npm run dev`. */
export const REUSE_SERVERS_OPTION = {
  'reuse-servers': { type: 'boolean', default: false },
} as const;

async function assertRunning(serverName: keyof typeof PORTS): Promise<void> {
  if (!(await isPortOpen(PORTS[serverName]))) {
    throw new ScriptError(
      `--reuse-servers needs npm run dev: nothing listens on port ${PORTS[serverName]} (${serverName}).`
    );
  }
}

/** Starts each server on first use, unless `shouldReuse` is true. */
export function createServerProvider(shouldReuse: boolean): ServerProvider {
  if (shouldReuse) {
    return {
      requireBackend: () => assertRunning('functions'),
      requirePreview: () => assertRunning('preview').then(() => PREVIEW_URL),
    };
  }
  let backend: Promise<void> | undefined;
  let previewUrl: Promise<string> | undefined;
  return {
    requireBackend: () => (backend ??= startBackend()),
    requirePreview: () => (previewUrl ??= startPreviewBuild()),
  };
}
