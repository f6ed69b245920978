import { renderApp } from './renderApp';

/** Renders the app as `owner-1`, unless `options` name another user, and opens a screen. */
export async function renderScreen(name, params, options = {}) {
  const app = await renderApp({ userId: 'owner-1', ...options });
  await app.openScreen(name, params);
  return app;
}
