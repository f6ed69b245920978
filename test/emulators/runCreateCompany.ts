import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '@/dev/cli/paths';
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '@/dev/config/servers';

/**
 * Runs `npm run create-company` against the emulators. `options` replaces its
 * command-line options. A failure rejects with `code` and `stderr`.
 */
export async function runCreateCompany(ownerEmail, options = {}) {
  const args = Object.entries({
    project: PROJECT_ID,
    name: 'Coastal Carts',
    timezone: 'America/New_York',
    'owner-name': 'June Avery',
    'owner-email': ownerEmail,
    ...options,
  }).map(([name, value]) => `--${name}=${value}`);

  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '--silent', 'create-company', '--', ...args],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EMULATOR_ENVIRONMENT } }
  );
  return { stdout, resetLink: stdout.trim().split('\n').at(-1) };
}
