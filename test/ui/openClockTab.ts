import { pressByRole } from './pressByRole';
import { renderApp } from './renderApp';

/** Takes the options of `renderApp`, and opens Time Clock. */
export async function openClockTab(options = {}) {
  const app = await renderApp(options);
  await pressByRole('tab', 'Clock');
  return app;
}
