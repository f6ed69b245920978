import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { JSONReport } from '@playwright/test/reporter';

import { createTemporaryDirectory } from './createTemporaryDirectory';
import { getPackageBinary } from './paths';
import { runProcess } from './processes';
import { ScriptError } from './runScript';

export interface TestCounts {
  passed: number;
  failed: number;
}

interface JestReport {
  numPassedTests: number;
  numFailedTests: number;
  numRuntimeErrorTestSuites: number;
}

function createReportPath(): string {
  return path.join(createTemporaryDirectory(), 'report.json');
}

function readReport<Report>(runnerName: string, reportPath: string): Report {
  if (!existsSync(reportPath)) {
    throw new ScriptError(`${runnerName} exited without writing a report.`);
  }
  return JSON.parse(readFileSync(reportPath, 'utf8'));
}

/** A runner that fails outside of any test counts as one failure. */
function countFailures(failedTestCount: number, isSuccess: boolean): number {
  return isSuccess ? failedTestCount : Math.max(failedTestCount, 1);
}

/** Runs the test files of the Jest `projects` that match one of `patterns`. */
export async function runJest(
  projects: string[],
  patterns: string[]
): Promise<TestCounts> {
  const reportPath = createReportPath();
  const isSuccess = await runProcess(getPackageBinary('jest'), [
    ...patterns,
    '--passWithNoTests',
    '--json',
    `--outputFile=${reportPath}`,
    '--selectProjects',
    ...projects,
  ]);
  const report = readReport<JestReport>('Jest', reportPath);
  return {
    passed: report.numPassedTests,
    failed: countFailures(
      report.numFailedTests + report.numRuntimeErrorTestSuites,
      isSuccess
    ),
  };
}

/** Runs the browser tests that match one of `patterns` against `previewUrl`. */
export async function runPlaywright(
  previewUrl: string,
  patterns: string[]
): Promise<TestCounts> {
  const reportPath = createReportPath();
  const isSuccess = await runProcess(
    getPackageBinary('playwright'),
    [
      'test',
      '--config=test/e2e',
      '--pass-with-no-tests',
      '--reporter=list,json',
      ...patterns,
    ],
    {
      environment: {
        PREVIEW_URL: previewUrl,
        PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath,
      },
    }
  );
  const { stats } = readReport<JSONReport>('Playwright', reportPath);
  return {
    passed: stats.expected,
    failed: countFailures(stats.unexpected, isSuccess),
  };
}
