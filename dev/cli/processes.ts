import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, getPackageBinary } from './paths';
import { ScriptError, abortScript, registerCleanup } from './runScript';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Keeps the Expo CLI from contacting Expo or downloading its debugger. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ProcessOptions {
  environment?: Record<string, string>;
  /** Receives stdout and stderr in place of the terminal. */
  logPath?: string;
}

function openLog(logPath: string): number {
  mkdirSync(path.dirname(logPath), { recursive: true });
  return openSync(logPath, 'w');
}

/**
 * Runs `command` and resolves to whether it exited with code 0. A process that
 * is still running when the script exits is stopped with its descendants.
 */
export function runProcess(
  command: string,
  args: string[],
  { environment, logPath }: ProcessOptions = {}
): Promise<boolean> {
  const output = logPath ? openLog(logPath) : 'inherit';
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', output, output],
    // In its own process group, the child receives one SIGINT on Ctrl-C. After
    // two, the Firebase CLI exits and leaves the Firestore emulator running.
    detached: true,
  });
  const completion = once(child, 'exit').then(([exitCode]) => exitCode === 0);

  registerCleanup(async () => {
    const { pid, exitCode, signalCode } = child;
    if (pid === undefined || exitCode !== null || signalCode !== null) return;
    process.kill(-pid, 'SIGINT');
    const timer = setTimeout(
      () => process.kill(-pid, 'SIGKILL'),
      SHUTDOWN_TIMEOUT_MS
    );
    await completion;
    clearTimeout(timer);
  });
  return completion;
}

/** Starts a server for the rest of the script, which aborts if it exits. */
export function startServerProcess(
  command: string,
  args: string[],
  options: ProcessOptions & { logPath: string }
): void {
  const { logPath } = options;
  runProcess(command, args, options)
    .then(() => {
      const lastLine = readFileSync(logPath, 'utf8').trim().split('\n').at(-1);
      throw new ScriptError(`${command} exited (${logPath}): ${lastLine}`);
    })
    .catch(abortScript);
}

/** Runs the Expo CLI, and throws if it fails. */
export async function runExpo(
  args: string[],
  environment: Record<string, string> = {}
): Promise<void> {
  const isSuccess = await runProcess(getPackageBinary('expo'), args, {
    environment: { ...OFFLINE_EXPO_ENVIRONMENT, ...environment },
  });
  if (!isSuccess) throw new ScriptError(`expo ${args.join(' ')} failed.`);
}
