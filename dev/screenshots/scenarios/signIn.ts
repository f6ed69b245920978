import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '@/dev/logins';
import type { SignInFailure } from '@/lib/session/authenticateUser';
import type { SignOutReason } from '@/lib/session/types';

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

function buildSignOutScenario(
  reason: SignOutReason,
  expectedText: string
): ScreenshotScenario {
  return {
    name: reason,
    user: 'driver',
    async prepareScreen(page) {
      await page.getByRole('tab', { name: 'Route' }).waitFor();
      await page.evaluate(
        (signOutReason) =>
          window.cartside.sessionManager.store.setState(
            { status: 'signed_out', reason: signOutReason },
            true
          ),
        reason
      );
      await page.getByText(expectedText).waitFor();
    },
  };
}

function buildFailureScenario(
  code: SignInFailure['code'],
  expectedText: string
): ScreenshotScenario {
  return {
    name: code.replaceAll('_', '-'),
    async prepareScreen(page) {
      await page.getByLabel('Email').waitFor();
      await page.evaluate((failureCode) => {
        window.cartside.sessionManager.signIn = async () => ({
          ok: false,
          code: failureCode,
        });
      }, code);
      await submitCredentials(page);
      await page.getByText(expectedText).waitFor();
    },
  };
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
      await page.getByText('Enter your password.').waitFor();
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
    ...buildFailureScenario('no_role', 'isn’t on a team'),
    hasSmallVariant: true,
  },
  buildFailureScenario('too_many_attempts', 'Too many tries'),
  buildFailureScenario('storage_error', 'Free up some space'),
  buildSignOutScenario('deactivated', 'was deactivated'),
  buildSignOutScenario('expired', 'You were signed out'),
  {
    name: 'not-configured',
    beforeLaunch: ({ services }) => {
      services.server = null;
    },
    prepareScreen: (page) => page.getByText('isn’t connected').waitFor(),
  },
  { name: 'reset', hasSmallVariant: true, prepareScreen: openResetSheet },
  {
    name: 'reset-offline',
    isConnected: false,
    async prepareScreen(page) {
      await openResetSheet(page);
      await page.getByRole('button', { name: 'Send reset link' }).tap();
      await page.getByText('Can’t reach the server').waitFor();
    },
  },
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
