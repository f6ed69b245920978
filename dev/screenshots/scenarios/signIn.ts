import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '@/dev/logins';

import type { ScreenshotScenario } from '../types';

/** The in-memory server has no account with this email. */
const UNKNOWN_EMAIL = 'marcus@example.com';

async function submitCredentials(page: Page): Promise<void> {
  await page.getByLabel('Email').fill(UNKNOWN_EMAIL);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).tap();
}

async function openResetSheet(page: Page): Promise<void> {
  await page.getByLabel('Email').fill(UNKNOWN_EMAIL);
  await page.getByRole('button', { name: 'Forgot password?' }).tap();
  await page.getByRole('dialog').waitFor();
}

const signedOutScenarios: ScreenshotScenario[] = [
  {
    name: 'empty',
    hasSmallVariant: true,
    prepareScreen: (page) => page.getByLabel('Email').waitFor(),
  },
  {
    name: 'field-errors',
    async prepareScreen(page) {
      await page.getByRole('button', { name: 'Sign in' }).tap();
      await page.getByText('Enter your email.').waitFor();
    },
  },
  { name: 'submitting', fault: 'stalled', prepareScreen: submitCredentials },
  {
    name: 'wrong-credentials',
    async prepareScreen(page) {
      await submitCredentials(page);
      await page.getByText('don’t match').waitFor();
    },
  },
  {
    name: 'offline',
    isConnected: false,
    async prepareScreen(page) {
      await submitCredentials(page);
      await page.getByText('Can’t reach the server').waitFor();
    },
  },
  {
    name: 'deactivated',
    user: 'driver',
    async prepareScreen(page) {
      await page.getByRole('tab', { name: 'Route' }).waitFor();
      await page.evaluate(() =>
        window.cartside.sessionManager.store.setState(
          { status: 'signed_out', reason: 'deactivated' },
          true
        )
      );
      await page.getByText('deactivated').waitFor();
    },
  },
  {
    name: 'not-configured',
    beforeLaunch: ({ services }) => {
      services.server = null;
    },
    prepareScreen: (page) => page.getByText('isn’t connected').waitFor(),
  },
  { name: 'reset', hasSmallVariant: true, prepareScreen: openResetSheet },
  {
    name: 'reset-sent',
    async prepareScreen(page) {
      await openResetSheet(page);
      await page.getByRole('button', { name: 'Send reset link' }).tap();
      await page.getByText('Check your email').waitFor();
    },
  },
];

export const scenarios: ScreenshotScenario[] = signedOutScenarios.map(
  (scenario) => ({ user: null, ...scenario })
);
