import { constants } from 'node:os';

/** A failure that the developer can fix. It is printed without a stack trace. */
export class ScriptError extends Error {}

const cleanupTasks: (() => unknown)[] = [];
let isExiting = false;

/** Registers `task` to run before the script exits, in reverse order. */
export function registerCleanup(task: () => unknown): void {
  cleanupTasks.push(task);
}

async function exitAfterCleanup(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let task = cleanupTasks.pop(); task; task = cleanupTasks.pop()) {
    await Promise.resolve().then(task).catch(console.error);
  }
  process.exit(exitCode);
}

/** Prints `error`, runs the cleanup tasks and exits with code 1. */
export function abortScript(error: unknown): void {
  // Stopping a child process rejects the promise that waits for it.
  if (isExiting) return;
  console.error(error instanceof ScriptError ? error.message : error);
  void exitAfterCleanup(1);
}

/**
 * Runs `main`, which resolves to whether it succeeded. The cleanup tasks run
 * however the script ends: by completion, an error or a signal.
 */
export function runScript(main: () => Promise<boolean>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => {
      void exitAfterCleanup(128 + constants.signals[signal]);
    });
  }
  process.on('uncaughtException', abortScript);
  main().then((isSuccess) => exitAfterCleanup(isSuccess ? 0 : 1), abortScript);
}
