import { buildData } from './builders';
import { openTab, renderApp } from './renderApp';

/** Opens the History tab on `buildData(entries)`; `options` go to `renderApp`. */
export async function renderHistory(entries, options) {
  const app = await renderApp({ data: buildData(entries), ...options });
  await openTab('History');
  return app;
}

export async function renderSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}
