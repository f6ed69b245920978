import { parseArgs } from 'node:util';

import { launchBrowser } from '@/dev/browser/launchBrowser';
import { listModules } from '@/dev/cli/listModules';
import { ScriptError, runScript } from '@/dev/cli/runScript';
import { captureScenario } from '@/dev/screenshots/captureScenario';
import type {
  ScenarioModule,
  ScreenshotScenario,
} from '@/dev/screenshots/types';
import {
  REUSE_SERVERS_OPTION,
  createServerProvider,
} from '@/dev/servers/createServerProvider';

/** `pattern` is `<feature>` or `<feature>/<scenario>`, as regular expressions. */
function findScenarios(pattern: string): ScreenshotScenario[] {
  const [featurePattern = '', scenarioPattern = ''] = pattern.split('/');
  const scenarios = listModules<ScenarioModule>(
    'dev/screenshots/scenarios',
    '.ts'
  )
    .filter((file) => file.name.match(featurePattern))
    .flatMap((file) =>
      file
        .loadExports()
        .scenarios.filter(({ name }) => name.match(scenarioPattern))
        .map((scenario) => ({
          ...scenario,
          name: `${file.name}/${scenario.name}`,
        }))
    );
  if (scenarios.length === 0) {
    throw new ScriptError(`No <feature>/<scenario> matches "${pattern}".`);
  }
  return scenarios;
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: REUSE_SERVERS_OPTION,
  });
  const patterns = positionals.length > 0 ? positionals : [''];
  const scenarios = patterns.flatMap(findScenarios);
  const browser = await launchBrowser();
  const servers = createServerProvider(values['reuse-servers']);
  const previewUrl = await servers.requirePreview();

  let failureCount = 0;
  for (const scenario of scenarios) {
    try {
      await captureScenario(browser, previewUrl, scenario);
      console.log(`screenshots/${scenario.name}-*.png`);
    } catch (error) {
      // A bundling error would fail every remaining scenario too.
      if (error instanceof ScriptError) throw error;
      console.error(
        `${scenario.name} failed:`,
        error instanceof Error ? error.stack : error
      );
      failureCount++;
    }
  }
  console.log(
    `${scenarios.length - failureCount} captured, ${failureCount} failed`
  );
  return failureCount === 0;
});
