import { parseArgs } from 'node:util';

import { findChromium } from '@/dev/cli/prerequisites';
import { ScriptError, runScript } from '@/dev/cli/runScript';
import { type TestCounts, runJest, runPlaywright } from '@/dev/cli/testRunners';
import {
  REUSE_SERVERS_OPTION,
  type ServerProvider,
  createServerProvider,
} from '@/dev/servers/createServerProvider';

type SuiteRunner = (
  patterns: string[],
  servers: ServerProvider
) => Promise<TestCounts>;

const SUITE_RUNNERS: Record<string, SuiteRunner> = {
  unit: (patterns) => runJest(['node', 'ios', 'android'], patterns),
  emulator: (patterns) => runJest(['emulator'], patterns),
  acceptance: (patterns) =>
    runJest(['acceptance', 'acceptance-android'], patterns),
  e2e: async (patterns, servers) =>
    runPlaywright(await servers.requirePreview(), patterns),
};
const SUITE_NAMES = Object.keys(SUITE_RUNNERS);

function getSuiteRunner(suiteName: string): SuiteRunner {
  const runner = SUITE_RUNNERS[suiteName];
  if (!runner) {
    throw new ScriptError(
      `--suite must be one of ${SUITE_NAMES.join(', ')}; received ${suiteName}.`
    );
  }
  return runner;
}

runScript(async () => {
  const { values, positionals: patterns } = parseArgs({
    allowPositionals: true,
    options: {
      ...REUSE_SERVERS_OPTION,
      suite: { type: 'string', multiple: true, default: SUITE_NAMES },
    },
  });
  const suiteRunners = values.suite.map(getSuiteRunner);
  const servers = createServerProvider(values['reuse-servers']);
  // A missing prerequisite is reported before any suite runs.
  if (values.suite.includes('e2e')) findChromium();
  if (values.suite.some((name) => name !== 'unit')) {
    await servers.requireBackend();
  }

  const total: TestCounts = { passed: 0, failed: 0 };
  for (const runSuite of suiteRunners) {
    const { passed, failed } = await runSuite(patterns, servers);
    total.passed += passed;
    total.failed += failed;
  }
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  return total.passed > 0 && total.failed === 0;
});
