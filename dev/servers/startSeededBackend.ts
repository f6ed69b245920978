import { PORTS } from '@/dev/config/servers';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/logins';
import { seedSampleCompany } from '@/dev/seed/seedSampleCompany';

import { watchFunctions } from './functionsBundle';
import { assertPortsFree } from './ports';
import { startBackend } from './startBackend';

/** Starts the backend with the sample company, and reloads edited functions. */
export async function startSeededBackend(
  storageEndpoint?: string
): Promise<void> {
  await assertPortsFree({ Metro: PORTS.preview });
  await watchFunctions();
  await startBackend(storageEndpoint);
  await seedSampleCompany();
}

export function formatTestLogins(): string {
  return [
    `Test logins (password: ${TEST_PASSWORD})`,
    ...TEST_LOGINS.map(({ email, label }) => `  ${email.padEnd(24)}${label}`),
  ].join('\n');
}
