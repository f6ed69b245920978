import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@/dev/cli/createTemporaryDirectory';
import { ROOT_DIRECTORY } from '@/dev/cli/paths';
import { ScriptError, runScript } from '@/dev/cli/runScript';
import { EMULATOR_ENVIRONMENT } from '@/dev/config/servers';
import { jobs } from '@/domain/jobs';
import { triggers } from '@/domain/triggers';

interface Endpoint {
  eventTrigger?: { retry: boolean };
  secretEnvironmentVariables?: { key: string }[];
}

/** Copies the files that a deploy uploads out of the checkout, and installs them. */
function installFunctions(): string {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'functions');
  execFileSync('npm', ['run', 'build'], { cwd: sourceDirectory });

  const directory = createTemporaryDirectory();
  for (const name of ['package.json', 'dist']) {
    cpSync(path.join(sourceDirectory, name), path.join(directory, name), {
      recursive: true,
    });
  }
  execFileSync(
    'npm',
    ['install', '--omit=dev', '--no-audit', '--no-fund', '--loglevel=error'],
    { cwd: directory }
  );
  return directory;
}

/** Loads the code with the program that the Firebase CLI uses to find functions. */
function discoverEndpoints(directory: string): Record<string, Endpoint> {
  const manifestPath = path.join(directory, 'manifest.json');
  execFileSync(path.join(directory, 'node_modules/.bin/firebase-functions'), {
    cwd: directory,
    env: {
      ...process.env,
      ...EMULATOR_ENVIRONMENT,
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    },
  });
  return JSON.parse(readFileSync(manifestPath, 'utf8')).endpoints;
}

function assertDeployable(name: string, endpoint: Endpoint | undefined): void {
  if (!endpoint) throw new ScriptError(`${name} is not exported.`);
  if (endpoint.eventTrigger && !endpoint.eventTrigger.retry) {
    throw new ScriptError(`${name} has retries disabled.`);
  }
  if (!endpoint.secretEnvironmentVariables?.length) {
    throw new ScriptError(`${name} has no access to SERVER_SECRETS.`);
  }
}

runScript(async () => {
  const endpoints = discoverEndpoints(installFunctions());
  const expectedNames = [
    'executeCommand',
    ...Object.keys(triggers).map((name) => `triggers-${name}`),
    ...Object.keys(jobs).map((name) => `jobs-${name}`),
  ];
  for (const name of expectedNames) assertDeployable(name, endpoints[name]);
  console.log(
    `${expectedNames.length} functions install and load outside the checkout.`
  );
  return true;
});
