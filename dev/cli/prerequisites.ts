import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { ScriptError } from './runScript';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((candidate) => existsSync(candidate));
}

/** Throws unless Java and the Firebase CLI are installed. */
export function assertEmulatorsInstalled(): void {
  // macOS has a `java` on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError(
      'Java is not installed. The Firestore emulator needs it; install JDK 21.'
    );
  }
  if (!findExecutable('firebase')) {
    throw new ScriptError(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools'
    );
  }
}

export function assertSeaweedFsInstalled(): void {
  if (!findExecutable('weed')) {
    throw new ScriptError(
      'SeaweedFS (weed) is not on PATH. Install the seaweedfs package from conda-forge or Homebrew.'
    );
  }
}

/** Returns `CHROMIUM_PATH`, or else the path of the Chromium on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new ScriptError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.'
    );
  }
  return executablePath;
}
