import { type Browser, type LaunchOptions, chromium } from '@playwright/test';

import { findChromium } from '@/dev/cli/prerequisites';
import { registerCleanup } from '@/dev/cli/runScript';

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // The preview needs no other host, and Chromium contacts several at launch.
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}

/** Launches headless Chromium until the script exits. */
export async function launchBrowser(): Promise<Browser> {
  const browser = await chromium.launch({
    ...getLaunchOptions(),
    // Playwright's handler would exit before the other cleanup tasks run.
    handleSIGINT: false,
  });
  registerCleanup(() => browser.close());
  return browser;
}
