import type { Page } from '@playwright/test';

import type { SampleUserName } from '@/dev/logins';
import type { LaunchHook, Scenario } from '@/dev/preview/types';
import type { DocumentLists } from '@/domain/database/collections';
import { toInstant } from '@/domain/time/companyTime';
import { buildSampleCompany } from '@/lib/demo/sample/buildSampleCompany';
import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';
import { SAMPLE_COMPANY } from '@/lib/demo/sample/sampleTeam';

import { lengthenNames } from './lengthenNames';
import { disableHotReload, loadPreview } from './phoneContext';

/** A Saturday morning in the high season. */
export const SCENARIO_NOW = toInstant(
  '2027-07-10',
  '09:41',
  SAMPLE_COMPANY.timezone
);

export interface ScenarioOptions extends Partial<
  Omit<Scenario, 'documents' | 'userId'>
> {
  /** Defaults to `driver`. Null opens the sign-in screen. */
  user?: SampleUserName | null;
  /** `empty` has only the company and the signed-in user. */
  company?: 'sample' | 'empty';
  /** Returns the collections that replace the company's. */
  replaceDocuments?(sample: Required<DocumentLists>): DocumentLists;
  hasLongNames?: boolean;
  /** Installs Playwright's clock, for `page.clock.fastForward`. */
  hasFakeTimers?: boolean;
  /** An arrow function that runs in the page, so it can use no outer variable. */
  beforeLaunch?: LaunchHook;
}

function buildScenario(options: ScenarioOptions): Scenario {
  const { now = SCENARIO_NOW, user = 'driver' } = options;
  const userId = user && SAMPLE_USER_IDS[user];
  const sample = buildSampleCompany(new Date(now));
  const emptyCompany = {
    companies: sample.companies,
    users: sample.users.filter(({ id }) => id === userId),
  };
  const documents = {
    ...(options.company === 'empty' ? emptyCompany : sample),
    ...options.replaceDocuments?.(sample),
  };
  return {
    now,
    userId,
    documents: options.hasLongNames ? lengthenNames(documents) : documents,
    isConnected: options.isConnected ?? true,
    fault: options.fault ?? null,
    permissions: options.permissions ?? {},
    storedValues: options.storedValues ?? {},
  };
}

/** Launches the app in a new `page`, on an in-memory server. */
export async function openScenario(
  page: Page,
  previewUrl: string,
  options: ScenarioOptions = {}
): Promise<void> {
  const scenario = buildScenario(options);
  await disableHotReload(page.context());
  await page.addInitScript(`
    // tsx wraps nested functions in this helper, also in code sent to the page.
    window.__name = (target) => target;
    window.cartsideScenario = ${JSON.stringify(scenario)};
    window.cartsideBeforeLaunch = ${options.beforeLaunch};
  `);
  if (options.hasFakeTimers) await page.clock.install({ time: scenario.now });
  await loadPreview(page, previewUrl);
}
