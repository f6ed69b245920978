import { runExpo } from '@/dev/cli/processes';
import { runScript } from '@/dev/cli/runScript';
import { waitUntil } from '@/dev/cli/waitUntil';
import { PORTS, PREVIEW_URL } from '@/dev/config/servers';
import { isPortOpen } from '@/dev/servers/ports';
import { EMULATOR_LOG_PATH } from '@/dev/servers/startEmulators';
import {
  formatTestLogins,
  startSeededBackend,
} from '@/dev/servers/startSeededBackend';

/** Metro builds on the first request, during which a browser shows a blank page. */
async function prebuildBundle(): Promise<void> {
  await waitUntil('Metro', () => isPortOpen(PORTS.preview));
  console.log('Building the preview. The first build takes about a minute…');
  const html = await (await fetch(PREVIEW_URL)).text();
  for (const [, scriptPath] of html.matchAll(/<script src="(.+?)"/g)) {
    await (await fetch(PREVIEW_URL + scriptPath)).arrayBuffer();
  }
}

runScript(async () => {
  await startSeededBackend();
  const metroExit = runExpo([
    'start',
    'dev',
    '--localhost',
    `--port=${PORTS.preview}`,
  ]);
  await prebuildBundle();
  console.log(`
Cartside is running at ${PREVIEW_URL}

${formatTestLogins()}

Server log: ${EMULATOR_LOG_PATH}
Press Ctrl-C to stop.
`);
  await metroExit;
  return true;
});
